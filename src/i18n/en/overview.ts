export const overview = {
  bmiOnDate: 'BMI · {{date}}',
  firstAssessment: {
    title: 'No assessment yet',
    message: 'A weight is enough to see the BMI and start following progress.',
    action: 'Add first assessment',
  },
  actions: { consult: 'Consult', assess: 'Assess', book: 'Book', message: 'Message' },
  messageGreeting: 'Hello, {{name}}!',
  plan: {
    create: 'Create meal plan',
    none: 'No active plan',
    active: 'Active plan · v{{version}} · {{kcal}}\u00a0kcal',
  },
  details: 'Details',
  sexAndHeight: 'Sex and height',
  contactCopied: 'No app on this phone opens that, so it was copied',
  archived: { title: 'Archived.', message: 'Tap to restore this patient.' },
};
