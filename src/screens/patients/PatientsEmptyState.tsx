import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoSearchResults } from '../../components/SearchSheet';
import { filterByName } from '../../helpers/text';
import { usePracticeRecords } from '../../hooks/useRecords';

export type PatientFilter = 'active' | 'archived';

interface Props {
  filter: PatientFilter;
  query: string;
  onChangeFilter(filter: PatientFilter): void;
  onAdd(): void;
}

/** Shown when no patient matches both `filter` and `query`. */
export function PatientsEmptyState({ filter, query, onChangeFilter, onAdd }: Props) {
  const { t } = useTranslation();
  const patients = usePracticeRecords('patients') ?? [];

  if (query.trim() && patients.length > 0) {
    // Without this hint, a returning patient would be registered a second time.
    const otherFilter = filter === 'active' ? 'archived' : 'active';
    const count = filterByName(patients, query).length;
    return count === 0 ? (
      <NoSearchResults />
    ) : (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t(`patients.matches.${otherFilter}`, { count })}
        action={{ label: t('patients.matches.show'), onPress: () => onChangeFilter(otherFilter) }}
      />
    );
  }
  if (filter === 'archived') {
    return (
      <EmptyState
        title={t('patients.emptyArchive.title')}
        message={t('patients.emptyArchive.message')}
      />
    );
  }
  const state = patients.length > 0 ? 'allArchived' : 'empty';
  return (
    <EmptyState
      title={t(`patients.${state}.title`)}
      message={t(`patients.${state}.message`)}
      action={{ label: t('common.add'), icon: 'plus', onPress: onAdd }}
    />
  );
}
