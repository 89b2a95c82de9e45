import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { useSyncClient, useWorkspace } from '../context/SessionContext';
import { getFirstName } from '../helpers/text';
import { hasErrorCode } from '../services/apiError';
import { createInvite, unlinkPatientAccount } from '../services/companion.service';
import type { Patient } from '../types/records';
import { useAction } from './useAction';

/** Both actions need a connection. Their result arrives on the patient record, through the feed. */
export function useInviteActions(patient: Patient) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { loop } = useSyncClient();
  const { askConfirmation, showToast } = useFeedback();
  const name = getFirstName(patient.name);

  const generation = useAction(async (revokesCode: boolean) => {
    const isConfirmed =
      !revokesCode ||
      (await askConfirmation({
        title: t('invites.replace.title'),
        message: t('invites.replace.message'),
        confirmLabel: t('invites.generate'),
      }));
    if (!isConfirmed) {
      return;
    }
    // The patient may exist only in the queue.
    await loop.requestSync();
    try {
      await createInvite(api, patient.id);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        showToast(t('invites.patientNotSynced'), { tone: 'danger' });
      } else if (!hasErrorCode(error, 'already_linked')) {
        throw error;
      }
    }
    await loop.requestSync();
  });

  const unlinking = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('invites.unlink.title', { name }),
      message: t('invites.unlink.message', { name }),
      confirmLabel: t('invites.unlink.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unlinkPatientAccount(api, patient.id);
      await loop.requestSync();
      showToast(t('invites.unlink.done'));
    }
  });

  return { generation, unlinking };
}
