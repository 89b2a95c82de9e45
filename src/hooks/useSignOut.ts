import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { useAccountSession } from '../context/SessionContext';
import { useAction } from './useAction';

/** Signing out erases this phone's copy, so it warns about the `unsentCount` changes it would lose. */
export function useSignOut(unsentCount: number): () => void {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const session = useAccountSession();
  return useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('auth.signOut.title'),
      message:
        unsentCount > 0
          ? t('auth.signOut.unsent', { count: unsentCount })
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await session.endSession('requested');
    }
  }).run;
}
