import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { AppointmentStatus } from '../../domain/appointments';
import { toWallClock } from '../../helpers/calendar';
import { getFirstName } from '../../helpers/text';
import { useMessaging } from '../../hooks/useMessaging';
import { useProfile, useRecord } from '../../hooks/useRecords';
import type { Appointment } from '../../types/records';
import { useStatusChange } from './useStatusChange';

export function useAppointmentActions(appointment: Appointment) {
  const { id: appointmentId, patientId } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatDate } = useFormatter();
  const { sendMessage } = useMessaging();
  const changeStatus = useStatusChange();
  const profile = useProfile();
  const patient = useRecord('patients', patientId);
  const { date, time } = toWallClock(appointment.start, timeZone);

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
    changeStatus: (status: AppointmentStatus) => changeStatus(appointment, status),
    sendReminder,
    openForm: () => navigation.navigate('AppointmentForm', { patientId, appointmentId }),
    openPatient: () => navigation.navigate('PatientDetail', { patientId }),
    bookAgain: () => navigation.navigate('AppointmentForm', { patientId }),
    bookSameTime: () => navigation.navigate('AppointmentForm', { date, time }),
    startConsultation: () => navigation.navigate('Consultation', { patientId, appointmentId }),
  };
}
