import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { createFileStem } from '../../helpers/fileName';
import { useProfile } from '../../hooks/useRecords';
import { renderPracticeDocument } from './export/documentExport';
import { serializePractice } from './export/jsonExport';
import { ExportRow } from './ExportRow';

export function PracticeExportRow() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { state } = useSyncClient();
  const profile = useProfile();
  return (
    <ExportRow
      title={t('account.export.practice')}
      caption={t('account.export.practiceCaption')}
      fileStem={createFileStem(t('common.appName'), profile.name, formatter.today)}
      // A large practice has thousands of pages, which is too many for the phone's PDF renderer.
      documentFormat="html"
      renderDocument={onProgress =>
        renderPracticeDocument({ t, formatter }, profile, state, onProgress)
      }
      serializeData={onProgress => serializePractice(state, profile, onProgress)}
    />
  );
}
