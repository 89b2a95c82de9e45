import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useMessaging } from '../../hooks/useMessaging';
import type { Patient } from '../../types/records';

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function QuickAction({ icon, label, onPress }: QuickActionProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} />
      <AppText variant="smallLabel" color="secondaryText" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function QuickActions({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendMessage } = useMessaging();
  const patientId = patient.id;
  const greeting = t('overview.messageGreeting', { name: patient.name.split(' ')[0] });
  return (
    <Columns minimumWidth={64} gap={8}>
      <QuickAction
        icon="microphone-outline"
        label={t('overview.actions.consult')}
        onPress={() => navigation.navigate('Consultation', { patientId })}
      />
      <QuickAction
        icon="scale-bathroom"
        label={t('overview.actions.assess')}
        onPress={() => navigation.navigate('AssessmentForm', { patientId })}
      />
      <QuickAction
        icon="calendar-plus"
        label={t('overview.actions.book')}
        onPress={() => navigation.navigate('AppointmentForm', { patientId })}
      />
      <QuickAction
        icon="whatsapp"
        label={t('overview.actions.message')}
        onPress={() => sendMessage(patient.phone, greeting)}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
