import { editGoalOnTwoPhones } from '../support/conflicts';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, demo }) => {
  await phone.launch(demo.api);
  await editGoalOnTwoPhones(phone, demo.api, demo.patients.ana);
  await phone.setControl('connection', 'online');
  await phone.tap('1 change needs your attention');
  await phone.expectText('Sleep better');
});

test("keeping this phone's value sends it", async ({ phone, demo }) => {
  await phone.tap('Keep the chosen values');
  await phone.expectText('Everything is synced');
  expect(await demo.api.sendRequest({ url: `/patients/${demo.patients.ana.id}` })).toMatchObject({
    goal: 'Run a marathon',
  });
});

test("discarding the change shows the other phone's value", async ({ phone }) => {
  await phone.tap('Discard');
  await phone.expectText('Discard this change?');
  await phone.tap('Discard');
  await phone.expectText('Everything is synced');
  await phone.tap('Back');
  await phone.expectText(/· Sleep better$/);
});
