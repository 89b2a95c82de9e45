import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { MACROS, type Macro, type NutrientTotals } from '../../domain/nutrients';
import type { DailyTargets } from '../../domain/plans/targets';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { MeterBar } from '../MeterBar';
import { RingGauge } from '../RingGauge';
import { SummaryCard, SummaryDivider, SummaryTile } from '../SummaryCard';
import { usePlanFormatter } from './planFormatter';

/** Above this fraction of the target, the ring changes colour. */
const EXCESS_FRACTION = 1.05;

interface Props {
  totals: NutrientTotals;
  targets: DailyTargets;
}

/** The bar shows progress to the macro's target, or its share of energy when it has none. */
function MacroTile({ macro, totals, targets }: Props & { macro: Macro }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatMacroGrams } = usePlanFormatter();
  const share = totals.energyShares[macro];
  const target = targets[macro];
  return (
    <SummaryTile
      label={t(`plans.macros.${macro}`)}
      value={formatMacroGrams(totals[macro])}
      caption={
        target === null
          ? undefined
          : t('plans.summary.macroTarget', { grams: formatNumber(target) })
      }
    >
      <MeterBar fraction={target ? totals[macro] / target : share / 100} color={colors[macro]} />
      <AppText variant="small" color="summarySecondaryText">
        {t('plans.summary.energyShare', { share })}
      </AppText>
    </SummaryTile>
  );
}

export function DaySummary({ totals, targets }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  // The ring repeats the figures, and with large text it would push them off the screen.
  const showsRing = !useHasLargeText();
  const fraction = targets.kcal ? totals.kcal / targets.kcal : 0;

  function describeBalance(): string {
    if (targets.kcal === null) {
      return t('plans.summary.noTarget');
    }
    const balance = targets.kcal - totals.kcal;
    const kcal = formatNumber(Math.abs(balance));
    return balance === 0
      ? t('plans.summary.onTarget')
      : t(balance > 0 ? 'plans.summary.left' : 'plans.summary.over', { kcal });
  }

  return (
    <SummaryCard role="group" aria-label={t('plans.summary.dayTotal')}>
      <View style={styles.energy}>
        {showsRing && (
          <RingGauge
            fraction={fraction}
            value={targets.kcal ? `${formatNumber(fraction * 100)}%` : '—'}
            caption={t('plans.summary.ofTarget')}
            color={fraction > EXCESS_FRACTION ? colors.figure : colors.brand}
          />
        )}
        <View accessible style={styles.figures}>
          <AppText variant="caption" color="summarySecondaryText">
            {t('plans.summary.dayTotal')}
          </AppText>
          <View style={styles.total}>
            <AppText variant="figure" color="figure">
              {formatNumber(totals.kcal)}
            </AppText>
            <AppText variant="caption" color="summarySecondaryText">
              {targets.kcal
                ? t('plans.summary.ofKcal', { kcal: formatNumber(targets.kcal) })
                : t('units.kcal')}
            </AppText>
          </View>
          <AppText variant="caption" color="summarySecondaryText">
            {describeBalance()}
          </AppText>
        </View>
      </View>
      <SummaryDivider />
      <Columns minimumWidth={76} gap={8}>
        {MACROS.map(macro => (
          <MacroTile key={macro} macro={macro} totals={totals} targets={targets} />
        ))}
      </Columns>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  energy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { flexShrink: 1 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
