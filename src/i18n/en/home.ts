export const home = {
  foods: 'Foods',
  settings: 'Settings',
  noAppointmentsToday: 'No appointments today',
  next: {
    now: 'Now',
    inMinutes: 'Next · in {{minutes}} min',
    later: 'Next',
    noneTitle: 'Your schedule is clear',
    noneMessage: 'Nothing is booked for the next {{days}} days.',
  },
  welcome: {
    title: 'Welcome to Alecrim',
    message: 'Start with a patient. Your appointments and payments will then appear here.',
    addPatient: 'Add your first patient',
  },
  steps: {
    title: 'Set up your practice',
    done: 'Done',
    settings: { title: 'Set your price', caption: 'It fills in every new appointment' },
    foods: { title: 'Add your foods', caption: 'Meal plans are built from them' },
  },
  create: {
    patient: 'Patient',
    appointment: 'Appointment',
    consultation: 'Consultation',
    assessment: 'Assessment',
    payment: 'Payment',
    food: 'Food',
  },
};
