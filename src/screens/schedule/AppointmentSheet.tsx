import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { useAppointmentTexts } from '../../components/schedule/appointmentAppearance';
import { AppointmentStatusChip } from '../../components/schedule/AppointmentStatusChip';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { getEnd, isBlocking } from '../../domain/appointments';
import { getPaymentStatus, listLinkedPayments } from '../../domain/payments';
import { toWallClock } from '../../helpers/calendar';
import { joinCaption } from '../../helpers/text';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useQueue } from '../../hooks/useQueue';
import { usePatientRecords, useRecord } from '../../hooks/useRecords';
import { hasLostSlot } from '../../sync/appointmentWrites';
import type { Appointment } from '../../types/records';
import { useAppointmentActions } from './useAppointmentActions';

interface Props {
  appointment: Appointment;
  onClose(): void;
}

export function AppointmentSheet({ appointment: opened, onClose }: Props) {
  const { id, patientId } = opened;
  const appointment = useRecord('appointments', id, patientId) ?? opened;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPatientOpen = useRoute().name === 'PatientDetail';
  const { today, timeZone, formatDay, formatMoney } = useFormatter();
  const { formatCaption } = useAppointmentTexts();
  const actions = useAppointmentActions(appointment);
  const [payment] = listLinkedPayments(usePatientRecords('payments', patientId) ?? [], id);
  const needsNewTime = hasLostSlot(useQueue(), id);
  const { status } = appointment;
  const isScheduled = status === 'scheduled';
  const now = useCurrentMinute();
  const hasEnded = Date.parse(getEnd(appointment)) <= now;

  const editAction: MenuAction = {
    label: t(needsNewTime ? 'schedule.chooseAnotherTime' : 'schedule.actions.edit'),
    icon: 'calendar-edit',
    onPress: actions.openForm,
  };
  const allActions: (MenuAction | false)[] = [
    isBlocking(appointment) && {
      label: t('schedule.actions.startConsultation'),
      icon: 'microphone-outline',
      onPress: actions.startConsultation,
    },
    status !== 'attended' && {
      label: t('schedule.actions.markAttended'),
      icon: 'check',
      onPress: () => actions.changeStatus('attended'),
    },
    payment !== undefined && {
      label: t('schedule.actions.openPayment'),
      caption: joinCaption(
        formatMoney(payment.amount),
        t(`finance.status.${getPaymentStatus(payment, today)}`),
      ),
      icon: 'wallet-outline',
      onPress: () => navigation.navigate('PaymentDetail', { patientId, paymentId: payment.id }),
    },
    !isScheduled && {
      label: t('schedule.actions.bookAgain'),
      icon: 'calendar-plus',
      onPress: actions.bookAgain,
    },
    !isScheduled && {
      label: t(`schedule.actions.${status === 'attended' ? 'undoAttended' : 'reinstate'}`),
      icon: 'undo-variant',
      onPress: () => actions.changeStatus('scheduled'),
    },
    !isBlocking(appointment) &&
      !hasEnded && {
        label: t('schedule.actions.bookSameTime'),
        icon: 'account-switch-outline',
        onPress: actions.bookSameTime,
      },
    editAction,
    isScheduled &&
      !hasEnded && {
        label: t('schedule.actions.sendReminder'),
        icon: 'message-text-outline',
        onPress: actions.sendReminder,
      },
    !isPatientOpen && {
      label: t('schedule.actions.openPatient'),
      icon: 'account-outline',
      onPress: actions.openPatient,
    },
    isScheduled && {
      label: t('schedule.actions.markNoShow'),
      icon: 'account-off-outline',
      isDestructive: true,
      onPress: () => actions.changeStatus('noShow'),
    },
    isScheduled && {
      label: t('schedule.actions.cancel'),
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => actions.changeStatus('cancelled'),
    },
  ];

  return (
    <MenuSheet
      title={actions.patientName}
      subtitle={joinCaption(
        formatDay(toWallClock(appointment.start, timeZone).date),
        formatCaption(appointment),
      )}
      actions={needsNewTime ? [editAction] : allActions}
      onClose={onClose}
    >
      {needsNewTime ? (
        <Notice tone="danger" icon="calendar-alert" title={t('schedule.slotTaken')}>
          {t('schedule.lostSlot')}
        </Notice>
      ) : (
        <View style={styles.facts}>
          <AppointmentStatusChip status={status} />
          <Chip tone="neutral" label={formatMoney(appointment.price)} />
          <UnsentMark recordId={id} />
        </View>
      )}
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
