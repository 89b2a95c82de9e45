import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { IconButton } from '../../components/IconButton';
import { PatientRow } from '../../components/patients/PatientRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { filterByName } from '../../helpers/text';
import { useIsDownloading } from '../../hooks/useRecords';
import { useSortedPatients } from '../../hooks/useSortedPatients';
import { PatientsEmptyState, type PatientFilter } from './PatientsEmptyState';

const FILTERS = ['active', 'archived'] as const;

export function PatientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PatientFilter>('active');
  const patients = useSortedPatients(filter === 'archived');
  const isDownloading = useIsDownloading();
  const openNewPatient = () => navigation.navigate('PatientForm', {});

  const emptyState =
    !patients || isDownloading ? (
      <Skeleton rowCount={6} />
    ) : (
      <PatientsEmptyState
        filter={filter}
        query={query}
        onChangeFilter={setFilter}
        onAdd={openNewPatient}
      />
    );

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
        emptyState={emptyState}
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
