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
  unmarked: { title: 'Attendance to mark', count: '{{listedCount}} of {{totalCount}}' },
  notDownloaded: {
    title: 'Not downloaded yet',
    message: 'Your practice needs a connection to reach this phone. After that, it works offline.',
  },
  welcome: {
    title: 'Welcome to Alecrim',
    message: 'Start with a patient. Your appointments and payments will then appear here.',
    addPatient: 'Add your first patient',
  },
  steps: {
    title: 'Set up your practice',
    consultations: { title: 'Set your price', caption: 'It fills in every new appointment' },
    profile: { title: 'Add your register number', caption: 'It is printed on plans and receipts' },
    pix: { title: 'Add your Pix key', caption: 'Each payment then gets a QR code' },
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
