import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { METHOD_ICONS } from '../../components/finance/PaymentRow';
import { FormSection } from '../../components/form/FormSection';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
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
          <Touchable
            key={method}
            aria-label={t('finance.markPaid.action', { method: t(`finance.method.${method}`) })}
            onPress={() => markPaid.run(method)}
            style={styles.method}
          >
            <Icon name={METHOD_ICONS[method]} />
            <AppText variant="smallLabel" color="primary" numberOfLines={1}>
              {t(`finance.methodShort.${method}`)}
            </AppText>
          </Touchable>
        ))}
      </Columns>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  method: {
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: 4,
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    borderRadius: radii.button,
  },
});
