import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';

/** Returns a function that opens a dialog and resolves to whether unsaved edits may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  return () =>
    askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
