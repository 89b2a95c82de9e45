export const history = {
  assessmentCaption: '{{date}}\u00a0· {{weight}}\u00a0· BMI\u00a0{{bmi}}',
  planCaption: '{{date}}\u00a0· v{{version}}\u00a0· {{kcal}}\u00a0kcal',
  activePlan: 'Active plan',
  empty: {
    title: 'No history yet',
    message: 'Consultations, assessments and meal plans appear here as you record them.',
  },
};
