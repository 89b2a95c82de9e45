import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { createFileStem } from '../../helpers/fileName';
import { useProfile } from '../../hooks/useRecords';
import { readPatientRecord } from '../../sync/exportReader';
import type { Patient } from '../../types/records';
import { renderPatientDocument } from './export/documentExport';
import { serializePatient } from './export/jsonExport';
import { ExportRow } from './ExportRow';

export function PatientExportRow({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { state } = useSyncClient();
  const profile = useProfile();
  const readRecord = () => readPatientRecord(state, patient);
  return (
    <ExportRow
      title={t('account.export.patient')}
      caption={t('account.export.patientCaption')}
      fileStem={createFileStem(t('account.export.recordFile'), patient.name, formatter.today)}
      documentFormat="pdf"
      renderDocument={async () =>
        renderPatientDocument({ t, formatter }, profile, await readRecord())
      }
      serializeData={async () => serializePatient(profile, await readRecord())}
    />
  );
}
