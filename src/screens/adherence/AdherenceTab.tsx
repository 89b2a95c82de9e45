import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AdherenceDayList } from '../../components/adherence/AdherenceDayList';
import { AdherenceSummaryCard } from '../../components/adherence/AdherenceSummaryCard';
import { Notice } from '../../components/Notice';
import { SummaryPrompt } from '../../components/patients/SummaryPrompt';
import { ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import { getFirstName } from '../../helpers/text';
import { usePatientAdherence } from '../../hooks/useAdherence';
import type { Patient } from '../../types/records';
import { InviteCard } from '../invites/InviteCard';

function AdherenceContent({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const adherence = usePatientAdherence(patient.id);
  if (!adherence) {
    return <Skeleton rowCount={6} />;
  }

  const { days, lastSyncTime } = adherence;
  const name = getFirstName(patient.name);
  const isLinked = patient.linkedUserId !== null;
  if (!isLinked && days.every(day => day.activeKcal === null)) {
    return (
      <>
        <SummaryPrompt
          title={t('adherence.unlinked.title')}
          message={t('adherence.unlinked.message', { name })}
        />
        <InviteCard patient={patient} />
      </>
    );
  }

  const footnote = lastSyncTime
    ? t('adherence.summary.lastSync', { time: formatDayAndTime(lastSyncTime) })
    : undefined;
  return (
    <>
      <AdherenceSummaryCard days={days} footnote={footnote} />
      {days.at(-1)?.target === 0 && (
        <Notice
          tone="info"
          icon="target"
          onPress={() => navigation.navigate('PlanEditor', { patientId: patient.id })}
        >
          {t('adherence.setTarget')}
        </Notice>
      )}
      {!lastSyncTime && (
        <Notice tone="info" icon="watch">
          {t('adherence.awaitingSync', { name })}
        </Notice>
      )}
      {!isLinked && <InviteCard patient={patient} />}
      <AdherenceDayList days={days} />
    </>
  );
}

export function AdherenceTab({ patient }: { patient: Patient }) {
  return (
    <ScrollContent>
      <AdherenceContent patient={patient} />
    </ScrollContent>
  );
}
