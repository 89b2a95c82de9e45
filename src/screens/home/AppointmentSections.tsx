import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Avatar, IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { AppointmentStatusChip } from '../../components/schedule/AppointmentStatusChip';
import { SectionTitle } from '../../components/SectionTitle';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import { toWallClock } from '../../helpers/calendar';
import { joinCaption } from '../../helpers/text';
import { useRecord } from '../../hooks/useRecords';
import type { Appointment } from '../../types/records';

const UNMARKED_ROW_LIMIT = 3;

interface RowProps {
  appointment: Appointment;
  /** Without it, the row ends in a chevron. */
  hasStatus?: boolean;
  onPress(): void;
}

function AppointmentRow({ appointment, hasStatus, onPress }: RowProps) {
  const { t } = useTranslation();
  const { today, timeZone, formatDayAndTime } = useFormatter();
  const name = useRecord('patients', appointment.patientId)?.name ?? '';
  const { date, time } = toWallClock(appointment.start, timeZone);
  return (
    <ListRow
      title={name}
      caption={joinCaption(
        date === today ? time : formatDayAndTime(appointment.start),
        t(`schedule.type.${appointment.type}`),
      )}
      leading={<Avatar name={name} />}
      trailing={hasStatus && <AppointmentStatusChip status={appointment.status} />}
      hasChevron={!hasStatus}
      onPress={onPress}
    >
      <UnsentMark recordId={appointment.id} />
    </ListRow>
  );
}

interface Props {
  appointments: Appointment[];
  onPressAppointment(appointment: Appointment): void;
}

export function TodaySection({ appointments, onPressAppointment }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title={t('common.today')}
        detail={t('tabs.schedule')}
        onPressDetail={() =>
          navigation.navigate('PracticeTabs', { screen: 'Schedule', params: {} })
        }
      />
      <RowGroup>
        {appointments.map(appointment => (
          <AppointmentRow
            key={appointment.id}
            hasStatus
            appointment={appointment}
            onPress={() => onPressAppointment(appointment)}
          />
        ))}
        {appointments.length === 0 && (
          <ListRow
            title={t('home.noAppointmentsToday')}
            leading={<IconDisc icon="calendar-check-outline" />}
          />
        )}
      </RowGroup>
    </>
  );
}

/** Past appointments that are still scheduled, and so were never billed. Empty without any. */
export function UnmarkedSection({ appointments, onPressAppointment }: Props) {
  const { t } = useTranslation();
  const totalCount = appointments.length;
  if (totalCount === 0) {
    return null;
  }
  const listed = appointments.slice(0, UNMARKED_ROW_LIMIT);
  const countText = t('home.unmarked.count', { listedCount: listed.length, totalCount });
  return (
    <>
      <SectionTitle
        title={t('home.unmarked.title')}
        detail={totalCount > listed.length ? countText : undefined}
      />
      <RowGroup>
        {listed.map(appointment => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            onPress={() => onPressAppointment(appointment)}
          />
        ))}
      </RowGroup>
    </>
  );
}
