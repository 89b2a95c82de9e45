import { CommonActions } from '@react-navigation/native';
import type { IconName } from '../../components/Icon';
import type { Mutation } from '../../sync/mutations';
import type { Routes } from '../../types/navigation';
import type { WritableResource } from '../../types/records';

export const RESOURCE_ICONS: Record<WritableResource, IconName> = {
  profiles: 'cog-outline',
  patients: 'account-outline',
  foods: 'food-apple-outline',
  planTemplates: 'file-document-multiple-outline',
  plans: 'silverware-fork-knife',
  assessments: 'scale-bathroom',
  appointments: 'calendar-blank-outline',
  payments: 'wallet-outline',
  consultations: 'microphone-outline',
};

function createNavigation<Name extends keyof Routes>(name: Name, params: Routes[Name]) {
  return CommonActions.navigate(name, params);
}

/** The action that opens the mutation's record for editing, if it has a screen. */
export function getEditRoute({ action, resource, record }: Mutation) {
  const { id, patientId = '' } = record;
  const routes = {
    profiles: createNavigation('Settings', undefined),
    patients: createNavigation('PatientForm', { patientId: id }),
    foods: createNavigation('FoodForm', { foodId: id }),
    planTemplates: null,
    plans: createNavigation('PlanVersion', { patientId, planId: id }),
    assessments: createNavigation('AssessmentForm', { patientId, assessmentId: id }),
    appointments: createNavigation('AppointmentForm', { patientId, appointmentId: id }),
    payments: createNavigation('PaymentForm', { patientId, paymentId: id }),
    consultations: createNavigation('Consultation', { patientId, consultationId: id }),
  };
  return action === 'delete' ? null : routes[resource];
}
