import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { Columns } from '../../components/Columns';
import { PatientPickerSheet } from '../../components/patients/PatientPickerSheet';
import { Sheet, type CloseSheet } from '../../components/Sheet';
import { spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';

const CHOICES = [
  { name: 'patient', icon: 'account-plus-outline', route: 'PatientForm' },
  { name: 'appointment', icon: 'calendar-plus', route: 'AppointmentForm' },
  { name: 'consultation', icon: 'microphone-outline', route: 'Consultation' },
  { name: 'assessment', icon: 'scale-bathroom', route: 'AssessmentForm' },
  { name: 'payment', icon: 'wallet-outline', route: 'PaymentForm' },
  { name: 'food', icon: 'food-apple-outline', route: 'FoodForm' },
] as const;

type CreationRoute = (typeof CHOICES)[number]['route'];
type PatientRoute = Extract<CreationRoute, 'Consultation' | 'AssessmentForm'>;

export function CreateSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const [patientRoute, setPatientRoute] = useState<PatientRoute | null>(null);
  /** Keeps this component mounted between the closing of the menu and the patient picker. */
  const isAwaitingPatient = useRef(false);

  function handleChoice(route: CreationRoute, closeSheet: CloseSheet) {
    if (route === 'Consultation' || route === 'AssessmentForm') {
      isAwaitingPatient.current = true;
      closeSheet(() => setPatientRoute(route));
    } else {
      closeSheet(() => navigation.navigate(route, {}));
    }
  }

  function handleMenuClose() {
    if (!isAwaitingPatient.current) {
      onClose();
    }
  }

  if (patientRoute) {
    return (
      <PatientPickerSheet
        nextRoute={patientRoute}
        onSelect={patient => navigation.navigate(patientRoute, { patientId: patient.id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('tabs.create')} onClose={handleMenuClose}>
      {closeSheet => (
        <Columns minimumWidth={hasLargeText ? 84 : 100} gap={spacing.sm}>
          {CHOICES.map(({ name, icon, route }) => (
            <ActionTile
              key={name}
              isLarge={!hasLargeText}
              icon={icon}
              label={t(`home.create.${name}`)}
              onPress={() => handleChoice(route, closeSheet)}
            />
          ))}
        </Columns>
      )}
    </Sheet>
  );
}
