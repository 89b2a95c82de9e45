import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { PaymentTotals } from '../../domain/payments';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { MeterBar } from '../MeterBar';

/** Below this screen width, a five-digit total needs the smaller figure to share its row. */
const LARGE_FIGURE_MINIMUM_WIDTH = 360;

/** Received and outstanding, for a `SummaryCard`. `totals` is undefined while loading. */
export function TotalsSummary({ totals }: { totals: PaymentTotals | undefined }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < LARGE_FIGURE_MINIMUM_WIDTH;
  const { received = 0, outstanding = 0 } = totals ?? {};
  const formatTotal = (amount: number) => (totals ? formatMoney(amount) : '—');
  return (
    <View style={styles.summary}>
      <View style={[styles.figures, !hasLargeText && styles.row]}>
        <View accessible>
          <AppText variant="caption" color="summarySecondaryText">
            {t('finance.received')}
          </AppText>
          <AppText variant={hasLargeText || isNarrow ? 'title' : 'figure'} color="figure">
            {formatTotal(received)}
          </AppText>
        </View>
        <View accessible style={!hasLargeText && styles.outstanding}>
          <AppText variant="caption" color="summarySecondaryText">
            {t('finance.outstanding')}
          </AppText>
          <AppText variant="bodyStrong" color="summaryText">
            {formatTotal(outstanding)}
          </AppText>
        </View>
      </View>
      <MeterBar fraction={received > 0 ? received / (received + outstanding) : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  figures: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  outstanding: { marginLeft: 'auto', paddingBottom: 3, alignItems: 'flex-end' },
});
