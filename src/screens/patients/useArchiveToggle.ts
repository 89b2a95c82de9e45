import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { Patient } from '../../types/records';

/** Returns the action that archives an active `patient`, or restores an archived one. */
export function useArchiveToggle(patient: Patient): () => Promise<void> {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const { showToast } = useFeedback();
  return useAction(async () => {
    await sync.updateRecord('patients', patient, { archived: !patient.archived });
    showToast(t(patient.archived ? 'patients.restored' : 'patients.archived'));
  }).run;
}
