/** The meal plan PDF. It is for the patient, so it holds no clinical notes. */
import type { TFunction } from 'i18next';
import { createPlanFormatter } from '../../components/plans/planFormatter';
import { colors } from '../../constants/theme';
import { calculateDayTotals, calculateTotals } from '../../domain/nutrients';
import type { Formatter } from '../../helpers/formatter';
import { html, type Html } from '../../helpers/html';
import { renderPrintDocument, type PrintDocument } from '../../helpers/printDocument';
import { joinCaption } from '../../helpers/text';
import type { Meal, MealItem, Patient, Plan } from '../../types/records';

const STYLES = `
  .patient { margin-top: 4pt; font-size: 13pt; }
  .totals { display: flex; margin-top: 12pt; padding: 9pt 12pt; border: 1px solid ${colors.cardBorder}; border-radius: 8pt; background: ${colors.page}; }
  .totals div { flex: 1; }
  .allergies { margin-top: 8pt; color: ${colors.danger}; font-size: 10pt; }
  .meal { margin-top: 16pt; break-inside: avoid; }
  .meal th { border-bottom: 1.5pt solid ${colors.primaryOutline}; color: ${colors.primary}; font-size: 13pt; vertical-align: baseline; }
  .meal th.secondary { color: ${colors.secondaryText}; font-size: 9.5pt; }
  .meal tbody { break-inside: avoid; }
  .meal td { padding: 4pt 0; border: 0; }
  .meal tbody tr:last-child td { border-bottom: 1px solid ${colors.divider}; }
  .meal .amount { width: 38%; padding-left: 12pt; text-align: right; }
  .substitution td { padding: 0 0 4pt 12pt; }
  .note { margin-top: 6pt; padding: 6pt 10pt; border-radius: 6pt; background: ${colors.page}; font-size: 10pt; }
`;

interface PlanDocumentOptions {
  plan: Plan;
  patient: Pick<Patient, 'name' | 'allergies'>;
  author: PrintDocument['author'];
  formatter: Formatter;
  t: TFunction;
}

export function renderPlanDocument({
  plan,
  patient,
  author,
  formatter,
  t,
}: PlanDocumentOptions): Html {
  const { formatAmount, formatKcal, formatMacroGrams } = createPlanFormatter(t, formatter);

  const renderItem = (item: MealItem) =>
    html`<tbody>
      <tr>
        <td>${item.foodName}</td>
        <td class="amount">${formatAmount(item)}</td>
      </tr>
      ${item.substitutions.map(
        substitute =>
          html`<tr class="substitution secondary">
            <td>${t('plans.substitutions.or', { name: substitute.foodName })}</td>
            <td class="amount">${formatAmount(substitute)}</td>
          </tr>`,
      )}
    </tbody>`;

  const renderMeal = (meal: Meal) =>
    html`<section class="meal">
      <table>
        <thead>
          <tr>
            <th>${joinCaption(meal.time, meal.name)}</th>
            <th class="amount secondary">${formatKcal(calculateTotals(meal.items).kcal)}</th>
          </tr>
        </thead>
        ${meal.items.map(renderItem)}
      </table>
      ${meal.instructions && html`<p class="note multiline">${meal.instructions}</p>`}
    </section>`;

  const totals = calculateDayTotals(plan.meals);
  const figures = [
    [t('planTools.pdf.energy'), formatKcal(totals.kcal)],
    [t('plans.macros.protein'), formatMacroGrams(totals.protein)],
    [t('planTools.pdf.carb'), formatMacroGrams(totals.carb)],
    [t('plans.macros.fat'), formatMacroGrams(totals.fat)],
  ];
  const caption = joinCaption(
    t('plans.plan'),
    t('plans.version', { version: plan.version }),
    t('plans.versions.since', { date: formatter.formatDate(plan.startDate, 'long') }),
  );
  const activeKcal = formatter.formatNumber(plan.activeKcalTarget);

  const body = html`
    <p class="secondary">${caption}</p>
    <h1>${plan.name}</h1>
    <p class="patient">${patient.name}</p>
    ${plan.activeKcalTarget > 0 && html`<p class="secondary">${t('planTools.pdf.activeTarget', { kcal: activeKcal })}</p>`}
    <div class="totals">
      ${figures.map(
        ([label, value]) =>
          html`<div>
            <p class="secondary">${label}</p>
            <strong>${value}</strong>
          </div>`,
      )}
    </div>
    ${patient.allergies && html`<p class="allergies"><strong>${t('planTools.pdf.allergies')}</strong> ${patient.allergies}</p>`}
    ${plan.meals.filter(meal => meal.items.length > 0 || meal.instructions).map(renderMeal)}
    ${
      plan.instructions &&
      html`<h2>${t('plans.fields.instructions')}</h2>
        <p class="multiline">${plan.instructions}</p>`
    }
  `;
  const title = joinCaption(t('plans.plan'), patient.name);
  return renderPrintDocument({ language: formatter.language, title, author, body, styles: STYLES });
}
