import { calculateDayTotals, calculateKcal, MACROS } from '../../../domain/nutrients';
import { html, type Html } from '../../../helpers/html';
import { joinCaption } from '../../../helpers/text';
import type { FoodPortion, Meal, Plan, PlanTemplate } from '../../../types/records';
import type { DocumentContext } from './documentContext';
import { renderFacts } from './documentParts';

function renderMeal({ t, planFormatter }: DocumentContext, meal: Meal): Html {
  const { formatAmount, formatKcal } = planFormatter;
  const renderPortion = (portion: FoodPortion, name: string, className: string) =>
    html`<tr class="${className}">
      <td>${name}</td>
      <td class="number">${formatAmount(portion)}</td>
      <td class="number">${formatKcal(calculateKcal([portion]))}</td>
    </tr>`;
  const rows = meal.items.map(item => [
    renderPortion(item, item.foodName, ''),
    item.substitutions.map(portion =>
      renderPortion(portion, t('plans.substitutions.or', { name: portion.foodName }), 'secondary'),
    ),
  ]);
  return html`<tr class="group">
      <td colspan="2"><strong>${joinCaption(meal.time, meal.name)}</strong></td>
      <td class="number"><strong>${formatKcal(calculateKcal(meal.items))}</strong></td>
    </tr>
    ${rows}
    ${
      meal.instructions &&
      html`<tr>
        <td colspan="3" class="multiline">${meal.instructions}</td>
      </tr>`
    }`;
}

function describeMacroTargets({ t, formatter }: DocumentContext, { macroTargets }: PlanTemplate) {
  if (!macroTargets) {
    return null;
  }
  const amounts = MACROS.map(macro => {
    const amount = macroTargets[macro];
    return amount !== null && `${t(`plans.macros.${macro}`)} ${formatter.formatDecimal(amount, 2)}`;
  });
  return `${joinCaption(...amounts)} (${t(`plans.details.units.${macroTargets.unit}`)})`;
}

export function renderPlan(context: DocumentContext, plan: Plan | PlanTemplate): Html {
  const { t, formatter } = context;
  const { formatKcal, formatMacros } = context.planFormatter;
  const isVersion = 'version' in plan;
  const totals = calculateDayTotals(plan.meals);
  const title = joinCaption(plan.name, isVersion && t('plans.version', { version: plan.version }));
  const facts = renderFacts([
    [t('plans.fields.startDate'), isVersion && formatter.formatDate(plan.startDate, 'medium')],
    [t('plans.fields.kcalTarget'), formatKcal(plan.kcalTarget)],
    [t('plans.fields.activeKcalTarget'), formatKcal(plan.activeKcalTarget)],
    [t('plans.fields.macroTargets'), describeMacroTargets(context, plan)],
    [t('plans.summary.dayTotal'), joinCaption(formatKcal(totals.kcal), formatMacros(totals))],
    [t('plans.fields.instructions'), plan.instructions],
  ]);
  return html`<h3>${title}</h3>
    ${facts}
    <table>
      ${plan.meals.map(meal => renderMeal(context, meal))}
    </table>`;
}
