import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import type { AppointmentStatus } from '../../domain/appointments';
import { toWallClock } from '../../helpers/calendar';
import { getFirstName } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import { useMessaging } from '../../hooks/useMessaging';
import { useProfile, useRecord } from '../../hooks/useRecords';
import type { Appointment } from '../../types/records';
import { useAppointmentSaving } from './useAppointmentSaving';

export function useAppointmentActions(appointment: Appointment) {
  const { id: appointmentId, patientId } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { timeZone, formatDate } = useFormatter();
  const { sendMessage } = useMessaging();
  const saveAppointment = useAppointmentSaving();
  const profile = useProfile();
  const patient = useRecord('patients', patientId);
  const { date, time } = toWallClock(appointment.start, timeZone);

  const openForm = () => navigation.navigate('AppointmentForm', { patientId, appointmentId });

  const statusChange = useAction(async (status: AppointmentStatus) => {
    const result = await saveAppointment(appointment, { ...appointment, status });
    if (result === 'slotTaken') {
      const action = { label: t('common.edit'), onPress: openForm };
      showToast(t('schedule.slotTaken'), { tone: 'danger', action });
    } else {
      showToast(t(`schedule.statusChanged.${status}`));
    }
  });

  function sendReminder() {
    const text = t(`schedule.reminder.${appointment.type === 'online' ? 'online' : 'inPerson'}`, {
      patient: getFirstName(patient?.name ?? ''),
      nutritionist: profile.name,
      date: formatDate(date, 'weekday'),
      time,
    });
    void sendMessage(patient?.phone ?? null, text);
  }

  return {
    patientName: patient?.name ?? '',
    changeStatus: statusChange.run,
    sendReminder,
    openForm,
    openPatient: () => navigation.navigate('PatientDetail', { patientId }),
    bookSameTime: () => navigation.navigate('AppointmentForm', { date, time }),
    startConsultation: () => navigation.navigate('Consultation', { patientId, appointmentId }),
  };
}
