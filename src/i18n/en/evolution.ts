export const evolution = {
  empty: {
    title: 'Add another assessment to see a trend',
    message: 'Weight, BMI, body fat and waist are charted once there are two.',
  },
  needsTwoValues: 'Record this in two assessments to see its chart.',
  chartLabel: '{{measure}} over time',
  changeSince: '{{change}} since {{date}}',
  planVersion: 'Plan v{{version}}',
  otherMeasures: 'Other measures',
  report: {
    share: 'Report',
    title: 'Progress report',
    issuedOn: 'Issued on {{date}}',
    changes: 'Changes',
    assessments: 'Assessments',
    columns: { measure: 'Measure', first: 'First', latest: 'Latest', change: 'Change' },
  },
};
