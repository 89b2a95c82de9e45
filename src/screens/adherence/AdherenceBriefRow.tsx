import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../context/FormatterContext';
import { summarizeAdherence } from '../../domain/adherence';
import { usePatientAdherence } from '../../hooks/useAdherence';
import type { Patient } from '../../types/records';

/** The last 14 days in one row. */
export function AdherenceBriefRow({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const adherence = usePatientAdherence(patient.id);
  const { onTargetDayCount, ratedDayCount, averageKcal } = summarizeAdherence(
    adherence?.days ?? [],
  );

  if (averageKcal === null) {
    const reason = patient.linkedUserId ? 'nothingShared' : 'notLinked';
    return (
      <ListRow
        title={t(adherence ? 'adherence.brief.noData' : 'adherence.brief.activeEnergy')}
        caption={t(adherence ? `adherence.brief.${reason}` : 'common.loading')}
        leading={<IconDisc icon="watch" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={
        ratedDayCount > 0
          ? t('adherence.brief.onTarget', { onTargetDayCount, count: ratedDayCount })
          : t('adherence.status.noTarget')
      }
      caption={t('adherence.brief.average', { kcal: formatNumber(averageKcal) })}
      leading={<IconDisc icon="watch" />}
    />
  );
}
