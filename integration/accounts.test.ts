import { revokeSession } from '../src/services/auth.service';
import { buildFood } from '../tests/builders';
import { registerBackend } from './support/backend';
import { createPractice } from './support/practice';
import type { TestPhone } from './support/testPhone';

const getBackend = registerBackend();
const setUp = () => createPractice(getBackend().apiUrl);

async function forceSignOut(phone: TestPhone) {
  const { state, http } = phone.session;
  const signedOut = new Promise(resolve => state.subscribe(resolve));
  await revokeSession(http, phone.workspace.api.getTokens().refreshToken);
  await phone.synchronize();
  await signedOut;
}

test('three queued edits survive a forced sign-out and apply once', async () => {
  const { first, email, listOnServer } = await setUp();
  for (const name of ['Rice', 'Beans', 'Egg']) {
    await first.sync.createRecord('foods', buildFood({ name }));
  }
  await forceSignOut(first);
  await first.signIn(email);
  await first.synchronize();
  expect(await listOnServer('foods')).toHaveLength(3);
});

test('a second account on the phone sees nothing of the first', async () => {
  const { first } = await setUp();
  const other = await setUp();
  await first.sync.createRecord('foods', buildFood());
  await forceSignOut(first);
  await first.signIn(other.email);
  await first.synchronize();
  expect(await first.readRecords('patients')).toMatchObject([{ id: other.patient.id }]);
  expect([await first.readRecords('foods'), await other.listOnServer('foods')]).toEqual([[], []]);
});

test('a requested sign-out erases the stored values and their key', async () => {
  const { first } = await setUp();
  const { id } = first.workspace.user;
  await first.session.endSession('requested');
  const { databases, secrets } = first.adapters.device;
  expect([databases.get(`user-${id}`)?.size, secrets.size]).toEqual([0, 0]);
});

test('concurrent requests with an expired token share one refresh', async () => {
  const { first } = await setUp();
  let refreshCount = 0;
  first.chooseFault = ({ url }) => {
    refreshCount += url === '/auth/refresh' ? 1 : 0;
    return refreshCount === 0 ? 'rejectToken' : undefined;
  };
  await Promise.all(
    ['/patients', '/foods', '/plans'].map(url => first.workspace.api.sendRequest({ url })),
  );
  expect(refreshCount).toBe(1);
});

test('a refresh that times out does not sign out', async () => {
  const { first } = await setUp();
  first.chooseFault = ({ url }) => (url === '/auth/refresh' ? 'dropRequest' : 'rejectToken');
  await first.synchronize();
  expect(first.session.state.getState().status).toBe('signedIn');
});
