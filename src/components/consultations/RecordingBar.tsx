import { useNavigation, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, spacing, tones, TOUCH_TARGET, type ColorName } from '../../constants/theme';
import { ConsultationContext, useRecordingManager } from '../../context/ConsultationContext';
import type { ActiveRecording, Recording } from '../../domain/recording';
import { joinCaption } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  useActiveRecording,
  useElapsedTime,
  useRecordingNotification,
} from '../../hooks/useRecording';
import { useRecord } from '../../hooks/useRecords';
import type { Routes } from '../../types/navigation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

function ElapsedTime({ color }: { color: ColorName }) {
  return (
    <AppText variant="bodyStrong" color={color} style={styles.time}>
      {useElapsedTime()}
    </AppText>
  );
}

function ActiveRecordingBar({ active, onOpen }: { active: ActiveRecording; onOpen(): void }) {
  const { t } = useTranslation();
  const { session } = useRecordingManager();
  const notification = useRecordingNotification();
  const name = useRecord('patients', active.recording.patientId)?.name ?? '';
  const hasLargeText = useHasLargeText();
  const isPaused = active.pauseReason !== null;
  const toggle = useAction(() =>
    isPaused ? session.startRecording(active.recording, notification) : session.pauseRecording(),
  );
  const status = t(isPaused ? 'consultations.recorder.paused' : 'consultations.status.recording');
  const tone = isPaused ? 'warning' : 'danger';
  return (
    <View style={[styles.bar, { backgroundColor: tones[tone].tint }]}>
      <Touchable
        accessibilityHint={t('consultations.bar.open')}
        onPress={() => onOpen()}
        style={styles.link}
      >
        <View style={[styles.indicator, { backgroundColor: colors[tone] }]}>
          <Icon
            name={isPaused ? 'microphone-off' : 'microphone'}
            size={16}
            color={colors.onPrimary}
          />
        </View>
        <AppText variant="label" color={tone} numberOfLines={1} style={styles.text}>
          {joinCaption(status, !hasLargeText && name)}
        </AppText>
        <ElapsedTime color={tone} />
      </Touchable>
      <IconButton
        isPlain
        icon={isPaused ? 'play' : 'pause'}
        color={colors[tone]}
        label={t(isPaused ? 'consultations.bar.resume' : 'consultations.bar.pause')}
        onPress={toggle.run}
      />
    </View>
  );
}

function PracticeRecordingBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const active = useActiveRecording();
  const firstOpenRecording = useStore(useRecordingManager().recordings.state, ({ recordings }) =>
    recordings?.find(({ stage }) => stage === 'open'),
  );
  const recording: Recording | undefined = active?.recording ?? firstOpenRecording;
  const shownConsultationId =
    route.name === 'Consultation' && (route.params as Routes['Consultation']).consultationId;
  if (!recording || recording.consultationId === shownConsultationId) {
    return null;
  }

  const { patientId, consultationId } = recording;
  const openConsultation = () =>
    navigation.navigate('Consultation', { patientId, consultationId }, { pop: true });
  return active ? (
    <ActiveRecordingBar active={active} onOpen={openConsultation} />
  ) : (
    <Notice
      tone="warning"
      icon="microphone-off"
      title={t('consultations.bar.recovered')}
      onPress={openConsultation}
    >
      {t('consultations.bar.recoveredAction')}
    </Notice>
  );
}

/** Leads back to the active recording, or to one that was recovered after a crash. */
export function RecordingBar() {
  return use(ConsultationContext) && <PracticeRecordingBar />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
  },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  indicator: { padding: 5, borderRadius: radii.pill },
  text: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
