import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MicrophoneDeniedCard } from '../../components/consultations/MicrophoneDeniedCard';
import { StatusCard } from '../../components/consultations/StatusCard';
import { Skeleton } from '../../components/Skeleton';
import { useRecordingManager } from '../../context/ConsultationContext';
import { formatElapsedTime, toDurationSeconds, type Recording } from '../../domain/recording';
import { useAction } from '../../hooks/useAction';
import { useMicrophonePermission } from '../../hooks/useMicrophonePermission';
import { useActiveRecording, useRecordingNotification } from '../../hooks/useRecording';

/** Undefined while the segments are read. */
function useRecoveredMilliseconds(recording: Recording): number | undefined {
  const { segmentFiles } = useRecordingManager();
  const [milliseconds, setMilliseconds] = useState<number>();
  const [loadError, setLoadError] = useState<unknown>();
  useEffect(() => {
    segmentFiles.recoverSegments(recording).then(setMilliseconds, setLoadError);
  }, [segmentFiles, recording]);
  if (loadError) {
    // The error boundary shows it with a Retry button.
    throw loadError;
  }
  return milliseconds;
}

/** A recording that a crash or a forced sign-out left open. */
export function RecoveredCard({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const manager = useRecordingManager();
  const permission = useMicrophonePermission();
  const notification = useRecordingNotification();
  const isMicrophoneFree = useActiveRecording() === null;
  const milliseconds = useRecoveredMilliseconds(recording);
  const transcribe = useAction(() => manager.queueRecording(recording));
  const resume = useAction(async () => {
    if (await permission.requestPermission()) {
      await manager.session.startRecording(recording, notification);
    }
  });

  if (milliseconds === undefined) {
    return <Skeleton rowCount={2} />;
  }
  const hasAudio = milliseconds > 0;
  const time = formatElapsedTime(toDurationSeconds(milliseconds));
  const transcribeButton = hasAudio && (
    <Button
      variant={permission.isDenied ? 'primary' : 'bright'}
      icon="text-box-outline"
      label={t('consultations.recovered.transcribe')}
      isBusy={transcribe.isRunning}
      onPress={transcribe.run}
    />
  );
  if (permission.isDenied) {
    return (
      <>
        <MicrophoneDeniedCard />
        {transcribeButton}
      </>
    );
  }
  return (
    <StatusCard
      icon="backup-restore"
      tone="warning"
      title={t('consultations.recovered.title')}
      message={
        hasAudio
          ? t('consultations.recovered.message', { time })
          : t('consultations.recovered.nothingSaved')
      }
    >
      {transcribeButton}
      {isMicrophoneFree && (
        <Button
          variant="outline"
          icon="microphone"
          label={t('consultations.recovered.continue')}
          isBusy={resume.isRunning}
          onPress={resume.run}
        />
      )}
    </StatusCard>
  );
}
