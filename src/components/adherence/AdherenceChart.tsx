import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { AdherenceDay } from '../../domain/adherence';
import { joinCaption } from '../../helpers/text';
import type { CalendarDate } from '../../types/records';
import { AppText } from '../AppText';
import { useDayCaption } from './AdherenceDayList';
import { EnergyBars } from './EnergyBars';

const CHART_HEIGHT = 80;

/** Daily bars against the target, for a summary card. A tap shows a day's value. */
export function AdherenceChart({ days }: { days: readonly AdherenceDay[] }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatter();
  const formatCaption = useDayCaption();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const selectedDay = days.find(day => day.date === selectedDate);
  const [firstDay] = days;

  function toggleTappedDay({ nativeEvent }: GestureResponderEvent) {
    const date = days[Math.floor((nativeEvent.locationX / width) * days.length)]?.date;
    setSelectedDate(date === selectedDate ? undefined : date);
  }

  const axisLabels = selectedDay
    ? [
        formatDay(selectedDay.date),
        joinCaption(formatCaption(selectedDay), t(`adherence.status.${selectedDay.status}`)),
      ]
    : [firstDay && formatDate(firstDay.date), t('common.today')];
  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={t('adherence.chart')}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={toggleTappedDay}
      >
        <EnergyBars
          days={days}
          height={CHART_HEIGHT}
          selectedDate={selectedDay?.date}
          showsTarget
        />
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label, index) => (
          <AppText
            key={index}
            variant={selectedDay ? 'smallLabel' : 'small'}
            color={selectedDay ? 'summaryText' : 'summarySecondaryText'}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
