import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Avatar, IconDisc } from '../../components/Disc';
import { usePaymentCaption } from '../../components/finance/PaymentRow';
import { PaymentStatusChip } from '../../components/finance/PaymentStatusChip';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryCard } from '../../components/SummaryCard';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { joinCaption } from '../../helpers/text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Payment } from '../../types/records';
import { MarkPaidCard } from './MarkPaidCard';
import { PixCard } from './PixCard';
import { usePaymentActions, type PaymentRecords } from './usePaymentActions';

function AmountCard({ payment }: { payment: Payment }) {
  const { formatMoney } = useFormatter();
  const caption = usePaymentCaption(payment);
  const hasLargeText = useHasLargeText();
  return (
    <SummaryCard style={styles.amountCard}>
      <View style={styles.amount}>
        <AppText variant="caption" color="summarySecondaryText">
          {caption}
        </AppText>
        <AppText variant={hasLargeText ? 'title' : 'figure'} color="figure">
          {formatMoney(payment.amount)}
        </AppText>
      </View>
      <PaymentStatusChip payment={payment} />
    </SummaryCard>
  );
}

function PaymentDetail(records: PaymentRecords) {
  const { payment, patient, appointment } = records;
  const { id: paymentId, patientId, paidDate } = payment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const actions = usePaymentActions(records);
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('finance.form.editTitle')}
      onPress={() => navigation.navigate('PaymentForm', { patientId, paymentId })}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('finance.payment')} subtitle={patient.name} actions={editButton} />
      }
    >
      <ScrollContent>
        <AmountCard payment={payment} />
        <UnsentMark recordId={paymentId} />
        {!paidDate && <MarkPaidCard payment={payment} />}
        {!paidDate && actions.acceptsPix && <PixCard code={actions.pixCode} />}
        <RowGroup>
          <ListRow
            title={patient.name}
            caption={t('schedule.actions.openPatient')}
            leading={<Avatar name={patient.name} />}
            hasChevron
            onPress={() => navigation.navigate('PatientDetail', { patientId })}
          />
          {appointment && (
            <ListRow
              title={formatDayAndTime(appointment.start)}
              caption={joinCaption(
                t('finance.fields.appointmentId'),
                t(`schedule.type.${appointment.type}`),
              )}
              leading={<IconDisc icon="calendar-clock-outline" />}
              hasChevron
              onPress={() =>
                navigation.navigate('AppointmentForm', { patientId, appointmentId: appointment.id })
              }
            />
          )}
          <ListRow
            title={t('finance.delete.action')}
            titleColor="danger"
            leading={<IconDisc icon="trash-can-outline" tone="danger" />}
            onPress={actions.deletePayment}
          />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        {paidDate ? (
          <Button
            icon="file-document-outline"
            label={t('finance.receipt.share')}
            isBusy={actions.receiptSharing.isRunning}
            onPress={() => actions.receiptSharing.run(paidDate)}
          />
        ) : (
          <Button
            icon="message-text-outline"
            label={t('finance.reminder.send')}
            onPress={actions.sendReminder}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>) {
  const { t } = useTranslation();
  const { patientId, paymentId } = route.params;
  const payment = useRecord('payments', paymentId, patientId);
  const patient = useRecord('patients', patientId);
  const appointment = useRecord('appointments', payment?.appointmentId ?? undefined, patientId);
  if (!payment || !patient) {
    const isLoading = payment === undefined || patient === undefined;
    return <PlaceholderScreen title={t('finance.payment')} isLoading={isLoading} />;
  }
  return <PaymentDetail payment={payment} patient={patient} appointment={appointment ?? null} />;
}

const styles = StyleSheet.create({
  amountCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  amount: { flexShrink: 1 },
});
