import { addMonths, listMonths, listWeekDates, toClockTime, toMinuteOfDay } from './periods';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-12', 1, '2028-01'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test('a date range lists every month that it touches', () => {
  expect(listMonths('2026-12-31', '2027-02-01')).toEqual(['2026-12', '2027-01', '2027-02']);
});

test.each(['2026-12-28', '2027-01-03'])('the week of %s runs from Monday to Sunday', date => {
  const dates = listWeekDates(date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([7, '2026-12-28', '2027-01-03']);
});

test('a clock time converts to minutes and back', () => {
  expect([toMinuteOfDay('09:05'), toClockTime(545)]).toEqual([545, '09:05']);
});
