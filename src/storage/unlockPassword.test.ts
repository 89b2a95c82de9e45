import { createFakeAdapters } from '../../tests/fakes';
import { checkUnlockPassword, storeUnlockPassword } from './unlockPassword';

const PASSWORD = 'correct horse battery';

async function createPhone(failureCount = 0) {
  const adapters = createFakeAdapters();
  await storeUnlockPassword(adapters, PASSWORD);
  for (let attempt = 0; attempt < failureCount; attempt += 1) {
    await checkUnlockPassword(adapters, 'wrong');
  }
  return adapters;
}

test('the fifth attempt can still unlock', async () => {
  expect(await checkUnlockPassword(await createPhone(4), PASSWORD)).toEqual({ isCorrect: true });
});

test('after five failures the right password is refused', async () => {
  expect(await checkUnlockPassword(await createPhone(5), PASSWORD)).toEqual({
    isCorrect: false,
    remainingAttempts: 0,
  });
});

test('a success resets the failure count', async () => {
  const adapters = await createPhone(3);
  await checkUnlockPassword(adapters, PASSWORD);
  expect(await checkUnlockPassword(adapters, 'wrong')).toMatchObject({ remainingAttempts: 4 });
});

test('an attempt that is interrupted still counts', async () => {
  const adapters = await createPhone();
  const cipher = { ...adapters.cipher, hashPassword: () => Promise.reject(new Error('Killed')) };
  await expect(checkUnlockPassword({ ...adapters, cipher }, 'wrong')).rejects.toThrow('Killed');
  expect(await checkUnlockPassword(adapters, 'wrong')).toMatchObject({ remainingAttempts: 3 });
});

test('without a stored hash no password unlocks', async () => {
  expect(await checkUnlockPassword(createFakeAdapters(), '')).toMatchObject({ isCorrect: false });
});

test('one password is stored differently on two phones, and never as text', async () => {
  const phones = [await createPhone(), await createPhone()];
  const [first, second] = phones.map(({ device }) => [...device.secrets.values()].join());
  expect(first).not.toBe(second);
  expect(first).not.toContain(PASSWORD);
});
