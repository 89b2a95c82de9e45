import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { summarizeAdherence, type AdherenceDay } from '../../domain/adherence';
import { AppText } from '../AppText';
import { SummaryCard } from '../SummaryCard';
import { AdherenceChart } from './AdherenceChart';
import { GaugeRow } from './GaugeRow';

interface Props {
  /** Oldest first, ending today. */
  days: readonly AdherenceDay[];
  /** A line under the target, such as the last sync time. */
  footnote?: string;
}

export function AdherenceSummaryCard({ days, footnote }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { ratePercent, onTargetDayCount, ratedDayCount, averageKcal } = summarizeAdherence(days);
  const target = days.at(-1)?.target ?? 0;

  const headline =
    ratedDayCount > 0
      ? t('adherence.summary.onTarget', { onTargetDayCount, count: ratedDayCount })
      : t(target > 0 ? 'adherence.summary.noData' : 'adherence.status.noTarget');
  const captions = [
    target > 0 && t('adherence.summary.target', { target: formatNumber(target) }),
    target === 0 &&
      averageKcal !== null &&
      t('adherence.summary.average', { kcal: formatNumber(averageKcal) }),
    footnote,
  ].filter(caption => typeof caption === 'string');
  return (
    <SummaryCard>
      <GaugeRow percent={ratePercent} caption={t('adherence.dayCount', { count: days.length })}>
        <AppText variant="heading" color="summaryText">
          {headline}
        </AppText>
        {captions.map(caption => (
          <AppText key={caption} variant="caption" color="summarySecondaryText">
            {caption}
          </AppText>
        ))}
      </GaugeRow>
      {averageKcal !== null && <AdherenceChart days={days} />}
    </SummaryCard>
  );
}
