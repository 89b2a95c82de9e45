import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { GrowingTextInput } from '../../components/consultations/GrowingTextInput';
import { useFormField } from '../../components/form/Form';
import { FormSection } from '../../components/form/FormSection';
import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import {
  joinTranscript,
  searchTranscript,
  splitTranscript,
  type TranscriptMatch,
} from '../../domain/transcriptPages';

interface PagerProps {
  /** The indexes of the pages that the arrows visit, ascending. */
  pageIndexes: number[];
  pageIndex: number;
  pageCount: number;
  onChange(pageIndex: number): void;
}

function Pager({ pageIndexes, pageIndex, pageCount, onChange }: PagerProps) {
  const { t } = useTranslation();
  const renderArrow = (direction: 'previous' | 'next', targetIndex: number | undefined) => (
    <Touchable
      aria-label={t(`consultations.editor.${direction}Page`)}
      disabled={targetIndex === undefined}
      onPress={() => onChange(targetIndex ?? pageIndex)}
      style={styles.arrow}
    >
      <Icon name={direction === 'next' ? 'chevron-right' : 'chevron-left'} />
    </Touchable>
  );
  return (
    <View style={styles.pager}>
      {renderArrow('previous', pageIndexes.filter(index => index < pageIndex).at(-1))}
      <AppText variant="label" align="center" aria-live="polite" style={styles.pageLabel}>
        {t('consultations.editor.page', { number: pageIndex + 1, total: pageCount })}
      </AppText>
      {renderArrow(
        'next',
        pageIndexes.find(index => index > pageIndex),
      )}
    </View>
  );
}

function SearchResult({ matchCount, match }: { matchCount: number; match?: TranscriptMatch }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.result}>
      <AppText variant="smallLabel" color="secondaryText">
        {matchCount > 0
          ? t('consultations.editor.matchCount', { count: matchCount })
          : t('common.noResults')}
      </AppText>
      {match && (
        <AppText variant="caption" color="secondaryText">
          …{match.before}
          <AppText variant="label" color="primary" style={styles.highlight}>
            {match.match}
          </AppText>
          {match.after}…
        </AppText>
      )}
      <Divider />
    </View>
  );
}

/** The form's `transcript` field, one page at a time. During a search, paging skips to matches. */
export function TranscriptSection() {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField('transcript');
  // Page boundaries stay fixed while editing, so that text never moves under the cursor.
  const [initialPages] = useState(() => splitTranscript(value));
  const [pages, setPages] = useState(initialPages);
  const [pageIndex, setPageIndex] = useState(0);
  const [query, setQuery] = useState('');
  const searchedPages = useDeferredValue(pages);
  const matches = useMemo(() => searchTranscript(searchedPages, query), [searchedPages, query]);

  function handleSearch(nextQuery: string) {
    setQuery(nextQuery);
    setPageIndex(searchTranscript(pages, nextQuery)[0]?.pageIndex ?? pageIndex);
  }

  function handleEdit(text: string) {
    const nextPages = pages.map((page, index) => (index === pageIndex ? text : page));
    setPages(nextPages);
    setValue(joinTranscript(nextPages, initialPages));
  }

  const label = t('consultations.fields.transcript');
  return (
    <FormSection title={label} icon="text-recognition">
      {pages.length > 1 && (
        <>
          <SearchField
            label={t('consultations.editor.search')}
            value={query}
            onChange={handleSearch}
          />
          {query.trim() !== '' && (
            <SearchResult
              matchCount={matches.length}
              match={matches.find(match => match.pageIndex === pageIndex)}
            />
          )}
          <Pager
            pageIndexes={
              matches.length > 0 ? matches.map(match => match.pageIndex) : [...pages.keys()]
            }
            pageIndex={pageIndex}
            pageCount={pages.length}
            onChange={setPageIndex}
          />
        </>
      )}
      <GrowingTextInput
        key={pageIndex}
        label={label}
        value={pages[pageIndex]}
        error={error}
        onChangeText={handleEdit}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pageLabel: { flex: 1 },
  arrow: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  result: { gap: spacing.xs },
  highlight: { backgroundColor: colors.primaryTint },
});
