import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import type { RecordingManager } from '../sync/recordingManager';
import type { Routes } from '../types/navigation';

/** Announces a transcription that ends while the user is on another screen. */
export function useTranscriptionToasts({ outcomes }: RecordingManager): void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const navigation = use(NavigationContainerRefContext);

  useEffect(
    () =>
      outcomes.subscribe(({ latest }) => {
        const params = navigation?.getCurrentRoute()?.params as Routes['Consultation'] | undefined;
        if (!latest || latest.recording.consultationId === params?.consultationId) {
          return;
        }
        const { patientId, consultationId } = latest.recording;
        showToast(t(`consultations.outcome.${latest.result}`), {
          tone: latest.result === 'ready' ? 'success' : 'danger',
          action: {
            label: t('consultations.outcome.open'),
            onPress: () => navigation?.navigate('Consultation', { patientId, consultationId }),
          },
        });
      }),
    [outcomes, navigation, showToast, t],
  );
}
