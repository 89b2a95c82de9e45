import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { Columns } from '../../components/Columns';
import { getFirstName } from '../../helpers/text';
import { useMessaging } from '../../hooks/useMessaging';
import type { Patient } from '../../types/records';

export function QuickActions({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendMessage } = useMessaging();
  const patientId = patient.id;
  const greeting = t('overview.messageGreeting', { name: getFirstName(patient.name) });
  return (
    <Columns minimumWidth={64} gap={8}>
      <ActionTile
        icon="microphone-outline"
        label={t('overview.actions.consult')}
        onPress={() => navigation.navigate('Consultation', { patientId })}
      />
      <ActionTile
        icon="scale-bathroom"
        label={t('overview.actions.assess')}
        onPress={() => navigation.navigate('AssessmentForm', { patientId })}
      />
      <ActionTile
        icon="calendar-plus"
        label={t('overview.actions.book')}
        onPress={() => navigation.navigate('AppointmentForm', { patientId })}
      />
      <ActionTile
        icon="whatsapp"
        label={t('overview.actions.message')}
        onPress={() => sendMessage(patient.phone, greeting)}
      />
    </Columns>
  );
}
