import { useEffect, useRef } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { calculateLeanMass } from '../../domain/anthropometry';
import { estimateBodyFat, type BodyFatEstimate } from '../../domain/skinfolds';
import { findSkinfoldEquation, type AssessmentFormController } from './useAssessmentForm';

/** Keeps field `name` equal to `value`, unless the user has typed a different one. */
function useAutofill(
  form: AssessmentFormController,
  name: 'bodyFatPct' | 'leanMassKg',
  value: number | null,
): void {
  const autofillText = useFormatter().formatInput(value);
  const previousAutofillText = useRef(autofillText);
  const fieldText = form.values[name];
  const { setFieldValue } = form.formik;

  useEffect(() => {
    const isTyped = fieldText !== '' && fieldText !== previousAutofillText.current;
    if (autofillText !== previousAutofillText.current && !isTyped) {
      void setFieldValue(name, autofillText);
    }
    previousAutofillText.current = autofillText;
  }, [autofillText, fieldText, name, setFieldValue]);
}

/** Estimates body fat from the typed skinfolds and fills it in with the lean mass. */
export function useSkinfoldEstimate(
  form: AssessmentFormController,
  age: number,
): BodyFatEstimate | null {
  const equation = findSkinfoldEquation(form.values.protocol, form.values.coefficientSex);
  const estimate = equation && estimateBodyFat(equation, age, form.readSite);
  const isEstimated = estimate?.status === 'estimated';
  const weightKg = form.readMeasure('weightKg');
  const bodyFatPct = form.readMeasure('bodyFatPct');

  useAutofill(form, 'bodyFatPct', isEstimated ? estimate.bodyFatPct : null);
  useAutofill(
    form,
    'leanMassKg',
    isEstimated && weightKg && bodyFatPct ? calculateLeanMass(weightKg, bodyFatPct) : null,
  );
  return estimate;
}
