import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { AppointmentRow } from '../../components/companion/AppointmentRow';
import { IconDisc } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { GreetingHeader } from '../../components/ScreenHeader';
import { useWorkspace } from '../../context/SessionContext';
import { listUpcomingAppointments, type CompanionSnapshot } from '../../domain/companion';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { LinkedScreen } from './LinkedScreen';
import { TodayEnergyCard } from './TodayEnergyCard';
import { TodayPlan } from './TodayPlan';

function NextAppointment({ snapshot }: { snapshot: CompanionSnapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [appointment] = listUpcomingAppointments(snapshot.appointments, useCurrentMinute());
  const { name } = snapshot.nutritionist;
  return (
    <RowGroup>
      {appointment ? (
        <AppointmentRow
          appointment={appointment}
          detail={t('companion.appointments.with', { name })}
          onPress={() => navigation.navigate('UpcomingAppointments')}
        />
      ) : (
        <ListRow
          title={t('companion.appointments.emptyTitle')}
          caption={t('companion.appointments.emptyMessage', { name })}
          leading={<IconDisc icon="calendar-blank-outline" tone="neutral" />}
        />
      )}
    </RowGroup>
  );
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  return (
    <LinkedScreen header={<GreetingHeader title={user.name} />}>
      {snapshot => (
        <ScrollContent>
          <TodayEnergyCard snapshot={snapshot} />
          <NextAppointment snapshot={snapshot} />
          {snapshot.plan ? (
            <TodayPlan plan={snapshot.plan} />
          ) : (
            <EmptyState
              title={t('companion.plan.emptyTitle')}
              message={t('companion.plan.emptyMessage', { name: snapshot.nutritionist.name })}
            />
          )}
        </ScrollContent>
      )}
    </LinkedScreen>
  );
}
