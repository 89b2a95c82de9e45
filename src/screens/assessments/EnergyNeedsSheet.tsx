import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { Sheet, type CloseSheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import { findLatestAssessment } from '../../domain/assessmentOrder';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Patient } from '../../types/records';
import { EnergyNeedsForm } from './EnergyNeedsForm';

interface Props {
  patient: Patient;
  /** Called after the sheet has closed, with an integer that a plan accepts as its target. */
  onApply(kcalTarget: number): void;
  onClose(): void;
}

/** Estimates a daily energy target from the patient's latest assessment. */
export function EnergyNeedsSheet({ patient, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatValue } = useMeasureFormatter();
  const assessments = usePatientRecords('assessments', patient.id);
  const latest = assessments && findLatestAssessment(assessments);

  function renderContent(closeSheet: CloseSheet) {
    if (latest) {
      return (
        <EnergyNeedsForm
          patient={patient}
          assessment={latest}
          onApply={kcalTarget => closeSheet(() => onApply(kcalTarget))}
        />
      );
    }
    const openAssessmentForm = () =>
      navigation.navigate('AssessmentForm', { patientId: patient.id });
    return (
      <ScrollContent>
        {assessments ? (
          <EmptyState
            title={t('energyNeeds.empty.title')}
            message={t('energyNeeds.empty.message')}
            action={{
              icon: 'plus',
              label: t('assessments.new'),
              onPress: () => closeSheet(openAssessmentForm),
            }}
          />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    );
  }

  const subtitle =
    latest &&
    t('energyNeeds.basis', {
      weight: formatValue('weightKg', latest.weightKg),
      height: formatValue('heightCm', latest.heightCm),
      date: formatDate(latest.date),
    });
  return (
    <Sheet isTall title={t('energyNeeds.title')} subtitle={subtitle} onClose={onClose}>
      {renderContent}
    </Sheet>
  );
}
