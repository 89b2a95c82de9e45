import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { usePlanFormatter } from '../../../components/plans/planFormatter';
import { ScreenFooter } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { useFeedback } from '../../../context/FeedbackContext';
import { useFormatter } from '../../../context/FormatterContext';
import { calculateDayTotals, MACROS } from '../../../domain/nutrients';
import { fitToTarget, type FitResult, type FitTargets } from '../../../domain/plans/fitToTarget';
import { applyChanges } from '../../../domain/plans/mealEdits';
import type { Meal } from '../../../types/records';
import type { MealEditor } from '../editor/mealEditor';

function ChangeText({ before, after }: { before: string; after: string }) {
  const { t } = useTranslation();
  return (
    <AppText variant="label" color="primary">
      {t('planTools.fit.change', { before, after })}
    </AppText>
  );
}

function FitOutcome({ result }: { result: FitResult }) {
  const { t } = useTranslation();
  if (!result.reachesEnergy) {
    return (
      <Notice tone="warning" icon="alert-outline" title={t('planTools.fit.unreachable')}>
        {t('planTools.fit.unreachableHint')}
      </Notice>
    );
  }
  return result.reachesMacros ? (
    <Notice tone="success" icon="check-circle-outline" title={t('planTools.fit.reached')} />
  ) : (
    <Notice tone="warning" icon="alert-outline" title={t('planTools.fit.reached')}>
      {t('planTools.fit.macrosMissed')}
    </Notice>
  );
}

interface TotalsProps {
  meals: Meal[];
  result: FitResult;
  targets: FitTargets;
}

function TotalsPreview({ meals, result, targets }: TotalsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatKcal, formatGrams, formatMacroGrams } = usePlanFormatter();
  const before = calculateDayTotals(meals);
  const after = calculateDayTotals(applyChanges(meals, result.changes));
  return (
    <RowGroup>
      <ListRow
        title={t('planTools.fit.energy')}
        caption={t('planTools.fit.target', { amount: formatKcal(targets.kcal) })}
        trailing={<ChangeText before={formatNumber(before.kcal)} after={formatKcal(after.kcal)} />}
      />
      {MACROS.map(macro => {
        const target = targets[macro];
        return (
          target !== null && (
            <ListRow
              key={macro}
              title={t(`plans.macros.${macro}`)}
              caption={t('planTools.fit.target', { amount: formatGrams(Math.round(target)) })}
              trailing={
                <ChangeText
                  before={formatNumber(before[macro], 1)}
                  after={formatMacroGrams(after[macro])}
                />
              }
            />
          )
        );
      })}
    </RowGroup>
  );
}

/** Previews the fit. Nothing changes until it is applied. */
export function FitSheet({ editor, targets }: { editor: MealEditor; targets: FitTargets }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { formatGrams } = usePlanFormatter();
  const { showToast } = useFeedback();
  const meals = editor.getMeals();
  const [result] = useState(() => fitToTarget(meals, targets));
  const { changes } = result;

  function applyFit() {
    editor.applyFit(changes);
    showToast(t('planTools.fit.applied'), {
      action: { label: t('common.undo'), onPress: () => editor.undoFit() },
    });
  }

  const header = (
    <>
      <FitOutcome result={result} />
      <TotalsPreview meals={meals} result={result} targets={targets} />
      {changes.length > 0 && (
        <SectionTitle title={t('planTools.fit.changeCount', { count: changes.length })} />
      )}
    </>
  );
  return (
    <Sheet
      isTall
      title={t('planTools.fit.title')}
      subtitle={t('planTools.fit.subtitle')}
      onClose={() => editor.closeSheet()}
    >
      {closeSheet => (
        <>
          <CardList
            items={changes}
            header={header}
            getKey={change => change.before.id}
            renderRow={({ before, after }) => (
              <ListRow
                title={before.foodName}
                caption={meals.find(meal => meal.items.includes(before))?.name}
                trailing={
                  <ChangeText
                    before={formatDecimal(before.grams)}
                    after={formatGrams(after.grams)}
                  />
                }
              />
            )}
          />
          <ScreenFooter>
            {changes.length > 0 ? (
              <Button label={t('planTools.fit.apply')} onPress={() => closeSheet(applyFit)} />
            ) : (
              <Button label={t('common.done')} onPress={closeSheet} />
            )}
          </ScreenFooter>
        </>
      )}
    </Sheet>
  );
}
