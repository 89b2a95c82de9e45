import { expect, test } from '../support/fixtures';
import {
  createAppointment,
  createPatient,
  getDate,
  getInstant,
  updateProfile,
} from '../support/practiceRecords';

test('a missing price is still asked for after the first patient', async ({ phone, account }) => {
  await createPatient(account);
  await phone.launch(account);
  await phone.tapRow('Set your price');
  await expect(phone.getField('Default price')).toBeVisible();
});

test('a practice in another currency is not asked for a Pix key', async ({ phone, account }) => {
  await updateProfile(account, { currency: 'EUR' });
  await phone.launch(account);
  await phone.expectText('Set your price');
  await phone.expectNoText('Add your Pix key');
});

test('a practice that has not downloaded is not shown as empty', async ({ phone, account }) => {
  await createPatient(account);
  await phone.launch(account, { connection: 'offline' });
  await phone.expectText('Not downloaded yet');
  await phone.setControl('connection', 'online');
  await phone.expectText('Your schedule is clear');
});

test("yesterday's unmarked appointment is billed from Home", async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id, {
    start: getInstant('10:00', -1),
  });
  await phone.launch(account);
  await phone.tapRow('Ana Ribeiro Yesterday, 10:00');
  await phone.tap('Mark attended');
  await expect(phone.getButton(/^Ana Ribeiro Due today/)).toBeVisible();
});

test('the link beside Today opens the schedule on today', async ({ phone, account }) => {
  await createAppointment(account, (await createPatient(account)).id);
  await phone.launch(account);
  await phone.openTab('Schedule');
  await phone.pickDateOrTime('Go to date', getDate(40));
  await phone.expectText('Nothing booked. Tap a time.');
  await phone.openTab('Home');
  await phone.page.getByRole('link', { name: 'Schedule' }).click();
  await phone.expectText('10:00–11:00 · Return');
});

test('the centre button asks for the patient of an assessment', async ({ phone, account }) => {
  await createPatient(account);
  await phone.launch(account);
  await phone.tap('Create');
  await phone.tap('Assessment');
  await phone.tapRow('Ana Ribeiro');
  await expect(phone.getField('Weight')).toBeVisible();
});

test('a patient created from the centre button goes on to the assessment', async ({
  phone,
  account,
}) => {
  await phone.launch(account);
  await phone.tap('Create');
  await phone.tap('Assessment');
  await phone.tap('New patient');
  await phone.fillFields({ Name: 'Ana Ribeiro', Height: '170' });
  await phone.pickDateOrTime('Birth date', '1990-03-15');
  await phone.chooseRadio('Female');
  await phone.tap('Save patient');
  await expect(phone.getField('Weight')).toBeVisible();
});
