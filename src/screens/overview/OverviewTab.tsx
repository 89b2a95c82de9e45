import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { AllergyNotice } from '../../components/patients/AllergyNotice';
import { ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { findActivePlan } from '../../domain/planVersions';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Patient } from '../../types/records';
import { InviteCard } from '../invites/InviteCard';
import { useArchiveToggle } from '../patients/useArchiveToggle';
import { NextAppointmentRow } from '../schedule/NextAppointmentRow';
import { ActivePlanRow } from './ActivePlanRow';
import { BodySummary } from './BodySummary';
import { PatientDetails } from './PatientDetails';
import { QuickActions } from './QuickActions';

export function OverviewTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const assessments = usePatientRecords('assessments', patient.id);
  const plans = usePatientRecords('plans', patient.id);
  const toggleArchived = useArchiveToggle(patient);
  if (!assessments || !plans) {
    return (
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {patient.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title={t('overview.archived.title')}
          onPress={toggleArchived}
        >
          {t('overview.archived.message')}
        </Notice>
      )}
      <BodySummary patient={patient} assessments={assessments} />
      <QuickActions patient={patient} />
      <AllergyNotice patient={patient} />
      <RowGroup>
        <ActivePlanRow patientId={patient.id} plan={findActivePlan(plans)} />
        <NextAppointmentRow patient={patient} />
      </RowGroup>
      <InviteCard patient={patient} />
      <PatientDetails patient={patient} />
    </ScrollContent>
  );
}
