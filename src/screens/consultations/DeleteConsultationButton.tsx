import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../constants/theme';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient, useWorkspace } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { storeConsultationDraft } from '../../storage/consultationDrafts';
import type { Consultation } from '../../types/records';

/** `RecordingManager` stops the recording and deletes the audio once the record is gone. */
export function DeleteConsultationButton({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncClient();
  const { store } = useWorkspace();
  const { askConfirmation, showToast } = useFeedback();

  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('consultations.deletion.title'),
      message: t('consultations.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { id: consultationId, patientId } = consultation;
      navigation.goBack();
      await storeConsultationDraft(store, { patientId, consultationId }, null);
      await sync.deleteRecord('consultations', consultation);
      showToast(t('consultations.deletion.done'));
    }
  });

  return (
    <IconButton
      icon="trash-can-outline"
      color={colors.secondaryText}
      label={t('consultations.deletion.action')}
      onPress={deletion.run}
    />
  );
}
