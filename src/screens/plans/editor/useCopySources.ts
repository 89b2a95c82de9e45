import { useMemo } from 'react';
import { sortByName } from '../../../helpers/text';
import { useCollection, usePracticeRecords } from '../../../hooks/useRecords';
import { PLAN_TARGETS, PRACTICE_KEYS } from '../../../sync/collections';
import type { Patient } from '../../../types/records';

/** The active patients other than `patientId` who have a plan; undefined while loading. */
export function useCopySources(patientId: string): Patient[] | undefined {
  const patients = usePracticeRecords('patients');
  const planTargets = useCollection(PLAN_TARGETS, PRACTICE_KEYS);
  return useMemo(() => {
    if (!patients || !planTargets) {
      return undefined;
    }
    const idsWithPlan = new Set(planTargets.map(plan => plan.patientId));
    idsWithPlan.delete(patientId);
    return sortByName(patients.filter(({ id, archived }) => !archived && idsWithPlan.has(id)));
  }, [patients, planTargets, patientId]);
}
