import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Card, RowGroup } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormText } from '../../components/form/FormText';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { matchesName } from '../../domain/typedConfirmation';
import { useForm } from '../../hooks/useForm';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Patient } from '../../types/records';
import { DeletionSummary } from './DeletionSummary';
import { PatientExportRow } from './PatientExportRow';
import { RetentionNotice } from './RetentionNotice';

function PatientDeletionForm({ patient, onDeleted }: { patient: Patient; onDeleted(): void }) {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const form = useForm({
    initialValues: { typedName: '' },
    schema: yup.object({
      typedName: yup.string().test(
        'name',
        () => t('account.patientDeletion.mismatch', { name: patient.name }),
        (text = '') => matchesName(text, patient.name),
      ),
    }),
    async onSubmit() {
      await sync.deleteRecord('patients', patient);
      onDeleted();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('patients.delete')}
      subtitle={patient.name}
      submitLabel={t('account.patientDeletion.submit')}
      submitVariant="danger"
      guardsEdits={false}
    >
      <DeletionSummary
        title={t('account.irreversible')}
        paragraphs={[
          t('account.patientDeletion.effect'),
          ...(patient.linkedUserId ? [t('account.patientDeletion.linkedEffect')] : []),
        ]}
      />
      <RetentionNotice />
      <RowGroup>
        <PatientExportRow patient={patient} />
      </RowGroup>
      <Card>
        <FormText
          name="typedName"
          label={t('account.patientDeletion.typeName')}
          hint={patient.name}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          isLast
        />
      </Card>
    </FormScreen>
  );
}

export function PatientDeletionScreen({ route, navigation }: ScreenProps<'PatientDeletion'>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const patient = useRecord('patients', route.params.patientId);
  const [isDeleted, setIsDeleted] = useState(false);

  // An effect, so that the patient form underneath has stopped guarding its edits.
  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);

  function handleDeleted() {
    showToast(t('account.patientDeletion.done'));
    setIsDeleted(true);
  }

  if (!patient) {
    return <PlaceholderScreen title={t('patients.delete')} isLoading={patient === undefined} />;
  }
  return <PatientDeletionForm patient={patient} onDeleted={handleDeleted} />;
}
