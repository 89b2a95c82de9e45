import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DateTimePrompt } from '../../components/form/DateTimePrompt';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { CalendarDate } from '../../types/records';

const VIEWS = ['day', 'week'] as const;
const VIEW_SWITCH_WIDTH = 128;
/** Below this screen width, a long month name needs the smaller title to fit beside the switch. */
const LARGE_TITLE_MINIMUM_WIDTH = 360;

export type ScheduleView = (typeof VIEWS)[number];

interface Props {
  date: CalendarDate;
  view: ScheduleView;
  onChangeDate(date: CalendarDate): void;
  onChangeView(view: ScheduleView): void;
}

export function ScheduleHeader({ date, view, onChangeDate, onChangeView }: Props) {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const year = date.slice(0, 4);
  const title = today.startsWith(year)
    ? formatDate(date, 'month')
    : `${formatDate(date, 'monthShort')} ${year}`;
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${t('schedule.goToDate')}, ${title}`}
        onPress={() => setIsPickingDate(true)}
        style={styles.title}
      >
        <AppText variant={width / fontScale < LARGE_TITLE_MINIMUM_WIDTH ? 'title' : 'largeTitle'}>
          {title}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <View style={{ width: hasLargeText ? '100%' : VIEW_SWITCH_WIDTH * fontScale }}>
        <SegmentedControl
          options={VIEWS.map(value => ({ value, label: t(`schedule.view.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      </View>
      {isPickingDate && (
        <DateTimePrompt
          mode="date"
          title={t('schedule.goToDate')}
          value={date}
          onSelect={onChangeDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
