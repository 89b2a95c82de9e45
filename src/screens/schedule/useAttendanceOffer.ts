import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { buildAutomaticPayment } from '../../domain/payments';
import { useAction } from '../../hooks/useAction';
import { usePatientRecords, useRecord } from '../../hooks/useRecords';
import { useAppointmentSaving } from './useAppointmentSaving';

/** Returns an action that offers to mark the appointment attended, if it is still scheduled. */
export function useAttendanceOffer(patientId: string, appointmentId: string | undefined) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { today, timeZone, formatMoney } = useFormatter();
  const saveAppointment = useAppointmentSaving();
  const appointment = useRecord('appointments', appointmentId, patientId);
  const payments = usePatientRecords('payments', patientId) ?? [];

  return useAction(async () => {
    if (appointment?.status !== 'scheduled') {
      return;
    }
    const attended = { ...appointment, status: 'attended' } as const;
    const payment = buildAutomaticPayment(attended, payments, { today, timeZone });
    const isConfirmed = await askConfirmation({
      title: t('schedule.attendanceOffer.title'),
      message: payment
        ? t('schedule.attendanceOffer.payment', { amount: formatMoney(payment.amount) })
        : undefined,
      confirmLabel: t('schedule.actions.markAttended'),
      cancelLabel: t('schedule.attendanceOffer.decline'),
    });
    if (!isConfirmed) {
      return;
    }
    if ((await saveAppointment(appointment, attended)) === 'slotTaken') {
      showToast(t('schedule.slotTaken'), { tone: 'danger' });
    } else {
      showToast(t('schedule.statusChanged.attended'));
    }
  }).run;
}
