import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import type { AppointmentStatus } from '../../domain/appointments';
import { listLinkedPayments } from '../../domain/payments';
import { useAction } from '../../hooks/useAction';
import { getPrimaryCollection } from '../../sync/collections';
import type { Appointment } from '../../types/records';
import { useAppointmentSaving } from './useAppointmentSaving';

/** Returns an action that saves a status and reports it in a toast, with its payment or Undo. */
export function useStatusChange() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const sync = useSyncClient();
  const saveAppointment = useAppointmentSaving();

  async function loadPaymentAction({ id, patientId }: Appointment) {
    const payments = await sync.state.loadEntries(getPrimaryCollection('payments'), [patientId]);
    const unpaid = listLinkedPayments(payments, id).find(payment => !payment.paidDate);
    return (
      unpaid && {
        label: t('schedule.actions.openPayment'),
        onPress: () => navigation.navigate('PaymentDetail', { patientId, paymentId: unpaid.id }),
      }
    );
  }

  async function loadNextAction(original: Appointment, status: AppointmentStatus) {
    if (status === 'attended') {
      return loadPaymentAction(original);
    }
    if (status !== 'scheduled') {
      const onPress = () => changeStatus({ ...original, status }, original.status);
      return { label: t('common.undo'), onPress };
    }
  }

  const { run: changeStatus } = useAction(
    async (appointment: Appointment, status: AppointmentStatus): Promise<void> => {
      if ((await saveAppointment(appointment, { ...appointment, status })) === 'slotTaken') {
        const params = { patientId: appointment.patientId, appointmentId: appointment.id };
        const action = {
          label: t('common.edit'),
          onPress: () => navigation.navigate('AppointmentForm', params),
        };
        showToast(t('schedule.slotTaken'), { tone: 'danger', action });
        return;
      }
      const action = await loadNextAction(appointment, status);
      showToast(t(`schedule.statusChanged.${status}`), { action });
    },
  );

  return changeStatus;
}
