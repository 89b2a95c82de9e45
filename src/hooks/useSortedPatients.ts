import { useMemo } from 'react';
import { sortByName } from '../helpers/text';
import type { Patient } from '../types/records';
import { usePracticeRecords } from './useRecords';

export function useSortedPatients(isArchived: boolean): Patient[] | undefined {
  const patients = usePracticeRecords('patients');
  return useMemo(
    () => patients && sortByName(patients.filter(patient => patient.archived === isArchived)),
    [patients, isArchived],
  );
}
