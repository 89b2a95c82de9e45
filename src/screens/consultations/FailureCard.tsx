import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatusCard } from '../../components/consultations/StatusCard';
import { useRecordingManager } from '../../context/ConsultationContext';
import type { FailureCause } from '../../domain/consultationPhase';
import { useAction } from '../../hooks/useAction';

interface Props {
  consultationId: string;
  cause: FailureCause;
  canRetry: boolean;
}

export function FailureCard({ consultationId, cause, canRetry }: Props) {
  const { t } = useTranslation();
  const manager = useRecordingManager();
  const retry = useAction(() => manager.retryUpload(consultationId));
  const sentences: string[] = [t(`consultations.failed.causes.${cause}`)];
  if (cause !== 'missing_audio') {
    sentences.push(t(`consultations.failed.${canRetry ? 'audioKept' : 'retryElsewhere'}`));
  }
  return (
    <StatusCard
      icon="alert-circle-outline"
      tone="danger"
      title={t('consultations.failed.title')}
      message={sentences.join(' ')}
    >
      {canRetry && (
        <Button variant="bright" icon="refresh" label={t('common.retry')} onPress={retry.run} />
      )}
    </StatusCard>
  );
}
