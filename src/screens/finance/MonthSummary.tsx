import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TotalsSummary } from '../../components/finance/TotalsSummary';
import { IconButton } from '../../components/IconButton';
import { SummaryCard, SummaryDivider } from '../../components/SummaryCard';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { PaymentTotals } from '../../domain/payments';
import { addMonths, getFirstDate, type Month } from '../../domain/periods';

interface Props {
  month: Month;
  totals: PaymentTotals | undefined;
  onChangeMonth(month: Month): void;
}

export function MonthSummary({ month, totals, onChangeMonth }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <SummaryCard>
      <View style={styles.navigation}>
        <IconButton
          isPlain
          icon="chevron-left"
          color={colors.summaryText}
          label={t('finance.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <AppText
          variant="bodyStrong"
          color="summaryText"
          align="center"
          aria-live="polite"
          style={styles.month}
        >
          {formatDate(getFirstDate(month), 'monthYear')}
        </AppText>
        <IconButton
          isPlain
          icon="chevron-right"
          color={colors.summaryText}
          label={t('finance.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <SummaryDivider />
      <TotalsSummary totals={totals} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  navigation: { margin: -spacing.sm, flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
