import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { createFileStem } from '../../helpers/fileName';
import { useProfile } from '../../hooks/useRecords';
import type { ProgressListener } from '../../sync/exportReader';
import { renderPracticeDocument } from './export/documentExport';
import { serializePractice } from './export/jsonExport';
import { ExportRow } from './ExportRow';

export function PracticeExportRow() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = useAdapters();
  const { state } = useSyncClient();
  const profile = useProfile();
  const fileStem = createFileStem(t('common.appName'), profile.name, formatter.today);

  // A large practice runs to thousands of pages, which is too many for the phone's PDF renderer.
  async function shareDocument(onProgress: ProgressListener) {
    const { markup } = await renderPracticeDocument({ t, formatter }, profile, state, onProgress);
    await sharing.shareFile({
      fileName: `${fileStem}.html`,
      mimeType: 'text/html',
      content: markup,
    });
  }

  async function shareData(onProgress: ProgressListener) {
    const content = await serializePractice(state, profile, onProgress);
    await sharing.shareFile({
      fileName: `${fileStem}.json`,
      mimeType: 'application/json',
      content,
    });
  }

  return (
    <ExportRow
      title={t('account.export.practice')}
      caption={t('account.export.practiceCaption')}
      documentFormat={{
        label: t('account.export.html'),
        caption: t('account.export.htmlCaption'),
        icon: 'file-document-outline',
      }}
      shareDocument={shareDocument}
      shareData={shareData}
    />
  );
}
