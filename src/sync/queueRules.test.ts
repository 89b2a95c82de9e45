import {
  buildAppointment,
  buildAssessment,
  buildPatient,
  buildPayment,
} from '../../tests/builders';
import {
  buildCreation,
  buildDeletion,
  buildUpdate,
  listChangedFields,
  type Mutation,
} from './mutations';
import { appendMutation, discardMutation, listBlockedMutations } from './queueRules';

const patient = buildPatient();
const assessmentCreation = buildCreation('assessments', buildAssessment({ patientId: patient.id }));

function markFailed(mutation: Mutation): Mutation {
  return { ...mutation, failure: { code: 'invalid', fields: [] } };
}

test("a failed edit of a patient does not hold back that patient's records", () => {
  const failed = markFailed(buildUpdate('patients', patient, { goal: 'Run' }));
  expect(listBlockedMutations([failed, assessmentCreation])).toEqual([failed]);
});

test('an edit of a failed record replaces the failed mutation and keeps its changes', () => {
  const failed = markFailed(buildUpdate('patients', patient, { goal: 'Run' }));
  const queue = appendMutation(
    [failed],
    buildUpdate('patients', { ...patient, goal: 'Run' }, { phone: '1' }),
  );
  expect(queue.map(mutation => [mutation.failure, listChangedFields(mutation)])).toEqual([
    [null, ['phone', 'goal']],
  ]);
});

test("deleting a patient drops that patient's blocked mutations", () => {
  const deletion = buildDeletion('patients', patient);
  const queue = [markFailed(buildCreation('patients', patient)), assessmentCreation];
  expect(appendMutation(queue, deletion)).toEqual([deletion]);
});

test("discarding a patient's creation discards that patient's records", () => {
  const creation = markFailed(buildCreation('patients', patient));
  expect(discardMutation([creation, assessmentCreation], creation.id)).toEqual([]);
});

test("discarding an appointment's creation keeps its payment, unlinked", () => {
  const creation = markFailed(buildCreation('appointments', buildAppointment()));
  const payment = buildCreation('payments', buildPayment({ appointmentId: creation.record.id }));
  expect(discardMutation([creation, payment], creation.id)).toMatchObject([
    { record: { id: payment.record.id, appointmentId: null } },
  ]);
});

test('deleting a refused booking keeps its payment, unlinked', () => {
  const appointment = buildAppointment();
  const creation = markFailed(buildCreation('appointments', appointment));
  const payment = buildCreation('payments', buildPayment({ appointmentId: appointment.id }));
  const deletion = buildDeletion('appointments', appointment);
  expect(appendMutation([creation, payment], deletion)).toMatchObject([
    { record: { id: payment.record.id, appointmentId: null } },
    deletion,
  ]);
});
