import { buildAppointment } from '../../tests/builders';
import {
  findFreeStart,
  findNextAppointment,
  findOverlappingAppointment,
  findScheduledAppointment,
  listUnmarkedAppointments,
  suggestAppointmentType,
  suggestFollowUpStarts,
} from './appointments';

const getInstant = (time: string) => `2027-01-11T${time}:00.000Z`;
const booked = buildAppointment({ start: getInstant('10:00'), durationMin: 60 });

describe('findOverlappingAppointment', () => {
  test.each([
    ['10:30', 60],
    ['09:30', 31],
    ['10:15', 15],
    ['09:00', 180],
  ])('%s for %i minutes overlaps 10:00 to 11:00', (time, durationMin) => {
    expect(findOverlappingAppointment([booked], { start: getInstant(time), durationMin })).toBe(
      booked,
    );
  });

  test.each(['09:00', '11:00'])('the adjacent hour at %s is free', time => {
    const slot = { start: getInstant(time), durationMin: 60 };
    expect(findOverlappingAppointment([booked], slot)).toBeUndefined();
  });

  test.each(['cancelled', 'noShow'] as const)('status %s frees the slot', status => {
    expect(findOverlappingAppointment([{ ...booked, status }], booked)).toBeUndefined();
  });
});

test('the next free start skips a gap that is too short', () => {
  const later = buildAppointment({ start: getInstant('11:30'), durationMin: 30 });
  const slot = { start: getInstant('10:30'), durationMin: 60 };
  expect(findFreeStart([later, booked], slot)).toBe(getInstant('12:00'));
});

describe('findNextAppointment', () => {
  const later = buildAppointment({ start: getInstant('14:00') });

  test('an appointment in progress is next', () => {
    expect(findNextAppointment([later, booked], Date.parse(getInstant('10:59')))).toBe(booked);
  });

  test('an ended appointment is skipped', () => {
    expect(findNextAppointment([later, booked], Date.parse(getInstant('11:00')))).toBe(later);
  });

  test.each(['attended', 'noShow', 'cancelled'] as const)('status %s is skipped', status => {
    const now = Date.parse(getInstant('09:00'));
    expect(findNextAppointment([later, { ...booked, status }], now)).toBe(later);
  });
});

describe('findScheduledAppointment', () => {
  test('uses the date in the practice time zone', () => {
    const evening = { ...booked, start: '2027-01-12T01:00:00.000Z' };
    expect(findScheduledAppointment([evening], '2027-01-11', 'America/Sao_Paulo')).toBe(evening);
  });

  test('ignores an attended appointment', () => {
    const attended = { ...booked, status: 'attended' } as const;
    expect(findScheduledAppointment([attended], '2027-01-11', 'UTC')).toBeUndefined();
  });
});

describe('suggestAppointmentType', () => {
  test('a patient with no history gets a first visit', () => {
    expect(suggestAppointmentType([], [])).toBe('first');
  });

  test.each([
    ['scheduled', 'return'],
    ['attended', 'return'],
    ['noShow', 'first'],
    ['cancelled', 'first'],
  ] as const)('after status %s the type is %s', (status, expected) => {
    expect(suggestAppointmentType([{ ...booked, status }], [])).toBe(expected);
  });
});

describe('listUnmarkedAppointments', () => {
  const listOn = (today: string, appointment = booked) =>
    listUnmarkedAppointments([appointment], '2027-01-11', today, 'UTC');

  test('an appointment still scheduled the next day is listed', () => {
    expect(listOn('2027-01-12')).toEqual([booked]);
  });

  test("one of today's is not listed", () => {
    expect(listOn('2027-01-11')).toEqual([]);
  });

  test('one that runs past midnight into today is not listed', () => {
    expect(listOn('2027-01-12', { ...booked, start: getInstant('23:30') })).toEqual([]);
  });

  test('one before the first date is not listed', () => {
    expect(listOn('2027-01-12', { ...booked, start: '2027-01-10T10:00:00.000Z' })).toEqual([]);
  });

  test.each(['attended', 'noShow', 'cancelled'] as const)('status %s is not listed', status => {
    expect(listOn('2027-01-12', { ...booked, status })).toEqual([]);
  });
});

describe('suggestFollowUpStarts', () => {
  const listDates = (today: string, appointment = booked) =>
    suggestFollowUpStarts([appointment], today, 'UTC').map(start => start.date);

  test("today's visit suggests 1, 2 and 4 weeks later", () => {
    expect(listDates('2027-01-11')).toEqual(['2027-01-18', '2027-01-25', '2027-02-08']);
  });

  test('an old visit suggests its weekday from today on', () => {
    expect(listDates('2027-03-04')).toEqual(['2027-03-08', '2027-03-15', '2027-03-29']);
  });

  test('the wall time holds across a daylight-saving change', () => {
    const visit = { ...booked, start: '2027-03-08T15:00:00.000Z' };
    const [start] = suggestFollowUpStarts([visit], '2027-03-08', 'America/New_York');
    expect(start).toEqual({ date: '2027-03-15', time: '10:00' });
  });

  test('a future appointment suggests nothing', () => {
    expect(listDates('2027-01-10')).toEqual([]);
  });

  test('a cancelled appointment suggests nothing', () => {
    expect(listDates('2027-01-11', { ...booked, status: 'cancelled' })).toEqual([]);
  });
});
