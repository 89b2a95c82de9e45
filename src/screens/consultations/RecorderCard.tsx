import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { LevelMeter } from '../../components/consultations/LevelMeter';
import { RoundControl } from '../../components/consultations/RoundControl';
import { SummaryCard } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useRecordingManager } from '../../context/ConsultationContext';
import {
  formatElapsedTime,
  MAXIMUM_DURATION_SECONDS,
  type ActiveRecording,
} from '../../domain/recording';
import { useAction } from '../../hooks/useAction';
import { useElapsedTime, useRecordingNotification } from '../../hooks/useRecording';

function ElapsedTime() {
  return (
    <AppText variant="display" color="summaryText" role="timer" style={styles.time}>
      {useElapsedTime()}
    </AppText>
  );
}

export function RecorderCard({ active: { recording, pauseReason } }: { active: ActiveRecording }) {
  const { t } = useTranslation();
  const { session } = useRecordingManager();
  const notification = useRecordingNotification();
  const isPaused = pauseReason !== null;
  const toggle = useAction(() =>
    isPaused ? session.startRecording(recording, notification) : session.pauseRecording(),
  );
  const stop = useAction(() => session.stopRecording());

  return (
    <SummaryCard style={styles.card}>
      <View style={styles.readout}>
        {isPaused ? (
          <Chip tone="warning" icon="pause" label={t('consultations.recorder.paused')} />
        ) : (
          <Chip tone="danger" icon="record" label={t('consultations.status.recording')} />
        )}
        <ElapsedTime />
        <AppText
          variant="caption"
          color={isPaused && pauseReason !== 'user' ? 'figure' : 'summarySecondaryText'}
          align="center"
          aria-live="polite"
        >
          {isPaused
            ? t(`consultations.recorder.pauseReason.${pauseReason}`)
            : t('consultations.recorder.limit', {
                time: formatElapsedTime(MAXIMUM_DURATION_SECONDS),
              })}
        </AppText>
      </View>
      <LevelMeter isPaused={isPaused} />
      <View style={styles.controls}>
        <RoundControl
          icon={isPaused ? 'play' : 'pause'}
          background={isPaused ? 'primary' : 'summaryTile'}
          label={t(isPaused ? 'consultations.recorder.resume' : 'consultations.recorder.pause')}
          onPress={toggle.run}
        />
        <RoundControl
          icon="stop"
          background="danger"
          label={t('consultations.recorder.stop')}
          onPress={stop.run}
        />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg, alignItems: 'center', gap: 20 },
  readout: { alignItems: 'center', gap: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', gap: spacing.lg },
});
