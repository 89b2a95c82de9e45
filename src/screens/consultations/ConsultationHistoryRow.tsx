import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import { getSummaryPreview } from '../../domain/summarySections';
import { toWallClock } from '../../helpers/calendar';
import { joinCaption } from '../../helpers/text';
import { useConsultationPhase } from '../../hooks/useRecording';
import type { Consultation } from '../../types/records';

const PHASE_TONES = {
  recording: 'danger',
  recovered: 'warning',
  waiting: 'warning',
  uploading: 'info',
  transcribing: 'info',
  remote: 'neutral',
  failed: 'danger',
} as const;

export function ConsultationHistoryRow({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, timeZone } = useFormatter();
  const phaseName = useConsultationPhase(consultation)?.name ?? 'ready';
  const { id, patientId, startedAt, consentedAt, durationSec, summary } = consultation;
  const minutes = Math.max(Math.round(durationSec / 60), 1);
  return (
    <ListRow
      leading={<IconDisc icon={consentedAt ? 'microphone-outline' : 'keyboard-outline'} />}
      title={t('consultations.title')}
      caption={joinCaption(
        formatDate(toWallClock(startedAt, timeZone).date),
        !consentedAt && t('consultations.typed'),
        durationSec > 0 && t('consultations.minutes', { minutes }),
      )}
      trailing={
        phaseName !== 'ready' && (
          <Chip tone={PHASE_TONES[phaseName]} label={t(`consultations.status.${phaseName}`)} />
        )
      }
      hasChevron={phaseName === 'ready'}
      onPress={() => navigation.navigate('Consultation', { patientId, consultationId: id })}
    >
      {summary ? (
        <AppText variant="caption" numberOfLines={2}>
          {getSummaryPreview(summary)}
        </AppText>
      ) : null}
      <UnsentMark recordId={id} />
    </ListRow>
  );
}
