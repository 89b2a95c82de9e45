import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/Disc';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { MeterBar } from '../../components/MeterBar';
import { Notice } from '../../components/Notice';
import { colors, spacing } from '../../constants/theme';
import { useExport, type ShareExport } from './useExport';

interface ProgressProps {
  title: string;
  /** 0 until the export has reported progress. */
  percent: number;
  onCancel(): void;
}

function ProgressRow({ title, percent, onCancel }: ProgressProps) {
  const { t } = useTranslation();
  if (percent === 0) {
    return (
      <ListRow
        title={title}
        caption={t('account.export.preparing')}
        leading={<IconDisc icon="export-variant" />}
        trailing={<ActivityIndicator color={colors.primary} aria-hidden />}
      />
    );
  }
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <ListRow
          title={title}
          caption={t('account.export.progress', { percent })}
          leading={<IconDisc icon="export-variant" />}
        >
          <MeterBar fraction={percent / 100} trackColor={colors.divider} />
        </ListRow>
      </View>
      <IconButton icon="close" label={t('account.export.cancel')} onPress={onCancel} />
    </View>
  );
}

interface Props {
  title: string;
  caption: string;
  documentFormat: 'pdf' | 'html';
  shareDocument: ShareExport;
  shareData: ShareExport;
}

/** A row that asks for the format of an export, and shows progress while it is made. */
export function ExportRow({ title, caption, documentFormat, shareDocument, shareData }: Props) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { runExport, cancelExport, isRunning, percent } = useExport();
  return (
    <>
      {isRunning ? (
        <ProgressRow title={title} percent={percent} onCancel={cancelExport} />
      ) : (
        <ListRow
          title={title}
          caption={caption}
          leading={<IconDisc icon="export-variant" />}
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
      )}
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

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1 },
});
