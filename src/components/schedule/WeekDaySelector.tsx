import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, typography } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { isBlocking } from '../../domain/appointments';
import { joinCaption } from '../../helpers/text';
import type { CalendarDate } from '../../types/records';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { ScheduleDay } from './DayColumn';
import { SwipeArea, type SwipeDirection } from './SwipeArea';
import { HOUR_LABEL_WIDTH } from './TimeGrid';

/** Seven weekday names share one row, and their initials would be ambiguous. */
const WEEKDAY_MAXIMUM_SCALE = 1.25;

interface Props {
  days: ScheduleDay[];
  /** Null in the week view, where the days head the grid's columns. */
  selectedDate: CalendarDate | null;
  onSelect(date: CalendarDate): void;
  onSwipe(direction: SwipeDirection): void;
}

export function WeekDaySelector({ days, selectedDate, onSelect, onSwipe }: Props) {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();
  const weekdayScale = Math.min(useWindowDimensions().fontScale, WEEKDAY_MAXIMUM_SCALE);
  const weekdaySize = {
    fontSize: typography.small.fontSize * weekdayScale,
    lineHeight: typography.small.lineHeight * weekdayScale,
  };
  return (
    <SwipeArea onSwipe={onSwipe} style={selectedDate ? styles.selector : styles.columnHeads}>
      {days.map(({ date, blocks }) => {
        const isSelected = date === selectedDate;
        const count = blocks.filter(block => isBlocking(block.appointment)).length;
        return (
          <Touchable
            key={date}
            aria-label={joinCaption(
              formatDate(date, 'weekday'),
              date === today && t('common.today'),
              count > 0 && t('schedule.appointmentCount', { count }),
              isSelected && t('schedule.selected'),
            )}
            onPress={() => onSelect(date)}
            style={[styles.cell, selectedDate !== null && styles.spacedCell]}
          >
            <View
              style={[
                styles.day,
                selectedDate !== null && styles.card,
                date === today && styles.today,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="small"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                allowFontScaling={false}
                style={weekdaySize}
              >
                {formatDate(date, 'weekdayOnly')}
              </AppText>
              <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {Number(date.slice(8))}
              </AppText>
              <View
                style={[
                  styles.dot,
                  count > 0 && { backgroundColor: isSelected ? colors.onPrimary : colors.brand },
                ]}
              />
            </View>
          </Touchable>
        );
      })}
    </SwipeArea>
  );
}

const CELL_PADDING = 2;

const styles = StyleSheet.create({
  selector: { marginHorizontal: -CELL_PADDING },
  columnHeads: { marginLeft: HOUR_LABEL_WIDTH },
  cell: { flex: 1 },
  spacedCell: { paddingHorizontal: CELL_PADDING },
  day: {
    paddingVertical: 6,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
  card: { borderColor: colors.cardBorder, backgroundColor: colors.card },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: radii.pill },
});
