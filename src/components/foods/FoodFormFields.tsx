import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { detectKilojoules } from '../../domain/foods/food';
import { parseNumber } from '../../helpers/parseNumber';
import type { FoodFormController } from '../../hooks/useFoodForm';
import { LIMITS } from '../../types/generated/limits';
import { Columns } from '../Columns';
import { FormSection } from '../form/FormSection';
import { FormNumber, FormText } from '../form/FormText';
import { Notice } from '../Notice';
import { MeasureFields } from './MeasureFields';

/** NaN unless `text` is a number. */
function readMacro(text: string): number {
  return Number(parseNumber(text, LIMITS.FoodValues.protein100));
}

function KilojouleHint({ form }: { form: FoodFormController }) {
  const { t } = useTranslation();
  const { formatNumber, formatInput } = useFormatter();
  const { kcal100, protein100, carb100, fat100 } = form.values;
  const kcal = detectKilojoules({
    kcal100: Number(parseNumber(kcal100, { ...LIMITS.FoodValues.kcal100, fractionDigits: 2 })),
    protein100: readMacro(protein100),
    carb100: readMacro(carb100),
    fat100: readMacro(fat100),
  });
  if (kcal === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lightbulb-on-outline"
      title={t('foods.form.kilojouleTitle', { kcal: formatNumber(kcal) })}
      onPress={() => void form.formik.setFieldValue('kcal100', formatInput(kcal))}
    >
      {t('foods.form.kilojouleAction')}
    </Notice>
  );
}

/** The fields of a food, for the form screen and for the picker. */
export function FoodFormFields({ form }: { form: FoodFormController }) {
  const { t } = useTranslation();
  return (
    <>
      <FormSection title={t('foods.form.food')} icon="food-apple-outline">
        <FormText name="name" label={t('foods.fields.name')} autoComplete="off" />
      </FormSection>
      <FormSection title={t('foods.valuesPer100')} icon="scale">
        <Columns>
          <FormNumber name="kcal100" label={t('foods.fields.kcal100')} unit={t('units.kcal')} />
          <FormNumber name="protein100" label={t('foods.fields.protein100')} unit={t('units.g')} />
        </Columns>
        <Columns>
          <FormNumber name="carb100" label={t('foods.fields.carb100')} unit={t('units.g')} />
          <FormNumber name="fat100" label={t('foods.fields.fat100')} unit={t('units.g')} />
        </Columns>
        <KilojouleHint form={form} />
      </FormSection>
      <MeasureFields form={form} />
    </>
  );
}
