import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { PaymentMethod } from '../../domain/payments';
import { joinCaption } from '../../helpers/text';
import { useRecord } from '../../hooks/useRecords';
import type { Payment } from '../../types/records';
import { AppText } from '../AppText';
import { Avatar, IconDisc } from '../Disc';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { UnsentMark } from '../sync/UnsentMark';
import { PaymentStatusChip } from './PaymentStatusChip';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  pix: 'qrcode',
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
};

/** `Due 14 Jan`, or `Pix · 4 Jan` once paid. */
export function usePaymentCaption({ dueDate, paidDate, method }: Payment): string {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();
  if (!paidDate) {
    return dueDate === today
      ? t('finance.dueToday')
      : t('finance.dueOn', { date: formatDate(dueDate) });
  }
  return method
    ? joinCaption(t(`finance.method.${method}`), formatDate(paidDate))
    : t('finance.paidOn', { date: formatDate(paidDate) });
}

function usePaymentOpening({ id, patientId }: Payment) {
  const navigation = useNavigation();
  return () => navigation.navigate('PaymentDetail', { patientId, paymentId: id });
}

export function PaymentRow({ payment }: { payment: Payment }) {
  const { formatMoney } = useFormatter();
  const name = useRecord('patients', payment.patientId)?.name ?? '';
  return (
    <ListRow
      title={name}
      caption={usePaymentCaption(payment)}
      leading={<Avatar name={name} />}
      trailing={
        <>
          <AppText variant="bodyStrong">{formatMoney(payment.amount)}</AppText>
          <PaymentStatusChip payment={payment} />
        </>
      }
      onPress={usePaymentOpening(payment)}
    >
      <UnsentMark recordId={payment.id} />
    </ListRow>
  );
}

/** For a list of one patient's payments, where the amount leads instead of the name. */
export function PatientPaymentRow({ payment }: { payment: Payment }) {
  const { formatMoney } = useFormatter();
  const { paidDate, method } = payment;
  return (
    <ListRow
      title={formatMoney(payment.amount)}
      caption={usePaymentCaption(payment)}
      leading={
        paidDate ? (
          <IconDisc icon={method ? METHOD_ICONS[method] : 'check'} />
        ) : (
          <IconDisc icon="clock-outline" tone="warning" />
        )
      }
      trailing={<PaymentStatusChip payment={payment} />}
      onPress={usePaymentOpening(payment)}
    >
      <UnsentMark recordId={payment.id} />
    </ListRow>
  );
}
