import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { DayBlock } from '../../domain/dayLayout';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toClockTime,
  toMinuteOfDay,
} from '../../domain/periods';
import { toWallClock } from '../../helpers/calendar';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import type { Appointment, CalendarDate, ClockTime } from '../../types/records';
import { AppointmentBlock } from './AppointmentBlock';

export interface ScheduleDay {
  date: CalendarDate;
  blocks: DayBlock[];
}

export interface GridHandlers {
  onPressSlot(date: CalendarDate, time: ClockTime): void;
  onPressAppointment(appointment: Appointment): void;
}

interface Props extends GridHandlers {
  day: ScheduleDay;
  minuteHeight: number;
  /** One of seven columns, with hourly instead of half-hourly slots. */
  isCompact: boolean;
}

function NowLine({ minuteHeight }: { minuteHeight: number }) {
  const { time } = toWallClock(useCurrentMinute(), useFormatter().timeZone);
  return (
    <View style={[styles.nowLine, { top: toMinuteOfDay(time) * minuteHeight }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

export function DayColumn({
  day,
  minuteHeight,
  isCompact,
  onPressSlot,
  onPressAppointment,
}: Props) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormatter();
  const dayText = formatDay(day.date);
  const slotMinutes = isCompact ? MINUTES_PER_HOUR : MINUTES_PER_HOUR / 2;
  const slotTimes = Array.from({ length: MINUTES_PER_DAY / slotMinutes }, (_, index) =>
    toClockTime(index * slotMinutes),
  );
  return (
    <View style={[styles.column, isCompact && styles.compactColumn]}>
      {slotTimes.map(time => (
        <Pressable
          key={time}
          role="button"
          aria-label={t('schedule.bookSlot', { day: dayText, time })}
          onPress={() => onPressSlot(day.date, time)}
          style={({ pressed }) => [
            { height: slotMinutes * minuteHeight },
            time.endsWith(':00') && styles.hourSlot,
            pressed && styles.pressedSlot,
          ]}
        />
      ))}
      {day.blocks.map(block => (
        <AppointmentBlock
          key={block.appointment.id}
          block={block}
          minuteHeight={minuteHeight}
          isCompact={isCompact}
          onPress={() => onPressAppointment(block.appointment)}
        />
      ))}
      {day.date === today && <NowLine minuteHeight={minuteHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  compactColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  hourSlot: { borderTopWidth: 1, borderTopColor: colors.divider },
  pressedSlot: { backgroundColor: colors.primaryTint },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 8,
    height: 8,
    marginLeft: -4,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
