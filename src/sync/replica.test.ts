import { buildAppointment } from '../../tests/builders';
import { createFakeAdapters } from '../../tests/fakes';
import { openUserStore } from '../storage/userStorage';
import { RESOURCES } from './collections';
import { Replica } from './replica';

const JANUARY = 'appointmentsByMonth/2027-01';
const appointment = buildAppointment({ start: '2027-01-11T13:00:00.000Z' });

/** Applies one page per list, as a download in progress, and reads January from storage. */
async function downloadJanuary(...appointmentLists) {
  const store = await openUserStore(createFakeAdapters(), 'user');
  const replica = new Replica(store, 0);
  const noRecords = Object.fromEntries(RESOURCES.map(resource => [resource, []]));
  for (const [index, appointments] of appointmentLists.entries()) {
    const records = { ...noRecords, appointments };
    await replica.applyPage({
      epoch: 'e',
      cursor: index + 1,
      hasMore: true,
      records,
      tombstones: [],
    });
  }
  return (await new Replica(store, 0).readPartitions([JANUARY])).get(JANUARY);
}

test.each([
  ['the next page', []],
  ['a later page', [[]]],
])('%s adds to a partition that an earlier page wrote', async (_name, pagesBetween) => {
  const other = buildAppointment({ start: '2027-01-12T13:00:00.000Z' });

  expect(await downloadJanuary([appointment], ...pagesBetween, [other])).toEqual([
    appointment,
    other,
  ]);
});

test('a record that moves during a download leaves its earlier partition', async () => {
  const moved = { ...appointment, start: '2027-02-11T13:00:00.000Z' };

  expect(await downloadJanuary([appointment], [moved])).toEqual([]);
});
