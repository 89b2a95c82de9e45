import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { filterByName } from '../helpers/text';
import { CardList } from './CardList';
import { EmptyState } from './EmptyState';
import { SearchField } from './SearchField';
import { Sheet, type CloseSheet } from './Sheet';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  renderRow(item: Item, closeSheet: CloseSheet): ReactElement;
  /** Scrolls above the list. */
  renderHeader?(query: string, closeSheet: CloseSheet): ReactNode;
  /** Shown when `items` is empty. */
  renderEmptyState?(closeSheet: CloseSheet): ReactElement;
  onClose(): void;
}

export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
    />
  );
}

/** One choice from a long list, searched by name. */
export function SearchSheet<Item extends { id: string; name: string }>(props: Props<Item>) {
  const { title, items, renderRow, renderHeader, renderEmptyState, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Sheet isTall title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <View style={styles.search}>
            <SearchField label={t('common.searchByName')} value={query} onChange={setQuery} />
          </View>
          <CardList
            scrollResetKey={query}
            items={filterByName(items, query)}
            getKey={item => item.id}
            renderRow={item => renderRow(item, closeSheet)}
            header={renderHeader?.(query, closeSheet)}
            emptyState={items.length === 0 ? renderEmptyState?.(closeSheet) : <NoSearchResults />}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.card },
});
