/** The texts and the paint that the chart on screen and the chart in the PDF share. */
import type { TFunction } from 'i18next';
import { colors } from '../../constants/theme';
import type { ChartOptions } from '../../domain/chartLayout';
import type { Formatter } from '../../helpers/formatter';

export const CHART_PAINT = {
  grid: { stroke: colors.divider },
  area: { fill: colors.brand, fillOpacity: 0.12 },
  planMarkers: { stroke: colors.inputBorder, strokeDasharray: '3 3' },
  line: { fill: 'none', stroke: colors.primary, strokeWidth: 2.5, strokeLinejoin: 'round' },
  point: { r: 4, fill: colors.card, stroke: colors.primary, strokeWidth: 2 },
  label: { fill: colors.secondaryText },
} as const;

export function createChartFormatters(
  t: TFunction,
  { formatDate, formatDecimal }: Formatter,
): Pick<ChartOptions, 'formatValueTick' | 'formatDateTick' | 'formatPlanLabel'> {
  return {
    formatValueTick: value => formatDecimal(value),
    formatPlanLabel: version => t('evolution.planVersion', { version }),
    formatDateTick(date, unit) {
      if (unit === 'day') {
        return formatDate(date);
      }
      const month = formatDate(date, 'monthShort');
      return unit === 'month' ? month : `${month} ${date.slice(0, 4)}`;
    },
  };
}
