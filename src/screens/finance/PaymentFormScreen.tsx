import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { FormChoice, FormSelect } from '../../components/form/FormChoice';
import { FormDateTime } from '../../components/form/FormDateTime';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormNumber } from '../../components/form/FormText';
import { FormPatient } from '../../components/patients/FormPatient';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { PAYMENT_METHODS } from '../../domain/payments';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { LinkedAppointmentField } from './LinkedAppointmentField';
import { SETTLEMENTS, usePaymentForm, type PaymentFormOptions } from './usePaymentForm';

function PaymentForm({ original, patientId }: Omit<PaymentFormOptions, 'onSaved'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, currencySymbol } = useFormatter();
  const { showToast } = useFeedback();
  const form = usePaymentForm({
    original,
    patientId,
    onSaved() {
      showToast(t('finance.form.saved'));
      navigation.goBack();
    },
  });
  const methodOptions = [
    { value: '', label: t('finance.form.noMethod') },
    ...PAYMENT_METHODS.map(value => ({ value, label: t(`finance.method.${value}`) })),
  ];

  return (
    <FormScreen
      form={form}
      title={t(original ? 'finance.form.editTitle' : 'finance.form.newTitle')}
      submitLabel={t('finance.form.save')}
    >
      <FormSection title={t('finance.form.charge')} icon="wallet-outline">
        <FormPatient isLocked={original !== null} />
        <Columns minimumWidth={130}>
          <FormNumber name="amount" label={t('finance.fields.amount')} unit={currencySymbol} />
          <FormDateTime name="dueDate" mode="date" label={t('finance.fields.dueDate')} />
        </Columns>
        <LinkedAppointmentField />
      </FormSection>
      <FormSection title={t('finance.form.settlement')} icon="cash-check">
        <FormChoice
          name="settlement"
          label={t('finance.fields.status')}
          options={SETTLEMENTS.map(value => ({ value, label: t(`finance.form.${value}`) }))}
        />
        <Columns minimumWidth={130}>
          <FormSelect name="method" label={t('finance.fields.method')} options={methodOptions} />
          {form.values.settlement === 'paid' && (
            <FormDateTime
              name="paidDate"
              mode="date"
              label={t('finance.fields.paidDate')}
              maximumDate={today}
            />
          )}
        </Columns>
      </FormSection>
    </FormScreen>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const { t } = useTranslation();
  const { paymentId, patientId } = route.params;
  const original = useOpenedRecord(useRecord('payments', paymentId, patientId));
  if (paymentId && !original) {
    return (
      <PlaceholderScreen title={t('finance.form.editTitle')} isLoading={original === undefined} />
    );
  }
  return <PaymentForm original={original ?? null} patientId={patientId} />;
}
