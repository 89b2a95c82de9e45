import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { listLinkedPayments } from '../../domain/payments';
import {
  saveAppointment,
  type AppointmentFields,
  type SaveResult,
} from '../../sync/appointmentWrites';
import { getPrimaryCollection } from '../../sync/collections';
import type { Appointment } from '../../types/records';

/** Saves an appointment and, when that undoes its attendance, offers to delete its payment. */
export function useAppointmentSaving() {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { today, timeZone, formatMoney } = useFormatter();
  const sync = useSyncClient();

  async function offerPaymentDeletion({ id, patientId }: Appointment): Promise<void> {
    const payments = await sync.state.loadEntries(getPrimaryCollection('payments'), [patientId]);
    const [payment, ...instalments] = listLinkedPayments(payments, id);
    if (!payment || payment.paidDate || instalments.length > 0) {
      return;
    }
    const isConfirmed = await askConfirmation({
      title: t('schedule.unpaidPayment.title'),
      message: t('schedule.unpaidPayment.message', { amount: formatMoney(payment.amount) }),
      confirmLabel: t('finance.delete.action'),
      cancelLabel: t('schedule.unpaidPayment.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.deleteRecord('payments', payment);
    }
  }

  return async (original: Appointment | null, fields: AppointmentFields): Promise<SaveResult> => {
    const result = await saveAppointment(sync, original, fields, { today, timeZone });
    if (result === 'saved' && original?.status === 'attended' && fields.status !== 'attended') {
      await offerPaymentDeletion(original);
    }
    return result;
  };
}
