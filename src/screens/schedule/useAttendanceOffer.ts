import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { buildAutomaticPayment } from '../../domain/payments';
import { usePatientRecords, useRecord } from '../../hooks/useRecords';
import { useStatusChange } from './useStatusChange';

/** Returns a function that offers to mark the appointment attended, if it is still scheduled. */
export function useAttendanceOffer(patientId: string, appointmentId: string | undefined) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { today, timeZone, formatMoney } = useFormatter();
  const changeStatus = useStatusChange();
  const appointment = useRecord('appointments', appointmentId, patientId);
  const payments = usePatientRecords('payments', patientId) ?? [];

  return async () => {
    if (appointment?.status !== 'scheduled') {
      return;
    }
    const payment = buildAutomaticPayment(appointment, payments, { today, timeZone });
    const isConfirmed = await askConfirmation({
      title: t('schedule.attendanceOffer.title'),
      message: payment
        ? t('schedule.attendanceOffer.payment', { amount: formatMoney(payment.amount) })
        : undefined,
      confirmLabel: t('schedule.actions.markAttended'),
      cancelLabel: t('schedule.attendanceOffer.decline'),
    });
    if (isConfirmed) {
      await changeStatus(appointment, 'attended');
    }
  };
}
