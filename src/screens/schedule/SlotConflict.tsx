import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppointmentTexts } from '../../components/schedule/appointmentAppearance';
import { useFormatter } from '../../context/FormatterContext';
import {
  findFreeStart,
  findOverlappingAppointment,
  type TimeSlot,
} from '../../domain/appointments';
import { toWallClock, type WallClock } from '../../helpers/calendar';
import { useAppointments } from '../../hooks/useAppointments';
import { useQueue } from '../../hooks/useQueue';
import { useRecord } from '../../hooks/useRecords';
import { listOtherBookings } from '../../sync/appointmentWrites';

interface Props {
  slot: TimeSlot;
  /** The appointment being edited, which cannot conflict with itself. */
  appointmentId: string | undefined;
  onSelectStart(start: WallClock): void;
}

/** Names the appointment that `slot` overlaps and offers the next free time. Empty if it is free. */
export function SlotConflict({ slot, appointmentId, onSelectStart }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDayAndTime } = useFormatter();
  const { formatTimeRange } = useAppointmentTexts();
  const { date } = toWallClock(slot.start, timeZone);
  const others = listOtherBookings(useAppointments(date, date) ?? [], useQueue(), appointmentId);
  const conflict = findOverlappingAppointment(others, slot);
  const patient = useRecord('patients', conflict?.patientId);
  if (!conflict) {
    return null;
  }
  const freeInstant = findFreeStart(others, slot);
  const freeStart = toWallClock(freeInstant, timeZone);
  const time = freeStart.date === date ? freeStart.time : formatDayAndTime(freeInstant);
  return (
    <>
      <Notice tone="danger" icon="calendar-alert" title={t('schedule.slotTaken')} />
      <AppText variant="caption" color="secondaryText">
        {t('schedule.form.conflict', { name: patient?.name, time: formatTimeRange(conflict) })}
      </AppText>
      <Button
        variant="outline"
        icon="clock-check-outline"
        label={t('schedule.form.useFreeTime', { time })}
        onPress={() => onSelectStart(freeStart)}
      />
    </>
  );
}
