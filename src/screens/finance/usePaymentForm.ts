import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useFormatter, useValidators } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { getPaymentStatus, PAYMENT_METHODS } from '../../domain/payments';
import { useForm } from '../../hooks/useForm';
import { useProfile } from '../../hooks/useRecords';
import { LIMITS } from '../../types/generated/limits';
import type { Payment } from '../../types/records';

const AMOUNT_LIMITS = { ...LIMITS.PaymentValues.amount, minimum: 0.01 };

export const SETTLEMENTS = ['unpaid', 'paid'] as const;

export interface PaymentFormOptions {
  /** The payment as the form opened it, or null for a new one. */
  original: Payment | null;
  patientId: string | undefined;
  onSaved(): void;
}

export function usePaymentForm({ original, patientId, onSaved }: PaymentFormOptions) {
  const { t } = useTranslation();
  const { today, formatInput } = useFormatter();
  const { requiredChoice, requiredNumber } = useValidators();
  const { defaultPrice } = useProfile();
  const sync = useSyncClient();

  return useForm({
    initialValues: {
      patientId: patientId ?? '',
      amount: formatInput(original?.amount ?? (defaultPrice || null)),
      dueDate: original?.dueDate ?? today,
      appointmentId: original?.appointmentId ?? '',
      settlement: original?.paidDate ? 'paid' : 'unpaid',
      paidDate: original?.paidDate ?? today,
      method: original?.method ?? '',
    },
    schema: yup.object({
      patientId: requiredChoice<string>(),
      amount: requiredNumber(AMOUNT_LIMITS, { fractionDigits: 2 }),
      dueDate: requiredChoice<string>(),
      appointmentId: yup.string().default(''),
      settlement: requiredChoice<(typeof SETTLEMENTS)[number]>(),
      paidDate: requiredChoice<string>().when('settlement', {
        is: 'paid',
        then: schema =>
          schema.test('past', t('finance.form.paidDateInFuture'), date => date <= today),
      }),
      method: yup.string().default(''),
    }),
    async onSubmit({ settlement, ...output }) {
      const values = {
        ...output,
        appointmentId: output.appointmentId || null,
        paidDate: settlement === 'paid' ? output.paidDate : null,
        method: PAYMENT_METHODS.find(method => method === output.method) ?? null,
      };
      if (original) {
        await sync.updateRecord('payments', original, values);
      } else {
        await sync.createRecord('payments', { ...values, status: getPaymentStatus(values, today) });
      }
      onSaved();
    },
  });
}
