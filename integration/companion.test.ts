import { randomUUID } from 'node:crypto';
import { toActiveEnergyDays } from '../dev/seed/activeEnergy';
import { signUpThroughApi } from '../dev/seed/apiSession';
import { toWallClock } from '../src/helpers/calendar';
import { createInvite, unlinkPatientAccount } from '../src/services/companion.service';
import { fetchChanges } from '../src/services/records.service';
import { CompanionClient } from '../src/sync/companionClient';
import { listReadings } from '../src/sync/companionState';
import { buildPatient } from '../tests/builders';
import { registerBackend } from './support/backend';
import { createBackup } from './support/backup';
import { PASSWORD, TestPhone } from './support/testPhone';

const getBackend = registerBackend();

/** A linked patient whose phone has the snapshot and has started sharing an empty health store. */
async function setUp() {
  const { apiUrl } = getBackend();
  const email = `${randomUUID()}@example.com`;
  const server = await signUpThroughApi(apiUrl, { email: `owner.${email}`, password: PASSWORD });
  const patient = await server.saveRecord('patients', buildPatient());
  const { code: inviteCode } = await createInvite(server, patient.id);
  await signUpThroughApi(apiUrl, { role: 'patient', email, password: PASSWORD, inviteCode });
  const phone = new TestPhone(apiUrl);

  /** Loads a client from the phone's storage, as a launch does. */
  async function openClient() {
    const client = new CompanionClient(phone.adapters, phone.workspace.api, phone.workspace.store);
    await client.loadState();
    return client;
  }

  function setWatchData(series: number[]) {
    const days = toActiveEnergyDays(series, toWallClock(Date.now(), 'UTC').date);
    phone.adapters.healthStore.result = { status: 'granted', days };
  }

  async function listKcalOnServer() {
    const { activityDays } = (await fetchChanges(server, 0)).records;
    return activityDays.map(day => day.activeKcal).sort();
  }

  await phone.signIn(email);
  const client = await openClient();
  await client.loop.requestSync();
  await client.startSharing();
  return { server, patient, phone, client, openClient, setWatchData, listKcalOnServer };
}

test('days read offline survive a restart and are sent on reconnection', async () => {
  const { phone, client, openClient, setWatchData, listKcalOnServer } = await setUp();
  setWatchData([450, 500]);
  phone.adapters.device.setOnline(false);
  await client.syncActivity();
  phone.adapters.device.setOnline(true);
  await (await openClient()).loop.requestSync();
  expect(await listKcalOnServer()).toEqual([450, 500]);
});

test('a day whose response was lost is stored once', async () => {
  const { phone, client, setWatchData, listKcalOnServer } = await setUp();
  setWatchData([450]);
  phone.chooseFault = ({ method }) => (method === 'PUT' ? 'dropResponse' : undefined);
  await client.syncActivity();
  phone.chooseFault = () => undefined;
  await client.loop.requestSync();
  expect(await listKcalOnServer()).toEqual([450]);
  expect(listReadings(client.state.getState(), 'queued')).toEqual([]);
});

test('a refused day is marked and does not hold back the others', async () => {
  const { client, setWatchData, listKcalOnServer } = await setUp();
  setWatchData([99_000, 500]);
  await client.syncActivity();
  expect(await listKcalOnServer()).toEqual([500]);
  expect(listReadings(client.state.getState(), 'refused')).toMatchObject([{ activeKcal: 99_000 }]);
});

test('stopping discards the queued days', async () => {
  const { phone, client, setWatchData, listKcalOnServer } = await setUp();
  setWatchData([450]);
  phone.adapters.device.setOnline(false);
  await client.syncActivity();
  await client.stopSharing();
  phone.adapters.device.setOnline(true);
  await client.loop.requestSync();
  expect(await listKcalOnServer()).toEqual([]);
});

test('unlinking removes the snapshot from the phone', async () => {
  const { server, patient, client, openClient } = await setUp();
  await unlinkPatientAccount(server, patient.id);
  await client.loop.requestSync();
  expect((await openClient()).state.getState()).toEqual({
    snapshot: null,
    isSharing: false,
    readings: [],
  });
});

test('a health store error is reported as a failed read', async () => {
  const { phone, client } = await setUp();
  phone.adapters.healthStore.result = new Error('Protected health data is inaccessible');
  await client.syncActivity();
  expect(client.health.getState().status).toBe('failed');
});

test('a server restored from a backup receives the days again', async () => {
  const { client, setWatchData, listKcalOnServer } = await setUp();
  const restoreBackup = await createBackup(getBackend());
  setWatchData([450, 500]);
  await client.syncActivity();
  await restoreBackup();
  expect(await listKcalOnServer()).toEqual([]);
  await client.loop.requestSync();
  expect(await listKcalOnServer()).toEqual([450, 500]);
});
