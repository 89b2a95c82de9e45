import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import { buildPatientHistory, type HistoryEntry } from '../../domain/patientHistory';
import { findActivePlan } from '../../domain/planVersions';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Patient } from '../../types/records';
import { ConsultationHistoryRow } from '../consultations/ConsultationHistoryRow';
import { AssessmentHistoryRow } from './AssessmentHistoryRow';
import { PlanHistoryRow } from './PlanHistoryRow';
import { Timeline } from './Timeline';

export function HistoryTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useFormatter();
  const consultations = usePatientRecords('consultations', patient.id);
  const assessments = usePatientRecords('assessments', patient.id);
  const plans = usePatientRecords('plans', patient.id);
  const entries = useMemo(
    () =>
      consultations &&
      assessments &&
      plans &&
      buildPatientHistory({ consultations, assessments, plans }, timeZone),
    [consultations, assessments, plans, timeZone],
  );
  const activePlanId = findActivePlan(plans ?? [])?.id;

  function renderRow({ kind, record }: HistoryEntry) {
    switch (kind) {
      case 'consultation':
        return <ConsultationHistoryRow consultation={record} />;
      case 'assessment':
        return <AssessmentHistoryRow assessment={record} />;
      case 'plan':
        return <PlanHistoryRow plan={record} isActive={record.id === activePlanId} />;
    }
  }

  if (!entries) {
    return (
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    );
  }
  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{
            icon: 'plus',
            label: t('assessments.new'),
            onPress: () => navigation.navigate('AssessmentForm', { patientId: patient.id }),
          }}
        />
      </ScrollContent>
    );
  }
  return <Timeline entries={entries} renderRow={renderRow} />;
}
