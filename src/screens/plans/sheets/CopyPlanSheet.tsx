import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PatientRow } from '../../../components/patients/PatientRow';
import { SearchSheet } from '../../../components/SearchSheet';
import { Skeleton } from '../../../components/Skeleton';
import { sortByName } from '../../../helpers/text';
import { useCollection, usePracticeRecords } from '../../../hooks/useRecords';
import { PLAN_TARGETS, PRACTICE_KEYS } from '../../../sync/collections';
import type { Patient } from '../../../types/records';

interface Props {
  /** The patient whose plan is being edited. */
  patientId: string;
  onSelect(patient: Patient): void;
  onClose(): void;
}

/** Lists the other active patients who have a plan. */
export function CopyPlanSheet({ patientId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const patients = usePracticeRecords('patients');
  const planTargets = useCollection(PLAN_TARGETS, PRACTICE_KEYS);
  const sources = useMemo(() => {
    const idsWithPlan = new Set(planTargets?.map(plan => plan.patientId));
    idsWithPlan.delete(patientId);
    return sortByName(
      patients?.filter(({ id, archived }) => !archived && idsWithPlan.has(id)) ?? [],
    );
  }, [patients, planTargets, patientId]);

  return (
    <SearchSheet
      title={t('planTools.copy.start')}
      items={sources}
      onClose={onClose}
      renderRow={(patient, closeSheet) => (
        <PatientRow patient={patient} onPress={() => closeSheet(() => onSelect(patient))} />
      )}
      renderEmptyState={closeSheet =>
        patients && planTargets ? (
          <EmptyState
            title={t('planTools.copy.emptyTitle')}
            message={t('planTools.copy.emptyMessage')}
            action={{ label: t('planTools.backToPlan'), onPress: closeSheet }}
          />
        ) : (
          <Skeleton />
        )
      }
    />
  );
}
