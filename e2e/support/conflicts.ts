import type { ApiSession } from '../../dev/seed/apiSession';
import type { Patient } from '../../src/types/records';
import type { Phone } from './phone';

/** Saves the goal `Run a marathon` offline while another phone saves `Sleep better`. */
export async function editGoalOnTwoPhones(phone: Phone, api: ApiSession, patient: Patient) {
  const { t } = phone;
  await phone.openPatient(patient.name);
  await phone.setControl('connection', 'offline');
  await phone.tap(t('patients.edit'));
  await phone.fillFields({ [t('patients.fields.goal')]: 'Run a marathon' });
  await phone.tap(t('patients.form.save'));
  await phone.expectText(t('patients.form.saved'));
  await api.saveRecord('patients', { ...patient, goal: 'Sleep better' }, patient.id);
}
