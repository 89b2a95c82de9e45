import { memo } from 'react';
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

function NowMarker({ part, minuteHeight }: { part: 'nowLine' | 'nowDot'; minuteHeight: number }) {
  const { time } = toWallClock(useCurrentMinute(), useFormatter().timeZone);
  return <View style={[styles.now, styles[part], { top: toMinuteOfDay(time) * minuteHeight }]} />;
}

/** Memoised, so that opening an appointment's sheet does not render the grid again. */
export const DayColumn = memo(function DayColumn({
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
      {/* Under the blocks, because a line across a name would read as cancelled. */}
      {day.date === today && <NowMarker part="nowLine" minuteHeight={minuteHeight} />}
      {day.blocks.map(block => (
        <AppointmentBlock
          key={block.appointment.id}
          block={block}
          minuteHeight={minuteHeight}
          isCompact={isCompact}
          onPress={() => onPressAppointment(block.appointment)}
        />
      ))}
      {day.date === today && <NowMarker part="nowDot" minuteHeight={minuteHeight} />}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
  compactColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  hourSlot: { borderTopWidth: 1, borderTopColor: colors.divider },
  pressedSlot: { backgroundColor: colors.primaryTint },
  now: { position: 'absolute', left: 0, backgroundColor: colors.danger, pointerEvents: 'none' },
  nowLine: { right: 0, height: 2, marginTop: -1 },
  nowDot: { width: 8, height: 8, marginTop: -4, borderRadius: radii.pill },
});
