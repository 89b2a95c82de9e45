import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { RowGroup } from './Card';

/** The loading state of a list or a form. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.disc]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.caption]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: 8 },
  shape: { borderRadius: radii.pill, backgroundColor: colors.divider },
  disc: { width: 40, height: 40 },
  title: { width: '60%', height: 12 },
  caption: { width: '38%', height: 10 },
});
