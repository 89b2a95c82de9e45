export const account = {
  irreversible: 'This cannot be undone',
  retention: {
    title: 'You may have to keep clinical records.',
    message: 'The law or your professional council can require it for years. Export a copy first.',
  },
  patientDeletion: {
    effect:
      'Plans, assessments, consultations, recordings, appointments, payments and watch data are deleted with the patient, on every phone.',
    linkedEffect: 'Their app account is unlinked and stops showing the plan.',
    typeName: 'Type the patient’s name to confirm',
    mismatch: 'Type the full name, as shown at the top',
    submit: 'Delete permanently',
    done: 'Patient deleted',
  },
  wrongPassword: 'Wrong password',
  needsConnection: 'This change cannot wait offline. Connect to continue.',
  password: {
    title: 'Change password',
    section: 'Your password',
    effect: 'You stay signed in here. Your other phones are signed out.',
    current: 'Current password',
    new: 'New password',
    unchanged: 'Choose a different password from the current one',
    submit: 'Save password',
    done: 'Password changed',
  },
  deletion: {
    title: 'Delete account',
    nutritionist: {
      removed:
        'Every patient, plan, assessment, consultation, appointment, payment and food is deleted, on the server and on all your phones.',
      kept: 'Your patients keep their app accounts, but no longer see their plans.',
    },
    patient: {
      removed:
        'Your account is deleted, with the watch data you shared with your current nutritionist.',
      kept: 'Your nutritionist keeps your clinical record, as the law may require. Ask them for a copy; they can export it.',
    },
    typePassword: 'Enter your password to confirm',
    submit: 'Delete my account',
    confirmTitle: 'Delete this account?',
    confirmMessage: '{{email}} and its data cannot be recovered.',
    confirm: 'Delete permanently',
  },
  export: {
    patient: 'Export record',
    patientCaption: 'Everything about this patient',
    practice: 'Export practice',
    practiceCaption: 'All patients, foods and templates',
    pdf: 'PDF document',
    pdfCaption: 'To read, print or hand over',
    html: 'Readable document',
    htmlCaption: 'One page with an index; opens in any browser',
    json: 'Data file (JSON)',
    jsonCaption: 'Every field, for another system',
    sensitive: 'The file holds health data and is not encrypted. Keep it somewhere safe.',
    preparing: 'Preparing the file…',
    recordFile: 'record',
    incompleteTitle: 'Still downloading',
    incompleteMessage:
      'Not all records have reached this phone yet, so the file may be incomplete.',
    exportAnyway: 'Export anyway',
  },
  document: {
    practiceTitle: 'Practice records',
    exportedOn: 'Exported on {{date}}',
    sections: {
      details: 'Details',
      assessments: 'Assessments',
      plans: 'Meal plans',
      consultations: 'Consultations',
      appointments: 'Appointments',
      payments: 'Payments',
      activity: 'Daily active energy',
      foods: 'Foods, per 100 g',
      templates: 'Plan templates',
    },
  },
  fault: {
    title: 'Something went wrong',
    message: 'Alecrim could not show this screen. Everything you saved is still here.',
  },
};
