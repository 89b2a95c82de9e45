import type { ActiveEnergyDay } from '../../src/adapters/healthStore';
import { listRecentDates } from '../../src/domain/adherence';
import type { CalendarDate } from '../../src/types/records';

/** Daily kcal, oldest first and ending today. Null is a day on which the watch was not worn. */
export type EnergySeries = readonly (number | null)[];

/** Against a target of 500: on target on 8 of 12 days, and below on 2 of the last 7. */
// prettier-ignore
export const TYPICAL_FORTNIGHT: EnergySeries =
  [518, 382, 503, 611, null, 489, 305, 540, 515, 410, null, 560, 500, 450];

export function toActiveEnergyDays(series: EnergySeries, today: CalendarDate): ActiveEnergyDay[] {
  return listRecentDates(today, series.length).flatMap((date, index) => {
    const activeKcal = series[index];
    return typeof activeKcal === 'number' ? [{ date, activeKcal }] : [];
  });
}
