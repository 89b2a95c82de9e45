import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { getEnd, type AppointmentStatus, type TimeSlot } from '../../domain/appointments';
import { joinCaption } from '../../helpers/text';
import type { Appointment } from '../../types/records';
import type { IconName } from '../Icon';

export const STATUS_APPEARANCES: Record<AppointmentStatus, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'info', icon: 'clock-outline' },
  attended: { tone: 'success', icon: 'check-circle' },
  noShow: { tone: 'warning', icon: 'account-off-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function useAppointmentTexts() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatTimeRange = (slot: TimeSlot) =>
    `${formatTime(slot.start)}–${formatTime(getEnd(slot))}`;
  return {
    formatTimeRange,
    /** `10:00–11:00 · Return`. */
    formatCaption: (appointment: Appointment) =>
      joinCaption(formatTimeRange(appointment), t(`schedule.type.${appointment.type}`)),
  };
}
