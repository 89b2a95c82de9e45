import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { IconDisc } from '../../../components/Disc';
import { AllergyFlag } from '../../../components/foods/AllergyFlag';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { usePlanFormatter } from '../../../components/plans/planFormatter';
import { Sheet } from '../../../components/Sheet';
import { calculateTotals } from '../../../domain/nutrients';
import { copyItem } from '../../../domain/plans/mealEdits';
import { changeItemGrams } from '../../../domain/plans/substitutions';
import { joinCaption } from '../../../helpers/text';
import { LIMITS } from '../../../types/generated/limits';
import type { Meal, MealItem } from '../../../types/records';
import type { MealEditor } from '../editor/mealEditor';
import { useAmountInput } from '../editor/useAmountInput';
import { EntryActions } from './EntryActions';
import { MeasureChoice } from './MeasureChoice';
import { NameField } from './NameField';
import { SubstitutionList } from './SubstitutionList';

interface Props {
  editor: MealEditor;
  meal: Meal;
  item: MealItem;
  allergies: string;
}

/** Edits apply as they are made, so closing the sheet loses nothing. */
export function ItemSheet({ editor, meal, item, allergies }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatKcal, formatMacros } = usePlanFormatter();
  const mealId = meal.id;
  const replaceItem = (changedItem: MealItem) => editor.replaceItem(mealId, changedItem);
  const { error, inputProps } = useAmountInput({
    portion: item,
    measure: item.measure,
    changeGrams: changeItemGrams,
    onChange(changedItem) {
      replaceItem(changedItem);
      editor.setInvalidAmount(item.id, undefined);
    },
  });
  const totals = calculateTotals([item]);

  return (
    <Sheet
      title={item.foodName}
      subtitle={joinCaption(formatKcal(totals.kcal), formatMacros(totals))}
      onClose={() => editor.closeSheet()}
      renderFooter={closeSheet => (
        <Button label={t('common.done')} isDisabled={!!error} onPress={closeSheet} />
      )}
    >
      {closeSheet => (
        <>
          <AllergyFlag foodName={item.foodName} allergies={allergies} />
          <Card>
            <MeasureChoice portion={item} onChange={measure => replaceItem({ ...item, measure })} />
            <TextField
              {...inputProps}
              label={t('plans.item.amount')}
              unit={item.measure ? undefined : t('units.g')}
              hint={item.measure ? formatAmount(item) : undefined}
              error={error}
            />
            <NameField
              label={t('plans.item.name')}
              initialName={item.foodName}
              maxLength={LIMITS.MealItem.foodName.maxLength}
              onChange={foodName => replaceItem({ ...item, foodName })}
            />
          </Card>
          <SubstitutionList
            item={item}
            allergies={allergies}
            onChange={substitutions => replaceItem({ ...item, substitutions })}
            onAdd={() =>
              closeSheet(() =>
                editor.openSheet({ kind: 'addSubstitution', mealId, itemId: item.id }),
              )
            }
          />
          <RowGroup>
            <ListRow
              title={t(item.isLocked ? 'plans.item.unlock' : 'plans.item.lock')}
              caption={t('plans.item.lockCaption')}
              leading={
                <IconDisc
                  size={34}
                  icon={item.isLocked ? 'lock' : 'lock-open-variant-outline'}
                  tone={item.isLocked ? 'success' : 'neutral'}
                />
              }
              onPress={() => replaceItem({ ...item, isLocked: !item.isLocked })}
            />
          </RowGroup>
          <EntryActions
            entry={item}
            name={item.foodName}
            entries={meal.items}
            maximumCount={LIMITS.Meal.items.maxItems}
            copyEntry={copyItem}
            updateEntries={transform => editor.updateItems(mealId, transform)}
            closeSheet={closeSheet}
          />
        </>
      )}
    </Sheet>
  );
}
