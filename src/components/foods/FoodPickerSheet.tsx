import { useRef, useState } from 'react';
import { createDefaultPortion, type LibraryFood } from '../../domain/foods/food';
import { useRecentFoods } from '../../hooks/useRecentFoods';
import type { FoodPortion, Patient } from '../../types/records';
import { Sheet } from '../Sheet';
import { FoodPickerList } from './FoodPickerList';
import { NewFoodSheet } from './NewFoodSheet';

interface Props {
  patient: Patient;
  title: string;
  /** Called after `onClose`, with a snapshot of the food at its default amount. */
  onSelect(portion: FoodPortion): void;
  onClose(): void;
}

export function FoodPickerSheet({ patient, title, onSelect, onClose }: Props) {
  const { recentIds, recordFoodUse } = useRecentFoods();
  const [query, setQuery] = useState('');
  const [step, setStep] = useState<'search' | 'transition' | 'create'>('search');
  /** True while the search sheet closes to make way for the form, when the picker stays mounted. */
  const isOpeningForm = useRef(false);

  function selectFood(food: LibraryFood) {
    recordFoodUse(food.id);
    onSelect(createDefaultPortion(food));
  }

  function handleSearchClose() {
    if (isOpeningForm.current) {
      isOpeningForm.current = false;
      setStep('transition');
    } else {
      onClose();
    }
  }

  if (step === 'transition') {
    return null;
  }
  if (step === 'create') {
    return (
      <NewFoodSheet
        initialName={query.trim()}
        onCancel={() => setStep('search')}
        onCreate={food => {
          onClose();
          selectFood(food);
        }}
      />
    );
  }
  return (
    <Sheet isTall title={title} onClose={handleSearchClose}>
      {closeSheet => (
        <FoodPickerList
          patient={patient}
          query={query}
          recentIds={recentIds}
          onChangeQuery={setQuery}
          onPressFood={food => closeSheet(() => selectFood(food))}
          onPressNew={() => {
            isOpeningForm.current = true;
            closeSheet(() => setStep('create'));
          }}
        />
      )}
    </Sheet>
  );
}
