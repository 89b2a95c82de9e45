import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { Columns } from '../../components/Columns';
import { METHOD_ICONS } from '../../components/finance/PaymentRow';
import { FormSection } from '../../components/form/FormSection';
import { spacing } from '../../constants/theme';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/payments';
import { useAction } from '../../hooks/useAction';
import type { Payment } from '../../types/records';

/** One tap on a method marks `payment` as paid today. */
export function MarkPaidCard({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { showToast } = useFeedback();
  const sync = useSyncClient();

  const undo = useAction((paidPayment: Payment) =>
    sync.updateRecord('payments', paidPayment, { paidDate: null, method: payment.method }),
  );
  const markPaid = useAction(async (method: PaymentMethod) => {
    const changes = { paidDate: today, method };
    await sync.updateRecord('payments', payment, changes);
    showToast(t('finance.markPaid.done'), {
      action: { label: t('common.undo'), onPress: () => undo.run({ ...payment, ...changes }) },
    });
  });

  return (
    <FormSection title={t('finance.markPaid.title')} icon="check">
      <Columns minimumWidth={58} gap={spacing.xs}>
        {PAYMENT_METHODS.map(method => (
          <ActionTile
            key={method}
            icon={METHOD_ICONS[method]}
            label={t(`finance.methodShort.${method}`)}
            aria-label={t('finance.markPaid.action', {
              method: t(`finance.methodShort.${method}`),
            })}
            onPress={() => markPaid.run(method)}
          />
        ))}
      </Columns>
    </FormSection>
  );
}
