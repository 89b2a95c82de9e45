import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { AdherenceDay } from '../../domain/adherence';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { AdherenceChip } from './AdherenceChip';

/** Returns the function that writes `450 of 500 kcal so far`, or as much of it as is known. */
export function useDayCaption(): (day: AdherenceDay) => string {
  const { t } = useTranslation();
  const { formatNumber, today } = useFormatter();
  return day => {
    const target = formatNumber(day.target);
    if (day.activeKcal === null) {
      return day.target > 0 ? t('adherence.day.target', { target }) : '';
    }
    const kcal = formatNumber(day.activeKcal);
    const energy =
      day.target > 0
        ? t('adherence.day.kcalOfTarget', { kcal, target })
        : t('adherence.day.kcal', { kcal });
    return day.date === today ? t('adherence.day.soFar', { energy }) : energy;
  };
}

/** Shows `days`, which are oldest first, with the newest on top. */
export function AdherenceDayList({ days }: { days: readonly AdherenceDay[] }) {
  const { formatDay } = useFormatter();
  const formatCaption = useDayCaption();
  return (
    <RowGroup>
      {[...days].reverse().map(day => (
        <ListRow
          key={day.date}
          title={formatDay(day.date)}
          caption={formatCaption(day)}
          trailing={<AdherenceChip status={day.status} />}
        />
      ))}
    </RowGroup>
  );
}
