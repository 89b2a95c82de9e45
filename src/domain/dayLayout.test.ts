import { buildAppointment } from '../../tests/builders';
import { getFirstVisibleMinute, layOutDay } from './dayLayout';
import { toClockTime, toMinuteOfDay } from './periods';

const SAO_PAULO = 'America/Sao_Paulo';
const NEW_YORK = 'America/New_York';

function buildAppointmentAt(start: string, durationMin = 60) {
  return buildAppointment({ start: new Date(start).toISOString(), durationMin });
}

function listRanges(...parameters: Parameters<typeof layOutDay>): string[] {
  return layOutDay(...parameters).map(
    block => `${toClockTime(block.startMinute)}-${toClockTime(block.endMinute)}`,
  );
}

describe('layOutDay', () => {
  test('a late appointment stays on its day in the practice time zone', () => {
    const appointments = [buildAppointmentAt('2027-01-31T22:00-03:00')];
    expect(listRanges(appointments, '2027-01-31', SAO_PAULO)).toEqual(['22:00-23:00']);
    expect(listRanges(appointments, '2027-02-01', SAO_PAULO)).toEqual([]);
  });

  test('an appointment that crosses midnight is split over both days', () => {
    const appointments = [buildAppointmentAt('2027-01-11T23:00-03:00', 120)];
    expect(listRanges(appointments, '2027-01-11', SAO_PAULO)).toEqual(['23:00-24:00']);
    expect(listRanges(appointments, '2027-01-12', SAO_PAULO)).toEqual(['00:00-01:00']);
  });

  test('an appointment that ends at midnight is not on the next day', () => {
    const appointments = [buildAppointmentAt('2027-01-11T23:00-03:00')];
    expect(listRanges(appointments, '2027-01-12', SAO_PAULO)).toEqual([]);
  });

  test('a 23-hour day shows wall times and nothing of the next day', () => {
    const starts = ['2027-03-14T10:00-04:00', '2027-03-15T00:00-04:00'];
    const appointments = starts.map(start => buildAppointmentAt(start));
    expect(listRanges(appointments, '2027-03-14', NEW_YORK)).toEqual(['10:00-11:00']);
  });

  test('a 25-hour day includes its last hour', () => {
    const appointments = [buildAppointmentAt('2027-11-07T23:00-05:00')];
    expect(listRanges(appointments, '2027-11-07', NEW_YORK)).toEqual(['23:00-24:00']);
  });

  test('an appointment across the repeated hour keeps a visible height', () => {
    const appointments = [buildAppointmentAt('2027-11-07T01:30-04:00', 45)];
    expect(listRanges(appointments, '2027-11-07', NEW_YORK)).toEqual(['01:30-02:00']);
  });

  test('a day whose midnight is skipped starts at 01:00', () => {
    const starts = ['2018-11-03T23:00-03:00', '2018-11-04T01:00-02:00'];
    const appointments = starts.map(start => buildAppointmentAt(start));
    expect(listRanges(appointments, '2018-11-04', SAO_PAULO)).toEqual(['01:00-02:00']);
  });

  test('only overlapping blocks share the width', () => {
    const appointments = ['10:00', '10:30', '11:00', '12:00'].map(time =>
      buildAppointmentAt(`2027-01-11T${time}-03:00`),
    );
    const columns = layOutDay(appointments, '2027-01-11', SAO_PAULO).map(
      block => `${block.columnIndex + 1} of ${block.columnCount}`,
    );
    expect(columns).toEqual(['1 of 2', '2 of 2', '1 of 2', '1 of 1']);
  });
});

describe('getFirstVisibleMinute', () => {
  const appointments = ['06:30', '16:00'].map(time =>
    buildAppointmentAt(`2027-01-11T${time}-03:00`),
  );
  const blocks = layOutDay(appointments, '2027-01-11', SAO_PAULO);

  test.each([
    [null, '06:00'],
    ['13:10', '11:00'],
    ['23:00', '14:00'],
  ])('at %s the grid opens at %s', (time, expected) => {
    const currentMinute = time === null ? null : toMinuteOfDay(time);
    expect(toClockTime(getFirstVisibleMinute(blocks, currentMinute))).toBe(expected);
  });

  test('an empty day opens at 08:00', () => {
    expect(toClockTime(getFirstVisibleMinute([], null))).toBe('08:00');
  });

  test('an empty today opens two hours before the current time', () => {
    expect(toClockTime(getFirstVisibleMinute([], toMinuteOfDay('15:20')))).toBe('13:00');
  });
});
