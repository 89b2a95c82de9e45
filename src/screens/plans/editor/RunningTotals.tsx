import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { DaySummary } from '../../../components/plans/DaySummary';
import { usePlanFormatter } from '../../../components/plans/planFormatter';
import { useFormatter } from '../../../context/FormatterContext';
import { calculateDayTotals } from '../../../domain/nutrients';
import type { DailyTargets } from '../../../domain/plans/targets';
import { joinCaption } from '../../../helpers/text';
import type { MealEditor } from './mealEditor';

interface Props {
  editor: MealEditor;
  targets: DailyTargets;
}

function useDayTotals(editor: MealEditor) {
  return calculateDayTotals(useStore(editor.state, state => state.meals));
}

export function RunningSummary({ editor, targets }: Props) {
  return <DaySummary totals={useDayTotals(editor)} targets={targets} />;
}

/** Keeps the day's totals in sight once the summary card has scrolled away. */
export function RunningTotalsLine({ editor, targets }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatKcal, formatMacros } = usePlanFormatter();
  const totals = useDayTotals(editor);
  const energy = targets.kcal
    ? `${formatNumber(totals.kcal)} ${t('plans.summary.ofKcal', { kcal: formatNumber(targets.kcal) })}`
    : formatKcal(totals.kcal);
  return (
    <AppText variant="small" color="secondaryText" align="center">
      {joinCaption(energy, formatMacros(totals))}
    </AppText>
  );
}
