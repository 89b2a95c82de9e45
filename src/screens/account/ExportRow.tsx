import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { colors } from '../../constants/theme';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { ProgressListener } from '../../sync/exportReader';

type ShareExport = (onProgress: ProgressListener) => Promise<void>;

interface Props {
  title: string;
  caption: string;
  documentFormat: Omit<MenuAction, 'onPress'>;
  shareDocument: ShareExport;
  shareData: ShareExport;
}

/** A row that asks for the format of an export, and shows progress while it is made. */
export function ExportRow({ title, caption, documentFormat, shareDocument, shareData }: Props) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { state } = useSyncClient();
  const [isChoosing, setIsChoosing] = useState(false);
  const [percent, setPercent] = useState(0);
  const progressCaption =
    percent > 0 ? t('account.export.progress', { percent }) : t('account.export.preparing');

  const { run: runExport, isRunning } = useAction(async (shareExport: ShareExport) => {
    setPercent(0);
    const canExport =
      state.snapshots.getState().hasSynced ||
      (await askConfirmation({
        title: t('account.export.incompleteTitle'),
        message: t('account.export.incompleteMessage'),
        confirmLabel: t('account.export.exportAnyway'),
      }));
    if (canExport) {
      await shareExport(setPercent);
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
            { ...documentFormat, onPress: () => void runExport(shareDocument) },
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
