import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { PaymentRow } from '../../components/finance/PaymentRow';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../context/FormatterContext';
import { summarizeDuePayments } from '../../domain/payments';
import { useCollection } from '../../hooks/useRecords';
import { PAYMENTS_BY_MONTH, UNPAID_KEY } from '../../sync/collections';

/** Overdue payments and those due within 7 days. Renders nothing when there is none. */
export function PaymentsDueSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatMoney } = useFormatter();
  const unpaid = useCollection(PAYMENTS_BY_MONTH, [UNPAID_KEY]);
  const { listed, remainingCount, remainingAmount } = useMemo(
    () => summarizeDuePayments(unpaid ?? [], today),
    [unpaid, today],
  );
  if (listed.length === 0) {
    return null;
  }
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
        {remainingCount > 0 && (
          <ListRow
            title={t('finance.morePayments', { count: remainingCount })}
            titleColor="primary"
            caption={formatMoney(remainingAmount)}
            leading={<IconDisc icon="dots-horizontal" />}
            hasChevron
            onPress={openFinance}
          />
        )}
      </RowGroup>
    </>
  );
}
