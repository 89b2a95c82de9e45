import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { filterByName } from '../../helpers/text';
import { useSortedPatients } from '../../hooks/useSortedPatients';
import type { PatientTaskRoute } from '../../types/navigation';
import type { Patient } from '../../types/records';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { SearchSheet } from '../SearchSheet';
import { PatientRow } from './PatientRow';

/** Keeps a returning patient from being registered a second time. */
function ArchivedMatchNotice({ query }: { query: string }) {
  const { t } = useTranslation();
  const archivedPatients = useSortedPatients(true) ?? [];
  const count = filterByName(archivedPatients, query).length;
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="archive-outline"
      title={`${t('patients.matches.archived', { count })}.`}
    >
      {t('patients.matches.restoreHint')}
    </Notice>
  );
}

interface Props {
  /** The screen that receives a patient who is created from the picker, as `patientId`. */
  nextRoute: PatientTaskRoute;
  onSelect(patient: Patient): void;
  onClose(): void;
}

/** Lists the active patients. */
export function PatientPickerSheet({ nextRoute, onSelect, onClose }: Props) {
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
      renderHeader={(query, closeSheet) => (
        <>
          {filterByName(patients, query).length === 0 && <ArchivedMatchNotice query={query} />}
          <Button
            variant="outline"
            icon="account-plus-outline"
            label={t('patients.new')}
            onPress={() =>
              closeSheet(() =>
                navigation.navigate('PatientForm', { initialName: query.trim(), nextRoute }),
              )
            }
          />
        </>
      )}
      renderRow={(patient, closeSheet) => (
        <PatientRow patient={patient} onPress={() => closeSheet(() => onSelect(patient))} />
      )}
      renderEmptyState={() => (
        <EmptyState title={t('patients.empty.title')} message={t('patients.empty.message')} />
      )}
    />
  );
}
