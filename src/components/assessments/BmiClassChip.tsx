import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { classifyBmi, LIPSCHITZ_AGE, type BmiClass } from '../../domain/anthropometry';
import { Chip } from '../Chip';

const TONES: Record<BmiClass, Tone> = {
  severeThinness: 'danger',
  moderateThinness: 'danger',
  mildThinness: 'warning',
  underweight: 'warning',
  normal: 'success',
  overweight: 'warning',
  obesity1: 'danger',
  obesity2: 'danger',
  obesity3: 'danger',
};

/** Names the Lipschitz scale where it applies, since its classes differ from the familiar ones. */
export function formatBmiClass(t: TFunction, bmiClass: BmiClass, age: number): string {
  const label = t(`assessments.bmiClass.${bmiClass}`);
  return age >= LIPSCHITZ_AGE ? t('assessments.lipschitzClass', { bmiClass: label }) : label;
}

/** Renders nothing at an age that has no BMI classes. */
export function BmiClassChip({ bmi, age }: { bmi: number; age: number }) {
  const { t } = useTranslation();
  const bmiClass = classifyBmi(bmi, age);
  return bmiClass && <Chip label={formatBmiClass(t, bmiClass, age)} tone={TONES[bmiClass]} />;
}
