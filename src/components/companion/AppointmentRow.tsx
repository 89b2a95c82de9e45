import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { CompanionAppointment } from '../../domain/companion';
import { joinCaption } from '../../helpers/text';
import { IconDisc } from '../Disc';
import { ListRow } from '../ListRow';

interface Props {
  appointment: CompanionAppointment;
  /** The start of the caption, before the appointment's type. */
  detail: string;
  onPress?(): void;
}

export function AppointmentRow({ appointment, detail, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const icon = appointment.type === 'online' ? 'video-outline' : 'calendar-clock-outline';
  return (
    <ListRow
      title={formatDayAndTime(appointment.start)}
      caption={joinCaption(detail, t(`schedule.type.${appointment.type}`))}
      leading={<IconDisc icon={icon} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
