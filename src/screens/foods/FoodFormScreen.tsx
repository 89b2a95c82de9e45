import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FoodFormFields } from '../../components/foods/FoodFormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useFoodForm } from '../../hooks/useFoodForm';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Food } from '../../types/records';

/** `original` is the food as the form opened it, or null for a new one. */
function FoodForm({ original }: { original: Food | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncClient();
  const { showToast, askConfirmation } = useFeedback();

  const form = useFoodForm(original ?? {}, async fields => {
    if (original) {
      await sync.updateRecord('foods', original, fields);
    } else {
      await sync.createRecord('foods', fields);
    }
    showToast(t('foods.form.saved'));
    navigation.goBack();
  });

  const deletion = useAction(async (food: Food) => {
    const isConfirmed = await askConfirmation({
      title: t('foods.deletion.title', { name: food.name }),
      message: t('foods.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.deleteRecord('foods', food);
      showToast(t('foods.deletion.done'));
      form.isLeaving.current = true;
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      form={form}
      title={t(original ? 'foods.edit' : 'foods.new')}
      subtitle={original ? t('foods.form.editSubtitle') : undefined}
      submitLabel={t('foods.form.save')}
    >
      <FoodFormFields form={form} />
      {original && (
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('foods.deletion.action')}
          onPress={() => void deletion.run(original)}
        />
      )}
    </FormScreen>
  );
}

export function FoodFormScreen({ route }: ScreenProps<'FoodForm'>) {
  const { t } = useTranslation();
  const { foodId } = route.params;
  const original = useOpenedRecord(useRecord('foods', foodId));
  if (foodId && !original) {
    return <PlaceholderScreen title={t('foods.edit')} isLoading={original === undefined} />;
  }
  return <FoodForm original={original ?? null} />;
}
