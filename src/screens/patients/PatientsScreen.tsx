import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PatientRow } from '../../components/patients/PatientRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { NoSearchResults } from '../../components/SearchSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { filterByName } from '../../helpers/text';
import { useIsDownloading } from '../../hooks/useRecords';
import { useSortedPatients } from '../../hooks/useSortedPatients';

const FILTERS = ['active', 'archived'] as const;

export function PatientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const patients = useSortedPatients(filter === 'archived');
  const isDownloading = useIsDownloading();
  const openNewPatient = () => navigation.navigate('PatientForm', {});

  function renderEmptyState() {
    if (!patients || isDownloading) {
      return <Skeleton rowCount={6} />;
    }
    if (patients.length > 0) {
      return <NoSearchResults />;
    }
    if (filter === 'archived') {
      return (
        <EmptyState
          title={t('patients.emptyArchive.title')}
          message={t('patients.emptyArchive.message')}
        />
      );
    }
    return (
      <EmptyState
        title={t('patients.empty.title')}
        message={t('patients.empty.message')}
        action={{ label: t('common.add'), icon: 'plus', onPress: openNewPatient }}
      />
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('patients.title')}
          actions={
            <IconButton
              icon="account-plus-outline"
              label={t('patients.new')}
              onPress={openNewPatient}
            />
          }
        />
      }
      toolbar={
        <>
          <SearchField label={t('common.searchByName')} value={query} onChange={setQuery} />
          <SegmentedControl
            options={FILTERS.map(value => ({ value, label: t(`patients.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <CardList
        scrollResetKey={filter + query}
        items={filterByName(patients ?? [], query)}
        getKey={patient => patient.id}
        emptyState={renderEmptyState()}
        renderRow={patient => (
          <PatientRow
            patient={patient}
            onPress={() => navigation.navigate('PatientDetail', { patientId: patient.id })}
          />
        )}
      />
    </Screen>
  );
}
