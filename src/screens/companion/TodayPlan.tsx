import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { MealCard } from '../../components/plans/MealCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../context/FormatterContext';
import { findNextMeal, sortMealsByTime, type CompanionPlan } from '../../domain/companion';
import { calculateDayTotals } from '../../domain/nutrients';
import { toWallClock } from '../../helpers/calendar';
import { joinCaption } from '../../helpers/text';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';

export function TodayPlan({ plan }: { plan: CompanionPlan }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, timeZone } = useFormatter();
  const { date, time } = toWallClock(useCurrentMinute(), timeZone);
  const hasStarted = plan.startDate <= date;
  const nextMeal = hasStarted ? findNextMeal(plan.meals, time) : undefined;
  const dayKcal = formatNumber(calculateDayTotals(plan.meals).kcal);
  const startCaption = t(hasStarted ? 'companion.plan.since' : 'companion.plan.starts', {
    date: formatDate(plan.startDate),
  });
  return (
    <>
      <View>
        <SectionTitle title={t('companion.plan.title')} detail={`${dayKcal} ${t('units.kcal')}`} />
        <AppText variant="caption" color="secondaryText">
          {joinCaption(plan.name, startCaption)}
        </AppText>
      </View>
      {plan.instructions ? (
        <Notice tone="success" icon="text-box-outline">
          {plan.instructions}
        </Notice>
      ) : null}
      {sortMealsByTime(plan.meals).map(meal => (
        <MealCard key={meal.id} meal={meal} isNext={meal === nextMeal} />
      ))}
    </>
  );
}
