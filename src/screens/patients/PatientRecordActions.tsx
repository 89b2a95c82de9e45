import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { PatientExportRow } from '../account/PatientExportRow';

/** Archiving, export and deletion, at the end of the patient form. */
export function PatientRecordActions({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncClient();
  const { showToast } = useFeedback();
  const patient = useRecord('patients', patientId);
  const toggleArchived = useAction(async () => {
    if (patient) {
      await sync.updateRecord('patients', patient, { archived: !patient.archived });
      showToast(t(patient.archived ? 'patients.restored' : 'patients.archived'));
    }
  });
  if (!patient) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={t(patient.archived ? 'patients.restore' : 'patients.archive')}
        caption={t(patient.archived ? 'patients.restoreCaption' : 'patients.archiveCaption')}
        leading={
          <IconDisc icon={patient.archived ? 'archive-arrow-up-outline' : 'archive-outline'} />
        }
        onPress={toggleArchived.run}
      />
      <PatientExportRow patient={patient} />
      <ListRow
        title={t('patients.delete')}
        titleColor="danger"
        leading={<IconDisc icon="trash-can-outline" tone="danger" />}
        hasChevron
        onPress={() => navigation.navigate('PatientDeletion', { patientId })}
      />
    </RowGroup>
  );
}
