import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before a screen with edits closes, by button, gesture or the Android back key. */
export function useDiscardGuard(hasEdits: boolean, isBypassed?: RefObject<boolean>): void {
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation();

  usePreventRemove(hasEdits, async ({ data }) => {
    const canClose = isBypassed?.current || (await confirmDiscard());
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });
}
