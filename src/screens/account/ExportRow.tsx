import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { colors } from '../../constants/theme';
import { useAdapters } from '../../context/AdaptersContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import type { Html } from '../../helpers/html';
import { useAction } from '../../hooks/useAction';
import type { ProgressListener } from '../../sync/exportReader';

interface Props {
  title: string;
  caption: string;
  fileStem: string;
  documentFormat: 'pdf' | 'html';
  renderDocument(onProgress: ProgressListener): Promise<Html>;
  serializeData(onProgress: ProgressListener): Promise<string>;
}

/** A row that asks for the format of an export, and shows progress while it is made. */
export function ExportRow(props: Props) {
  const { title, caption, fileStem, documentFormat, renderDocument, serializeData } = props;
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { sharing } = useAdapters();
  const { state } = useSyncClient();
  const [isChoosing, setIsChoosing] = useState(false);
  const [percent, setPercent] = useState(0);
  const progressCaption =
    percent > 0 ? t('account.export.progress', { percent }) : t('account.export.preparing');

  async function shareDocument() {
    const document = await renderDocument(setPercent);
    await (documentFormat === 'pdf'
      ? sharing.sharePdf(fileStem, document)
      : sharing.shareFile({
          fileName: `${fileStem}.html`,
          mimeType: 'text/html',
          content: document.markup,
        }));
  }

  async function shareData() {
    const content = await serializeData(setPercent);
    await sharing.shareFile({
      fileName: `${fileStem}.json`,
      mimeType: 'application/json',
      content,
    });
  }

  const { run: runExport, isRunning } = useAction(async (shareExport: () => Promise<void>) => {
    setPercent(0);
    const canExport =
      state.snapshots.getState().hasSynced ||
      (await askConfirmation({
        title: t('account.export.incompleteTitle'),
        message: t('account.export.incompleteMessage'),
        confirmLabel: t('account.export.exportAnyway'),
      }));
    if (canExport) {
      await shareExport();
    }
  });

  return (
    <>
      <ListRow
        title={title}
        caption={isRunning ? progressCaption : caption}
        leading={<IconDisc icon="export-variant" />}
        trailing={isRunning && <ActivityIndicator color={colors.primary} aria-hidden />}
        hasChevron={!isRunning}
        onPress={() => setIsChoosing(!isRunning)}
      />
      {isChoosing && (
        <MenuSheet
          title={title}
          onClose={() => setIsChoosing(false)}
          actions={[
            {
              label: t(`account.export.${documentFormat}`),
              caption: t(`account.export.${documentFormat}Caption`),
              icon: 'file-document-outline',
              onPress: () => void runExport(shareDocument),
            },
            {
              label: t('account.export.json'),
              caption: t('account.export.jsonCaption'),
              icon: 'code-json',
              onPress: () => void runExport(shareData),
            },
          ]}
        >
          <Notice tone="info" icon="shield-alert-outline">
            {t('account.export.sensitive')}
          </Notice>
        </MenuSheet>
      )}
    </>
  );
}
