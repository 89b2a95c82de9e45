import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import type { Patient } from '../../types/records';
import { PatientExportRow } from '../account/PatientExportRow';
import { useArchiveToggle } from './useArchiveToggle';

/** Archiving, export and deletion, at the end of the patient form. */
export function PatientRecordActions({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleArchived = useArchiveToggle(patient);
  return (
    <RowGroup>
      <ListRow
        title={t(patient.archived ? 'patients.restore' : 'patients.archive')}
        caption={t(patient.archived ? 'patients.restoreCaption' : 'patients.archiveCaption')}
        leading={
          <IconDisc icon={patient.archived ? 'archive-arrow-up-outline' : 'archive-outline'} />
        }
        onPress={toggleArchived}
      />
      <PatientExportRow patient={patient} />
      <ListRow
        title={t('patients.delete')}
        titleColor="danger"
        leading={<IconDisc icon="trash-can-outline" tone="danger" />}
        hasChevron
        onPress={() => navigation.navigate('PatientDeletion', { patientId: patient.id })}
      />
    </RowGroup>
  );
}
