import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { getPaymentStatus } from '../../domain/payments';
import { createPixCode, PIX_CURRENCY } from '../../domain/pix';
import { createFileStem } from '../../helpers/fileName';
import { getFirstName } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import { useMessaging } from '../../hooks/useMessaging';
import { useProfile } from '../../hooks/useRecords';
import type { Appointment, CalendarDate, Patient, Payment } from '../../types/records';
import { renderReceipt } from './receiptDocument';

export interface PaymentRecords {
  payment: Payment;
  patient: Patient;
  appointment: Appointment | null;
}

export function usePaymentActions({ payment, patient, appointment }: PaymentRecords) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { sharing } = useAdapters();
  const { askConfirmation, showToast } = useFeedback();
  const { sendMessage } = useMessaging();
  const sync = useSyncClient();
  const profile = useProfile();
  const amount = formatter.formatMoney(payment.amount);

  const acceptsPix = formatter.currency === PIX_CURRENCY;
  const { pixKey: key, pixCity: city, name } = profile;
  const pixCode = acceptsPix ? createPixCode({ key, name, city, amount: payment.amount }) : null;

  function sendReminder() {
    const isOverdue = getPaymentStatus(payment, formatter.today) === 'overdue';
    const reminder = t(`finance.reminder.${isOverdue ? 'overdue' : 'pending'}`, {
      patient: getFirstName(patient.name),
      nutritionist: name,
      date: formatter.formatDate(payment.dueDate, 'long'),
      amount,
    });
    const pixText = pixCode ? `\n\n${t('finance.reminder.pix')}\n${pixCode}` : '';
    void sendMessage(patient.phone ?? null, reminder + pixText);
  }

  const receiptSharing = useAction((paidDate: CalendarDate) => {
    const receipt = { payment: { ...payment, paidDate }, patient, appointment, profile };
    return sharing.sharePdf(
      createFileStem(t('finance.receipt.title'), paidDate, patient.name),
      renderReceipt(receipt, t, formatter),
    );
  });

  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('finance.delete.title'),
      message: t('finance.delete.message', { amount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.deleteRecord('payments', payment);
      showToast(t('finance.delete.done'));
      navigation.goBack();
    }
  });

  return { acceptsPix, pixCode, sendReminder, receiptSharing, deletePayment: deletion.run };
}
