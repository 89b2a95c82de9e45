import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSortedPatients } from '../../hooks/useSortedPatients';
import type { Patient } from '../../types/records';
import { EmptyState } from '../EmptyState';
import { SearchSheet } from '../SearchSheet';
import { PatientRow } from './PatientRow';

interface Props {
  onSelect(patient: Patient): void;
  onClose(): void;
}

/** Lists the active patients. */
export function PatientPickerSheet({ onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patients = useSortedPatients(false);
  if (!patients) {
    return null;
  }
  return (
    <SearchSheet
      title={t('patients.choose')}
      items={patients}
      onClose={onClose}
      renderRow={(patient, closeSheet) => (
        <PatientRow patient={patient} onPress={() => closeSheet(() => onSelect(patient))} />
      )}
      renderEmptyState={closeSheet => (
        <EmptyState
          title={t('patients.empty.title')}
          message={t('patients.empty.message')}
          action={{
            label: t('patients.new'),
            icon: 'plus',
            onPress: () => closeSheet(() => navigation.navigate('PatientForm', {})),
          }}
        />
      )}
    />
  );
}
