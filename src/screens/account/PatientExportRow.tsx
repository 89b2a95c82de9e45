import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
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
  const { sharing } = useAdapters();
  const { state } = useSyncClient();
  const profile = useProfile();
  const fileStem = createFileStem(t('account.export.recordFile'), patient.name, formatter.today);

  async function shareDocument() {
    const record = await readPatientRecord(state, patient);
    await sharing.sharePdf(fileStem, renderPatientDocument(t, formatter, profile, record));
  }

  async function shareData() {
    await sharing.shareFile({
      fileName: `${fileStem}.json`,
      mimeType: 'application/json',
      content: serializePatient(profile, await readPatientRecord(state, patient)),
    });
  }

  return (
    <ExportRow
      title={t('account.export.patient')}
      caption={t('account.export.patientCaption')}
      documentFormat="pdf"
      shareDocument={shareDocument}
      shareData={shareData}
    />
  );
}
