import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { PaymentRow } from '../../components/finance/PaymentRow';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../context/FormatterContext';
import { getPaymentStatus, listDuePayments, sumAmounts } from '../../domain/payments';
import { useCollection } from '../../hooks/useRecords';
import { PAYMENTS_BY_MONTH, UNPAID_KEY } from '../../sync/collections';

/** Each status has its own limit, so that old arrears cannot hide what is due this week. */
const ROW_LIMITS = { overdue: 3, pending: 5 };

/** Overdue payments and those due within 7 days. Renders nothing when there is none. */
export function PaymentsDueSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatMoney } = useFormatter();
  const unpaid = useCollection(PAYMENTS_BY_MONTH, [UNPAID_KEY]);
  const payments = useMemo(() => listDuePayments(unpaid ?? [], today), [unpaid, today]);
  if (payments.length === 0) {
    return null;
  }
  const listed = (['overdue', 'pending'] as const).flatMap(status =>
    payments
      .filter(payment => getPaymentStatus(payment, today) === status)
      .slice(0, ROW_LIMITS[status]),
  );
  const remaining = payments.filter(payment => !listed.includes(payment));
  const openFinance = () => navigation.navigate('PracticeTabs', { screen: 'Finance' });
  return (
    <>
      <SectionTitle
        title={t('finance.paymentsDue')}
        detail={t('tabs.finance')}
        onPressDetail={openFinance}
      />
      <RowGroup>
        {listed.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {remaining.length > 0 && (
          <ListRow
            title={t('finance.morePayments', { count: remaining.length })}
            titleColor="primary"
            caption={formatMoney(sumAmounts(remaining))}
            leading={<IconDisc icon="dots-horizontal" />}
            hasChevron
            onPress={openFinance}
          />
        )}
      </RowGroup>
    </>
  );
}
