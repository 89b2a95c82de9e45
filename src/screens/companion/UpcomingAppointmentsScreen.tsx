import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { AppointmentRow } from '../../components/companion/AppointmentRow';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listUpcomingAppointments, type CompanionSnapshot } from '../../domain/companion';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { LinkedScreen } from './LinkedScreen';

function AppointmentList({ snapshot }: { snapshot: CompanionSnapshot }) {
  const { t } = useTranslation();
  const appointments = listUpcomingAppointments(snapshot.appointments, useCurrentMinute());
  const { name } = snapshot.nutritionist;
  return (
    <CardList
      items={appointments}
      getKey={appointment => appointment.id}
      renderRow={appointment => (
        <AppointmentRow
          appointment={appointment}
          detail={`${appointment.durationMin} ${t('units.min')}`}
        />
      )}
      footer={
        appointments.length > 0 && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('companion.appointments.footnote', { name })}
          </AppText>
        )
      }
      emptyState={
        <EmptyState
          title={t('companion.appointments.emptyTitle')}
          message={t('companion.appointments.emptyMessage', { name })}
        />
      }
    />
  );
}

export function UpcomingAppointmentsScreen() {
  const { t } = useTranslation();
  return (
    <LinkedScreen header={<ScreenHeader title={t('companion.appointments.title')} />}>
      {snapshot => <AppointmentList snapshot={snapshot} />}
    </LinkedScreen>
  );
}
