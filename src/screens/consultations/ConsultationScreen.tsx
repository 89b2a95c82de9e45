import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { findScheduledAppointment } from '../../domain/appointments';
import { useActiveRecording, useConsultationPhase } from '../../hooks/useRecording';
import { usePatientRecords, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Consultation, Patient } from '../../types/records';
import { ConsultationEditor } from './ConsultationEditor';
import { ConsultationProgress } from './ConsultationProgress';
import { ConsultationStart } from './ConsultationStart';

/** Without `appointmentId`, it is linked to the patient's scheduled appointment of today, if any. */
function NewConsultation({ patient, appointmentId }: { patient: Patient; appointmentId?: string }) {
  const [isTyping, setIsTyping] = useState(false);
  const { today, timeZone } = useFormatter();
  const appointments = usePatientRecords('appointments', patient.id) ?? [];
  const props = {
    patient,
    appointmentId: appointmentId ?? findScheduledAppointment(appointments, today, timeZone)?.id,
  };
  return isTyping ? (
    <ConsultationEditor {...props} />
  ) : (
    <ConsultationStart {...props} onType={() => setIsTyping(true)} />
  );
}

function ExistingConsultation(props: { patient: Patient; consultation: Consultation }) {
  const { t } = useTranslation();
  const phase = useConsultationPhase(props.consultation);
  const [isTyping, setIsTyping] = useState(false);
  if (!phase) {
    return <PlaceholderScreen title={t('consultations.title')} isLoading />;
  }
  const isReady = phase.name === 'ready';
  if (isReady || isTyping) {
    // The editor reads its texts once, so it starts again, from its draft, when a transcript arrives.
    return <ConsultationEditor key={String(isReady)} {...props} />;
  }
  return <ConsultationProgress {...props} phase={phase} onType={() => setIsTyping(true)} />;
}

export function ConsultationScreen({ route, navigation }: ScreenProps<'Consultation'>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { patientId, consultationId, appointmentId } = route.params;
  const patient = useRecord('patients', patientId);
  const consultation = useRecord('consultations', consultationId, patientId);
  const isFocused = useIsFocused();
  const activeRecording = useActiveRecording()?.recording;

  // There is one microphone: a new consultation leads to the active one, including one just started.
  const redirectTarget = isFocused && !consultationId ? activeRecording : undefined;
  useEffect(() => {
    if (!redirectTarget) {
      return;
    }
    if (redirectTarget.patientId !== patientId) {
      showToast(t('consultations.start.otherRunning'), { tone: 'info' });
    }
    navigation.setParams({
      patientId: redirectTarget.patientId,
      consultationId: redirectTarget.consultationId,
    });
  }, [redirectTarget, patientId, navigation, showToast, t]);

  if (!patient || (consultationId && !consultation)) {
    const isLoading = patient === undefined || consultation === undefined;
    return <PlaceholderScreen title={t('consultations.title')} isLoading={isLoading} />;
  }
  return consultation ? (
    <ExistingConsultation key={consultation.id} patient={patient} consultation={consultation} />
  ) : (
    <NewConsultation key={patientId} patient={patient} appointmentId={appointmentId} />
  );
}
