import { useTranslation } from 'react-i18next';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { findActivePlan } from '../../domain/planVersions';
import { usePatientRecords, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { useStoredDraft } from './editor/planDraft';
import { PlanEditor } from './editor/PlanEditor';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const patient = useRecord('patients', patientId);
  const plans = usePatientRecords('plans', patientId);
  const storedDraft = useStoredDraft(patientId);
  if (!patient || !plans || storedDraft === undefined) {
    return <PlaceholderScreen title={t('plans.plan')} isLoading={patient !== null} />;
  }
  return (
    <PlanEditor patient={patient} activePlan={findActivePlan(plans)} storedDraft={storedDraft} />
  );
}
