import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { BodyMeasure, MeasureProgress } from '../../domain/bodyMeasures';
import type { Formatter } from '../../helpers/formatter';

const UNITS = {
  weightKg: 'kg',
  heightCm: 'cm',
  bmi: null,
  waistCm: 'cm',
  hipCm: 'cm',
  armCm: 'cm',
  thighCm: 'cm',
  calfCm: 'cm',
  bodyFatPct: 'percent',
  leanMassKg: 'kg',
} as const satisfies Record<BodyMeasure, string | null>;

export const MISSING_VALUE = '—';

type MeasureFormatter = ReturnType<typeof createMeasureFormatter>;

export function createMeasureFormatter(
  t: TFunction,
  { formatDate, formatDecimal, formatNumber }: Formatter,
) {
  function getUnit(measure: BodyMeasure): string {
    const unit = UNITS[measure];
    return unit ? t(`units.${unit}`) : '';
  }

  /** `72.0`, or `79` for a length. */
  function formatFigure(measure: BodyMeasure, value: number): string {
    return UNITS[measure] === 'cm' ? formatDecimal(value) : formatNumber(value, 1);
  }

  /** `72.0 kg` or `28.4%`. */
  function formatValue(measure: BodyMeasure, value: number): string {
    const separator = UNITS[measure] === 'percent' ? '' : '\u00a0';
    return (formatFigure(measure, value) + separator + getUnit(measure)).trim();
  }

  /** `↓ 1.1 kg`. A change of body fat is in percentage points, so it has no percent sign. */
  function formatChange(measure: BodyMeasure, change: number): string {
    if (change === 0) {
      return t('assessments.noChange');
    }
    const formatAmount = UNITS[measure] === 'percent' ? formatFigure : formatValue;
    return `${change < 0 ? '↓' : '↑'}\u00a0${formatAmount(measure, Math.abs(change))}`;
  }

  /** `↓ 5.4 kg since 1 Sep`, or the date of a single value. */
  function describeProgress({ measure, first, change }: MeasureProgress): string {
    const date = formatDate(first.date);
    return change === null
      ? date
      : t('evolution.changeSince', { change: formatChange(measure, change), date });
  }

  return {
    describeProgress,
    getLabel: (measure: BodyMeasure) =>
      measure === 'bmi' ? t('assessments.bmi') : t(`assessments.fields.${measure}`),
    getUnit,
    formatFigure,
    formatValue,
    formatChange,
  };
}

export function useMeasureFormatter(): MeasureFormatter {
  const { t } = useTranslation();
  return createMeasureFormatter(t, useFormatter());
}
