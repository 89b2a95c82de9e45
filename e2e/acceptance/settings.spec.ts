import type { ApiSession } from '../../dev/seed/apiSession';
import { expect, test } from '../support/fixtures';

const pollProfile = (account: ApiSession) =>
  expect.poll(() => account.sendRequest({ url: `/profiles/${account.credentials.user.id}` }));

test.beforeEach(async ({ phone, account }) => {
  await phone.launch(account);
  await phone.tap('Settings');
});

test('the register number reaches the server', async ({ phone, account }) => {
  await phone.tapRow('Marina Costa');
  await phone.fillFields({ 'Professional register number': 'CRN-3 999' });
  await phone.tap('Save');
  await pollProfile(account).toMatchObject({ registerNumber: 'CRN-3 999' });
});

test('a price typed with a thousands separator is read correctly', async ({ phone, account }) => {
  await phone.tapRow('Consultation defaults');
  await phone.fillFields({ 'Default price': '1.200,50', 'Default duration': '45' });
  await phone.tap('Save');
  await pollProfile(account).toMatchObject({ defaultPrice: 1200.5, defaultDurationMin: 45 });
});

test('a Pix key is stored in its registered form', async ({ phone, account }) => {
  await phone.tapRow('Pix');
  await phone.fillFields({ 'Pix key': '(11) 90000-0001', City: 'São Paulo' });
  await phone.tap('Save');
  await pollProfile(account).toMatchObject({ pixKey: '+5511900000001', pixCity: 'São Paulo' });
});

test('the time zone is found by its city', async ({ phone, account }) => {
  await phone.tapRow('Currency and time zone');
  await phone.tapRow('Time zone, ');
  await phone.fillFields({ 'Search by name': 'lisbon' });
  await phone.tapRow('Lisbon');
  await expect(phone.getButton('Time zone, Lisbon')).toBeVisible();
  await phone.tap('Save');
  await pollProfile(account).toMatchObject({ timeZone: 'Europe/Lisbon' });
});

test('the chosen language lasts across a restart', async ({ phone }) => {
  await phone.tapRow('Language');
  await phone.tapRow('Português');
  await phone.expectText('Ajustes');
  await phone.restart();
  await phone.expectText('Pacientes');
});
