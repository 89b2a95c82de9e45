import { randomUUID } from 'node:crypto';
import { signUpThroughApi } from '../../dev/seed/apiSession';
import { PASSWORD, TestPhone } from './testPhone';

/** A new nutritionist with one patient, signed in and synced on two phones. */
export async function createPractice(apiUrl: string) {
  const email = `${randomUUID()}@example.com`;
  const server = await signUpThroughApi(apiUrl, { email, password: PASSWORD });
  const patient = await server.saveRecord('patients', {
    name: 'Ana Ribeiro',
    birthDate: '1990-03-15',
    sex: 'F',
    heightCm: 170,
  });

  async function addPhone(): Promise<TestPhone> {
    const phone = new TestPhone(apiUrl);
    await phone.signIn(email);
    await phone.synchronize();
    return phone;
  }

  /** The first page of the server's list at `path`. */
  async function listOnServer<Item>(path: string): Promise<Item[]> {
    return (await server.sendRequest<{ items: Item[] }>({ url: `/${path}` })).items;
  }

  return {
    email,
    server,
    patient,
    addPhone,
    listOnServer,
    first: await addPhone(),
    second: await addPhone(),
  };
}
