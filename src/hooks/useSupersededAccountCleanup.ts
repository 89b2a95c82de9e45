import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useFeedback } from '../context/FeedbackContext';
import { useAccountSession } from '../context/SessionContext';
import { eraseAccount, listSupersededAccounts, registerAccount } from '../storage/storedAccounts';
import type { SessionState } from '../sync/accountSession';
import { useAction } from './useAction';

/** After a sign-in, offers to erase the data of an earlier account with the same e-mail. */
export function useSupersededAccountCleanup(): void {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const session = useAccountSession();
  const { askConfirmation, showToast } = useFeedback();

  const erasure = useAction(async (userIds: string[]) => {
    for (const userId of userIds) {
      await eraseAccount(adapters, userId);
    }
    showToast(t('lock.supersededAccount.done'));
  });

  async function offerErasure(state: SessionState) {
    if (state.status !== 'signedIn') {
      return;
    }
    const { store, user } = state.workspace;
    await registerAccount(adapters, store, user);
    // A restored session starts locked, and a dialog must not open over the lock.
    const userIds = state.isRestored ? [] : await listSupersededAccounts(adapters, user);
    const isConfirmed =
      userIds.length > 0 &&
      (await askConfirmation({
        title: t('lock.supersededAccount.title'),
        message: t('lock.supersededAccount.message'),
        confirmLabel: t('lock.supersededAccount.erase'),
        cancelLabel: t('lock.supersededAccount.keep'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await erasure.run(userIds);
    }
  }

  // After a storage error, the next sign-in checks again.
  const handleSessionChange = useEffectEvent(
    (state: SessionState) => void offerErasure(state).catch(() => undefined),
  );
  useEffect(() => session.state.subscribe(state => handleSessionChange(state)), [session]);
}
