import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '../../../components/Button';
import { Form } from '../../../components/form/Form';
import { FormNumber } from '../../../components/form/FormText';
import { Sheet } from '../../../components/Sheet';
import { useValidators } from '../../../context/FormatterContext';
import { useForm } from '../../../hooks/useForm';
import { LIMITS } from '../../../types/generated/limits';

interface Props {
  onSubmit(grams: number): void;
}

function ServingWeightForm({ onSubmit }: Props) {
  const { t } = useTranslation();
  const { requiredNumber } = useValidators();
  const unit = t('units.g');
  const form = useForm({
    initialValues: { grams: '' },
    schema: yup.object({ grams: requiredNumber(LIMITS.ColumnMapping.servingGrams, { unit }) }),
    onSubmit: async ({ grams }) => onSubmit(grams),
  });
  return (
    <Form form={form}>
      <FormNumber name="grams" label={t('foodImport.servingWeight')} unit={unit} isLast />
      <Button label={t('common.done')} onPress={form.submit} />
    </Form>
  );
}

export function ServingWeightSheet({ onSubmit, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('foodImport.serving')} onClose={onClose}>
      {closeSheet => <ServingWeightForm onSubmit={grams => closeSheet(() => onSubmit(grams))} />}
    </Sheet>
  );
}
