import fc from 'fast-check';
import { addDays, calculateAge, toInstant, toWallClock } from './calendar';

const NEW_YORK = 'America/New_York';

test.each([
  ['2027-03-08', '08:00'],
  ['2027-03-15', '09:00'],
])('10:00 in São Paulo on %s is %s in New York', (date, time) => {
  expect(toWallClock(toInstant({ date, time: '10:00' }, 'America/Sao_Paulo'), NEW_YORK)).toEqual({
    date,
    time,
  });
});

test('midnight belongs to the day that it starts', () => {
  expect(toWallClock('2027-01-11T03:00:00.000Z', 'America/Sao_Paulo')).toEqual({
    date: '2027-01-11',
    time: '00:00',
  });
});

test('a skipped wall time moves forward by the gap', () => {
  expect(toInstant({ date: '2027-03-14', time: '02:30' }, NEW_YORK)).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});

test('a repeated wall time gives its first occurrence', () => {
  expect(toInstant({ date: '2027-11-07', time: '01:30' }, NEW_YORK)).toBe(
    '2027-11-07T05:30:00.000Z',
  );
});

test('a wall clock that exists survives the round trip through an instant', () => {
  const timeZones = fc.constantFrom(
    NEW_YORK,
    'Europe/Lisbon',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
      timeZones,
      (timestamp, timeZone) => {
        const wallClock = toWallClock(timestamp, timeZone);
        expect(toWallClock(toInstant(wallClock, timeZone), timeZone)).toEqual(wallClock);
      },
    ),
  );
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-03-14', 36],
  ['2027-03-15', 37],
])('someone born on 1990-03-15 is, on %s, %i', (date, expectedAge) => {
  expect(calculateAge('1990-03-15', date)).toBe(expectedAge);
});
