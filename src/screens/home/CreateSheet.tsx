import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { IconDisc } from '../../components/Disc';
import { PatientPickerSheet } from '../../components/patients/PatientPickerSheet';
import { Sheet, type CloseSheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';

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
        onSelect={patient => navigation.navigate(patientRoute, { patientId: patient.id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('tabs.create')} onClose={handleMenuClose}>
      {closeSheet => (
        <Columns minimumWidth={100} gap={spacing.sm}>
          {CHOICES.map(({ name, icon, route }) => (
            <Touchable
              key={name}
              onPress={() => handleChoice(route, closeSheet)}
              style={styles.tile}
            >
              <IconDisc icon={icon} size={48} />
              <AppText variant="label" align="center">
                {t(`home.create.${name}`)}
              </AppText>
            </Touchable>
          ))}
        </Columns>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
