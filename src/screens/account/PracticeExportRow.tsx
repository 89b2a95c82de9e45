import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { createFileStem } from '../../helpers/fileName';
import { useProfile } from '../../hooks/useRecords';
import { writePracticeDocument } from './export/documentExport';
import { writePracticeData } from './export/jsonExport';
import type { PracticeExport } from './export/practiceExport';
import { ExportRow } from './ExportRow';
import type { ShareExport } from './useExport';

const MIME_TYPES = { html: 'text/html', json: 'application/json' };

export function PracticeExportRow() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = useAdapters();
  const { state } = useSyncClient();
  const profile = useProfile();
  const fileStem = createFileStem(t('common.appName'), profile.name, formatter.today);

  function createShare(
    extension: keyof typeof MIME_TYPES,
    writeFile: (practiceExport: PracticeExport) => Promise<void>,
  ): ShareExport {
    return (onProgress, signal) =>
      sharing.shareStreamedFile({
        fileName: `${fileStem}.${extension}`,
        mimeType: MIME_TYPES[extension],
        writeContent: appendText => writeFile({ state, profile, appendText, onProgress, signal }),
      });
  }

  return (
    <ExportRow
      title={t('account.export.practice')}
      caption={t('account.export.practiceCaption')}
      // A large practice has thousands of pages, which is too many for the phone's PDF renderer.
      documentFormat="html"
      shareDocument={createShare('html', practiceExport =>
        writePracticeDocument(t, formatter, practiceExport),
      )}
      shareData={createShare('json', writePracticeData)}
    />
  );
}
