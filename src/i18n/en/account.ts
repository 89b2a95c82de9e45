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
};
