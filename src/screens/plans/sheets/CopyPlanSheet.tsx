import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PatientRow } from '../../../components/patients/PatientRow';
import { SearchSheet } from '../../../components/SearchSheet';
import { Skeleton } from '../../../components/Skeleton';
import type { Patient } from '../../../types/records';
import { useCopySources } from '../editor/useCopySources';

interface Props {
  /** The patient whose plan is being edited. */
  patientId: string;
  onSelect(patient: Patient): void;
  onClose(): void;
}

export function CopyPlanSheet({ patientId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const sources = useCopySources(patientId);

  return (
    <SearchSheet
      title={t('planTools.copy.start')}
      items={sources ?? []}
      onClose={onClose}
      renderRow={(patient, closeSheet) => (
        <PatientRow patient={patient} onPress={() => closeSheet(() => onSelect(patient))} />
      )}
      renderEmptyState={closeSheet =>
        sources ? (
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
