import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { usePlanFormatter } from '../../components/plans/planFormatter';
import { Sheet } from '../../components/Sheet';
import { SummaryCard, SummaryTile } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { REFERENCE_ID_PREFIX } from '../../domain/foods/food';
import type { ReferenceFood } from '../../domain/foods/referenceFoods';
import { calculateTotals, MACROS } from '../../domain/nutrients';
import { joinCaption } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';

export function ReferenceFoodSheet({ food, onClose }: { food: ReferenceFood; onClose(): void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatGrams, formatKcal, formatMacroGrams } = usePlanFormatter();
  const { showToast } = useFeedback();
  const navigation = useNavigation();
  const sync = useSyncClient();

  const copying = useAction(async () => {
    const { name, kcal100, protein100, carb100, fat100, measures } = food;
    const fields = { name, kcal100, protein100, carb100, fat100, measures };
    const { id: foodId } = await sync.createRecord('foods', fields);
    showToast(t('foods.reference.copied'), {
      action: {
        label: t('common.edit'),
        onPress: () => navigation.navigate('FoodForm', { foodId }),
      },
    });
  });

  return (
    <Sheet
      title={t('foods.reference.detailTitle')}
      subtitle={t('foods.reference.detailSubtitle', {
        number: food.id.slice(REFERENCE_ID_PREFIX.length),
      })}
      onClose={onClose}
    >
      {closeSheet => (
        <>
          <SummaryCard>
            <View>
              <AppText variant="bodyStrong" color="summaryText">
                {food.name}
              </AppText>
              {food.sourceName !== food.name && (
                <AppText variant="caption" color="summarySecondaryText">
                  {t('foods.reference.sourceName', { name: food.sourceName })}
                </AppText>
              )}
            </View>
            <AppText variant="caption" color="summarySecondaryText">
              <AppText variant="figure" color="figure">
                {formatNumber(food.kcal100)}
              </AppText>{' '}
              {t('units.kcal')} {t('foods.per100')}
            </AppText>
            <Columns minimumWidth={76} gap={spacing.xs}>
              {MACROS.map(macro => (
                <SummaryTile
                  key={macro}
                  label={t(`plans.macros.${macro}`)}
                  value={formatMacroGrams(food[`${macro}100`])}
                />
              ))}
            </Columns>
          </SummaryCard>
          {food.measures.length > 0 && (
            <RowGroup>
              {food.measures.map(({ name, grams }) => (
                <ListRow
                  key={name}
                  leading={<IconDisc icon="cup-outline" size={34} />}
                  title={`1 ${name}`}
                  caption={joinCaption(
                    formatGrams(grams),
                    formatKcal(calculateTotals([{ ...food, grams }]).kcal),
                  )}
                />
              ))}
            </RowGroup>
          )}
          <Button
            variant="outline"
            icon="content-copy"
            label={t('foods.reference.copy')}
            onPress={() => closeSheet(() => void copying.run())}
          />
        </>
      )}
    </Sheet>
  );
}
