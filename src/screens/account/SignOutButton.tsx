import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useAccountSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';

/** Signing out erases this phone's copy, so it warns about the `unsentCount` changes it would lose. */
export function SignOutButton({ unsentCount }: { unsentCount: number }) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const session = useAccountSession();
  const signOut = useAction(async () => {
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
  });
  return (
    <Button
      variant="outline"
      icon="logout"
      label={t('auth.signOut.action')}
      onPress={signOut.run}
    />
  );
}
