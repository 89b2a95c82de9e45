import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { useContentBottomPadding } from '../../components/Screen';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { HistoryEntry } from '../../domain/patientHistory';

const MARKER_SIZE = 12;

interface Props {
  /** Newest first. */
  entries: readonly HistoryEntry[];
  renderRow(entry: HistoryEntry): ReactElement;
}

/** A virtualised column of cards along a vertical axis that marks each month. */
export function Timeline({ entries, renderRow }: Props) {
  const { formatDate } = useFormatter();
  const paddingBottom = useContentBottomPadding();

  function renderItem({ item, index }: { item: HistoryEntry; index: number }) {
    const startsMonth = item.date.slice(0, 7) !== entries[index - 1]?.date.slice(0, 7);
    return (
      <View>
        {startsMonth && (
          <View style={styles.month}>
            <View style={styles.marker} />
            <AppText variant="label" color="primary" role="heading">
              {formatDate(item.date, 'monthYear')}
            </AppText>
          </View>
        )}
        <View style={styles.entry}>
          <RowGroup>{renderRow(item)}</RowGroup>
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.record.id}
      getItemType={entry => entry.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  entry: {
    marginLeft: MARKER_SIZE / 2 - 1,
    paddingLeft: spacing.sm,
    paddingTop: 2,
    paddingBottom: 8,
    borderLeftWidth: 2,
    borderLeftColor: colors.primaryOutline,
  },
});
