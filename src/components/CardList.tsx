import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Divider } from './Card';
import { useContentBottomPadding } from './Screen';

interface Props<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown instead of the card when there is no item. */
  emptyState?: ReactElement;
  /** The list returns to its top when this changes, as with a search query. */
  scrollResetKey?: string;
}

/** A virtualised list drawn as one card. It fills the space that is left on its screen. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  scrollResetKey,
}: Props<Item>) {
  const paddingBottom = useContentBottomPadding();
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.card, paddingBottom: spacing.card },
  footer: { gap: spacing.card, paddingTop: spacing.card },
  row: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
