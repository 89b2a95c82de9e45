import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { Assessment } from '../../types/records';

interface Props {
  assessment: Assessment;
  onDeleted(): void;
}

export function DeleteAssessmentButton({ assessment, onDeleted }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { askConfirmation, showToast } = useFeedback();
  const sync = useSyncClient();
  const deleteAssessment = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('assessments.deleteTitle'),
      message: t('assessments.deleteMessage', { date: formatDate(assessment.date, 'long') }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.deleteRecord('assessments', assessment);
      showToast(t('assessments.deleted'));
      onDeleted();
    }
  });
  return (
    <Button
      variant="dangerOutline"
      icon="trash-can-outline"
      label={t('assessments.delete')}
      onPress={deleteAssessment.run}
    />
  );
}
