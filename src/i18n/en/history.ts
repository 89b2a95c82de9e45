export const history = {
  assessmentCaption: '{{date}} · {{weight}} · BMI\u00a0{{bmi}}',
  planCaption: '{{date}} · Plan\u00a0v{{version}} · {{kcal}}\u00a0kcal',
  activePlanCaption: '{{date}} · Active plan\u00a0v{{version}} · {{kcal}}\u00a0kcal',
  empty: {
    title: 'No history yet',
    message: 'Consultations, assessments and meal plans appear here as you record them.',
  },
};
