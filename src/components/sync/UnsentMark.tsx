import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useRecordSyncState } from '../../hooks/useQueue';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A line for a `ListRow` whose record has changes that the server lacks. */
export function UnsentMark({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const syncState = useRecordSyncState(recordId);
  if (syncState === 'synced') {
    return null;
  }
  const hasFailed = syncState === 'failed';
  const color = hasFailed ? 'danger' : 'warning';
  return (
    <View style={styles.mark}>
      <Icon
        name={hasFailed ? 'alert-circle-outline' : 'cloud-upload-outline'}
        size={14}
        color={colors[color]}
      />
      <AppText variant="small" color={color} style={styles.label}>
        {t(`sync.mark.${syncState}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { marginTop: 2, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
