import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Columns } from '../../components/Columns';
import { StatusCard } from '../../components/consultations/StatusCard';
import { MeterBar } from '../../components/MeterBar';
import { SummaryTile } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useRecordingManager } from '../../context/ConsultationContext';
import { useFormatter } from '../../context/FormatterContext';
import { formatElapsedTime } from '../../domain/recording';
import type { Consultation } from '../../types/records';

const APPEARANCES = {
  waiting: { icon: 'cloud-off-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  transcribing: { icon: 'text-recognition', tone: 'success' },
} as const;

interface Props {
  consultation: Consultation;
  phaseName: keyof typeof APPEARANCES;
}

/** The three steps from a stopped recording to its transcript. */
export function TranscriptionCard({ consultation, phaseName }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const uploadFraction = useStore(useRecordingManager().uploader.progress, progress =>
    progress.consultationId === consultation.id ? progress.fraction : 0,
  );
  const isTranscribing = phaseName === 'transcribing';
  const formatFraction = (fraction: number) => formatNumber(fraction * 100) + t('units.percent');

  const uploaded = isTranscribing ? 1 : uploadFraction;
  const transcribed = isTranscribing ? consultation.progressPct / 100 : 0;
  return (
    <StatusCard
      {...APPEARANCES[phaseName]}
      title={t(`consultations.${phaseName}.title`)}
      message={t(`consultations.${phaseName}.message`)}
    >
      <Columns minimumWidth={90} gap={spacing.xs}>
        <SummaryTile
          label={t('consultations.steps.recorded')}
          value={formatElapsedTime(consultation.durationSec)}
        >
          <MeterBar fraction={1} />
        </SummaryTile>
        <SummaryTile
          label={t('consultations.steps.uploaded')}
          value={phaseName === 'waiting' ? '—' : formatFraction(uploaded)}
        >
          <MeterBar fraction={uploaded} />
        </SummaryTile>
        <SummaryTile
          label={t('consultations.steps.transcribed')}
          value={isTranscribing ? formatFraction(transcribed) : '—'}
        >
          <MeterBar fraction={transcribed} />
        </SummaryTile>
      </Columns>
    </StatusCard>
  );
}
