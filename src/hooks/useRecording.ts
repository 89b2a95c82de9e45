import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RecordingNotification } from '../adapters/recorder';
import { useRecordingManager } from '../context/ConsultationContext';
import { getConsultationPhase, type ConsultationPhase } from '../domain/consultationPhase';
import { formatElapsedTime, type ActiveRecording, type Recording } from '../domain/recording';
import type { Consultation } from '../types/records';
import { useIsOnline } from './useIsOnline';

export function useActiveRecording(): ActiveRecording | null {
  return useStore(useRecordingManager().session.state, state => state.active);
}

/** Null when this phone has no audio for `consultationId`; undefined while loading. */
export function useRecording(consultationId: string): Recording | null | undefined {
  return useStore(
    useRecordingManager().recordings.state,
    ({ recordings }) =>
      recordings &&
      (recordings.find(recording => recording.consultationId === consultationId) ?? null),
  );
}

/** Undefined while loading. */
export function useConsultationPhase(consultation: Consultation): ConsultationPhase | undefined {
  const recording = useRecording(consultation.id);
  const isActive = useActiveRecording()?.recording.consultationId === consultation.id;
  const isOnline = useIsOnline();
  if (recording === undefined && consultation.status !== 'ready') {
    return undefined;
  }
  return getConsultationPhase(consultation, { recording: recording ?? null, isActive, isOnline });
}

/** The active recording's `mm:ss`. The caller renders once a second, so keep it a small component. */
export function useElapsedTime(): string {
  return useStore(useRecordingManager().session.meter, meter =>
    formatElapsedTime(meter.elapsedMilliseconds / 1000),
  );
}

/** It shows on the lock screen, so it names no patient. */
export function useRecordingNotification(): RecordingNotification {
  const { t } = useTranslation();
  return {
    title: t('consultations.notification.title'),
    body: t('consultations.notification.body'),
  };
}
