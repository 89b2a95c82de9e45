import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { PaymentRow } from '../../components/finance/PaymentRow';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import {
  calculatePaymentTotals,
  filterMonthPayments,
  listEarlierArrears,
  listMonthPayments,
  sumAmounts,
  type PaymentFilter,
} from '../../domain/payments';
import { getMonth, type Month } from '../../domain/periods';
import { useCollection, useIsDownloading } from '../../hooks/useRecords';
import { PAYMENTS_BY_MONTH, UNPAID_KEY } from '../../sync/collections';
import { MonthSummary } from './MonthSummary';
import { useMonthExport } from './useMonthExport';

const FILTERS = ['all', 'pending', 'paid', 'overdue'] as const;

export function FinanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatMoney } = useFormatter();
  const exportMonth = useMonthExport();
  const [filter, setFilter] = useState<PaymentFilter>('all');
  /** Null follows the current month, also when it changes while the app is open. */
  const [chosenMonth, setChosenMonth] = useState<Month | null>(null);
  const month = chosenMonth ?? getMonth(today);
  const loadedPayments = useCollection(PAYMENTS_BY_MONTH, [month, UNPAID_KEY]);
  const isLoading = useIsDownloading() || !loadedPayments;
  const payments = isLoading ? [] : loadedPayments;
  const monthPayments = listMonthPayments(payments, month);
  const arrears = listEarlierArrears(payments, month, today);

  const openNewPayment = () => navigation.navigate('PaymentForm', {});

  const actions = (
    <>
      {monthPayments.length > 0 && (
        <IconButton
          icon="export-variant"
          label={t('finance.exportMonth')}
          onPress={() => exportMonth(month, monthPayments)}
        />
      )}
      <IconButton icon="plus" label={t('finance.form.newTitle')} onPress={openNewPayment} />
    </>
  );
  const header = (
    <>
      <MonthSummary
        month={month}
        totals={isLoading ? undefined : calculatePaymentTotals(monthPayments)}
        onChangeMonth={newMonth => setChosenMonth(newMonth === getMonth(today) ? null : newMonth)}
      />
      {arrears.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={formatMoney(sumAmounts(arrears))}
          onPress={filter === 'overdue' ? undefined : () => setFilter('overdue')}
        >
          {t('finance.earlierArrears')}
        </Notice>
      )}
      <SegmentedControl
        options={FILTERS.map(value => ({ value, label: t(`finance.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      title={t(`finance.empty.${filter}`)}
      message={filter === 'all' ? t('finance.empty.message') : undefined}
      action={
        filter === 'all'
          ? { label: t('finance.addPayment'), icon: 'plus', onPress: openNewPayment }
          : { label: t('finance.showAll'), variant: 'outline', onPress: () => setFilter('all') }
      }
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.finance')} actions={actions} />}>
      <CardList
        header={header}
        items={filterMonthPayments(payments, month, filter, today)}
        getKey={payment => payment.id}
        renderRow={payment => <PaymentRow payment={payment} />}
        emptyState={isLoading ? <Skeleton /> : emptyState}
      />
    </Screen>
  );
}
