import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { PatientPaymentRow } from '../../components/finance/PaymentRow';
import { TotalsSummary } from '../../components/finance/TotalsSummary';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormatter } from '../../context/FormatterContext';
import { calculatePaymentTotals, sortPayments } from '../../domain/payments';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Patient } from '../../types/records';

export function PatientPaymentsTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useFormatter();
  const loadedPayments = usePatientRecords('payments', patient.id);
  const payments = sortPayments(loadedPayments ?? [], today);
  const openNewPayment = () => navigation.navigate('PaymentForm', { patientId: patient.id });

  const header = payments.length > 0 && (
    <>
      <SummaryCard>
        <TotalsSummary totals={calculatePaymentTotals(payments)} />
      </SummaryCard>
      <SectionTitle
        title={t('finance.paymentCount', { count: payments.length })}
        detail={t('finance.addPayment')}
        onPressDetail={openNewPayment}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      title={t('finance.empty.patient')}
      message={t('finance.empty.message')}
      action={{ label: t('finance.addPayment'), icon: 'plus', onPress: openNewPayment }}
    />
  );
  return (
    <CardList
      header={header}
      items={payments}
      getKey={payment => payment.id}
      renderRow={payment => <PatientPaymentRow payment={payment} />}
      emptyState={loadedPayments ? emptyState : <Skeleton />}
    />
  );
}
