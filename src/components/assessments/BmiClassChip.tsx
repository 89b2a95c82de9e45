import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import type { BmiClass } from '../../domain/anthropometry';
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

export function BmiClassChip({ bmiClass }: { bmiClass: BmiClass }) {
  const { t } = useTranslation();
  return <Chip label={t(`assessments.bmiClass.${bmiClass}`)} tone={TONES[bmiClass]} />;
}
