import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { getPaymentStatus } from '../../domain/payments';
import type { Payment } from '../../types/records';
import { Chip } from '../Chip';

const STATUS_TONES = { pending: 'warning', paid: 'success', overdue: 'danger' } as const;

export function PaymentStatusChip({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const status = getPaymentStatus(payment, useFormatter().today);
  return <Chip label={t(`finance.status.${status}`)} tone={STATUS_TONES[status]} />;
}
