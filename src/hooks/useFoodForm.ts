import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import * as yup from 'yup';
import { useFormatter, useValidators } from '../context/FormatterContext';
import type { LibraryFood } from '../domain/foods/food';
import { LIMITS } from '../types/generated/limits';
import { useForm } from './useForm';

const limits = LIMITS.FoodValues;

type FoodFields = Omit<LibraryFood, 'id'>;
export type FoodFormController = ReturnType<typeof useFoodForm>;

/** `key` identifies the row while others are added and removed. */
export function createMeasureRow(name = '', grams = '') {
  return { key: createUuid(), name, grams };
}

export function useFoodForm(
  initialFields: Partial<FoodFields>,
  onSubmit: (fields: FoodFields) => Promise<void>,
) {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { requiredNumber, requiredText } = useValidators();
  const inGrams = { unit: t('units.g') };

  return useForm({
    initialValues: {
      name: initialFields.name ?? '',
      kcal100: formatInput(initialFields.kcal100),
      protein100: formatInput(initialFields.protein100),
      carb100: formatInput(initialFields.carb100),
      fat100: formatInput(initialFields.fat100),
      measures: (initialFields.measures ?? []).map(({ name, grams }) =>
        createMeasureRow(name, formatInput(grams)),
      ),
    },
    schema: yup.object({
      name: requiredText(limits.name),
      kcal100: requiredNumber(limits.kcal100, { unit: t('units.kcal') }),
      protein100: requiredNumber(limits.protein100, inGrams),
      carb100: requiredNumber(limits.carb100, inGrams),
      fat100: requiredNumber(limits.fat100, inGrams),
      measures: yup
        .array(
          yup.object({
            name: requiredText(LIMITS.HouseholdMeasure.name),
            grams: requiredNumber(LIMITS.HouseholdMeasure.grams, inGrams),
          }),
        )
        .required(),
    }),
    onSubmit: ({ measures, ...fields }) =>
      onSubmit({ ...fields, measures: measures.map(({ name, grams }) => ({ name, grams })) }),
  });
}
