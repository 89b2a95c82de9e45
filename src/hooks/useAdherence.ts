import { useMemo } from 'react';
import { useFormatter } from '../context/FormatterContext';
import {
  ADHERENCE_DAY_COUNT,
  buildAdherenceDays,
  findLastSyncTime,
  listAlertDates,
  listBelowTargetAlerts,
  listRecentDates,
  type AdherenceDay,
  type BelowTargetAlert,
} from '../domain/adherence';
import { ACTIVITY_BY_DATE, PLAN_TARGETS, PRACTICE_KEYS } from '../sync/collections';
import type { Instant } from '../types/records';
import { useCollection, usePatientRecords, usePracticeRecords } from './useRecords';

interface PatientAdherence {
  /** The last 14 days, oldest first. */
  days: AdherenceDay[];
  lastSyncTime: Instant | null;
}

/** Undefined while the records load. */
export function usePatientAdherence(patientId: string): PatientAdherence | undefined {
  const { today } = useFormatter();
  const activity = usePatientRecords('activityDays', patientId);
  const plans = usePatientRecords('plans', patientId);
  return useMemo(
    () =>
      activity &&
      plans && {
        days: buildAdherenceDays(listRecentDates(today, ADHERENCE_DAY_COUNT), activity, plans),
        lastSyncTime: findLastSyncTime(activity),
      },
    [activity, plans, today],
  );
}

/** Undefined while the records load. */
export function useBelowTargetAlerts(): BelowTargetAlert[] | undefined {
  const { today } = useFormatter();
  const dates = useMemo(() => listAlertDates(today), [today]);
  const patients = usePracticeRecords('patients');
  const activity = useCollection(ACTIVITY_BY_DATE, dates);
  const plans = useCollection(PLAN_TARGETS, PRACTICE_KEYS);
  return useMemo(
    () => patients && activity && plans && listBelowTargetAlerts(dates, patients, activity, plans),
    [dates, patients, activity, plans],
  );
}
