import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { getFirstVisibleMinute } from '../../domain/dayLayout';
import { MINUTES_PER_HOUR, toClockTime, toMinuteOfDay } from '../../domain/periods';
import { toWallClock } from '../../helpers/calendar';
import { AppText } from '../AppText';
import { DayColumn, type GridHandlers, type ScheduleDay } from './DayColumn';
import { SwipeArea, type SwipeDirection } from './SwipeArea';

export const HOUR_LABEL_WIDTH = 44;

const HOUR_HEIGHTS = { day: 88, week: 60 };
/** Above this text scale, `08:00` no longer fits its column and is shown as `08`. */
const FULL_LABEL_MAXIMUM_SCALE = 1.15;
const LABEL_MAXIMUM_SCALE = 2;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface Props extends GridHandlers {
  /** One day, or the seven of a week. */
  days: ScheduleDay[];
  onSwipe(direction: SwipeDirection): void;
}

export function TimeGrid({ days, onSwipe, ...handlers }: Props) {
  const { today, timeZone } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const isWeek = days.length > 1;
  const hourHeight = HOUR_HEIGHTS[isWeek ? 'week' : 'day'] * Math.max(fontScale, 1);
  const minuteHeight = hourHeight / MINUTES_PER_HOUR;
  const labelLength = (fontScale > FULL_LABEL_MAXIMUM_SCALE ? 'HH' : 'HH:mm').length;
  const period = days.map(day => day.date).join();

  function scrollToAppointments() {
    const isToday = !isWeek && days[0]?.date === today;
    const currentMinute = isToday ? toMinuteOfDay(toWallClock(Date.now(), timeZone).time) : null;
    const blocks = days.flatMap(day => day.blocks);
    const y = getFirstVisibleMinute(blocks, currentMinute) * minuteHeight;
    scrollView.current?.scrollTo({ y, animated: false });
  }
  const handlePeriodChange = useEffectEvent(scrollToAppointments);
  useEffect(() => handlePeriodChange(), [period]);

  // A scroll view ignores an offset beyond its content, which is measured after the effect runs.
  const measuredHeight = useRef(0);
  function handleContentSizeChange(_width: number, height: number) {
    if (height > 0 && height !== measuredHeight.current) {
      measuredHeight.current = height;
      scrollToAppointments();
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={handleContentSizeChange}
      contentContainerStyle={styles.content}
    >
      <View style={styles.hours} aria-hidden>
        {HOURS.map(hour => (
          <AppText
            key={hour}
            variant="small"
            color="secondaryText"
            maxFontSizeMultiplier={LABEL_MAXIMUM_SCALE}
            style={{ height: hourHeight }}
          >
            {toClockTime(hour * MINUTES_PER_HOUR).slice(0, labelLength)}
          </AppText>
        ))}
      </View>
      <SwipeArea onSwipe={onSwipe} style={styles.days}>
        {days.map(day => (
          <DayColumn
            key={day.date}
            day={day}
            minuteHeight={minuteHeight}
            isCompact={isWeek}
            {...handlers}
          />
        ))}
      </SwipeArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 3 * spacing.xl,
    flexDirection: 'row',
  },
  hours: { width: HOUR_LABEL_WIDTH, marginTop: -typography.small.lineHeight / 2 },
  days: { flex: 1 },
});
