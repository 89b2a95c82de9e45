import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';

/** Asks before a screen with edits closes, by button, gesture or the Android back key. */
export function useDiscardGuard(hasEdits: boolean, isBypassed?: RefObject<boolean>): void {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const navigation = useNavigation();

  usePreventRemove(hasEdits, async ({ data }) => {
    const canClose =
      isBypassed?.current ||
      (await askConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });
}
