import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { StatusCard } from '../../components/consultations/StatusCard';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ConsultationPhase } from '../../domain/consultationPhase';
import { MAXIMUM_DURATION_SECONDS } from '../../domain/recording';
import { useActiveRecording, useRecording } from '../../hooks/useRecording';
import type { Consultation, Patient } from '../../types/records';
import { DeleteConsultationButton } from './DeleteConsultationButton';
import { FailureCard } from './FailureCard';
import { RecorderCard } from './RecorderCard';
import { RecoveredCard } from './RecoveredCard';
import { SummaryRow } from './SummaryRow';
import { TranscriptionCard } from './TranscriptionCard';
import { useConsultationSubtitle } from './useConsultationSubtitle';
import { VisitBrief } from './VisitBrief';

interface PhaseProps {
  consultation: Consultation;
  phase: ConsultationPhase;
}

function PhaseCard({ consultation, phase }: PhaseProps) {
  const { t } = useTranslation();
  const active = useActiveRecording();
  const recording = useRecording(consultation.id);
  switch (phase.name) {
    case 'recording':
      return active && <RecorderCard active={active} />;
    case 'recovered':
      return recording && <RecoveredCard recording={recording} />;
    case 'waiting':
    case 'uploading':
    case 'transcribing':
      return <TranscriptionCard consultation={consultation} phaseName={phase.name} />;
    case 'failed':
      return (
        <FailureCard
          consultationId={consultation.id}
          cause={phase.cause}
          canRetry={phase.canRetry}
        />
      );
    case 'remote':
      return (
        <StatusCard
          icon="cellphone-arrow-down"
          tone="neutral"
          title={t('consultations.remote.title')}
          message={t('consultations.remote.message')}
        />
      );
    case 'ready':
      return null;
  }
}

interface Props extends PhaseProps {
  patient: Patient;
  onType(): void;
}

/** A recorded consultation that has no transcript yet. */
export function ConsultationProgress({ patient, consultation, phase, onType }: Props) {
  const { t } = useTranslation();
  const mayStayUntranscribed = phase.name === 'failed' || phase.name === 'remote';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('consultations.title')}
          subtitle={useConsultationSubtitle(patient, consultation)}
          actions={<DeleteConsultationButton consultation={consultation} />}
        />
      }
    >
      <ScrollContent>
        {consultation.durationSec === MAXIMUM_DURATION_SECONDS && (
          <Notice tone="info" icon="timer-outline">
            {t('consultations.recorder.limitReached', { minutes: MAXIMUM_DURATION_SECONDS / 60 })}
          </Notice>
        )}
        <PhaseCard consultation={consultation} phase={phase} />
        {mayStayUntranscribed && (
          <RowGroup>
            <SummaryRow
              icon="keyboard-outline"
              title={t(
                consultation.summary
                  ? 'consultations.editor.editNotes'
                  : 'consultations.start.type',
              )}
              summary={consultation.summary}
              onPress={onType}
            />
          </RowGroup>
        )}
        <VisitBrief patient={patient} consultation={consultation} />
      </ScrollContent>
    </Screen>
  );
}
