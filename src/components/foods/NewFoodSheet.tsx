import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncClient } from '../../context/SessionContext';
import { describeError } from '../../hooks/useAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFoodForm } from '../../hooks/useFoodForm';
import type { Food } from '../../types/records';
import { Button } from '../Button';
import { Form } from '../form/Form';
import { Notice } from '../Notice';
import { Sheet, type CloseSheet } from '../Sheet';
import { FoodFormFields } from './FoodFormFields';

interface Props {
  initialName: string;
  /** Exactly one of the two is called, after the sheet has closed. */
  onCreate(food: Food): void;
  onCancel(): void;
}

export function NewFoodSheet({ initialName, onCreate, onCancel }: Props) {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const confirmDiscard = useDiscardConfirmation();
  const [isOpen, setIsOpen] = useState(true);
  // A toast would be hidden behind the sheet.
  const [saveError, setSaveError] = useState<string>();
  const createdFood = useRef<Food>(undefined);
  const closeSheetRef = useRef<CloseSheet>(undefined);

  const form = useFoodForm({ name: initialName }, async fields => {
    try {
      createdFood.current ??= await sync.createRecord('foods', fields);
      closeSheetRef.current?.();
    } catch (error) {
      setSaveError(describeError(t, error));
    }
  });

  async function finishOrReopen() {
    if (createdFood.current) {
      return onCreate(createdFood.current);
    }
    const canDiscard = !form.formik.dirty || (await confirmDiscard());
    return canDiscard ? onCancel() : setIsOpen(true);
  }

  function handleClose() {
    setIsOpen(false);
    requestAnimationFrame(() => void finishOrReopen());
  }

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet
      title={t('foods.new')}
      subtitle={t('foods.picker.newSubtitle')}
      onClose={handleClose}
      renderFooter={() => (
        <>
          {saveError && <Notice tone="danger" icon="alert-circle-outline" title={saveError} />}
          <Button label={t('foods.form.save')} isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      )}
    >
      {closeSheet => {
        closeSheetRef.current = closeSheet;
        return (
          <Form form={form}>
            <FoodFormFields form={form} />
          </Form>
        );
      }}
    </Sheet>
  );
}
