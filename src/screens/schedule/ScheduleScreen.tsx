import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TimeGrid } from '../../components/schedule/TimeGrid';
import { WeekDaySelector } from '../../components/schedule/WeekDaySelector';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { radii, shadows, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { layOutDay } from '../../domain/dayLayout';
import { DAYS_PER_WEEK, getMonday, listWeekDates } from '../../domain/periods';
import { addDays } from '../../helpers/calendar';
import { useAppointments } from '../../hooks/useAppointments';
import { useIsDownloading } from '../../hooks/useRecords';
import type { PracticeTabRoutes } from '../../types/navigation';
import type { Appointment, CalendarDate, ClockTime } from '../../types/records';
import { AppointmentSheet } from './AppointmentSheet';
import { ScheduleHeader, type ScheduleView } from './ScheduleHeader';

type Props = BottomTabScreenProps<PracticeTabRoutes, 'Schedule'>;

export function ScheduleScreen({ route, navigation: tabNavigation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, timeZone } = useFormatter();
  const [view, setView] = useState<ScheduleView>('day');
  const [openedAppointment, setOpenedAppointment] = useState<Appointment | null>(null);
  const date = route.params?.date ?? today;
  const monday = getMonday(date);
  const appointments = useAppointments(monday, addDays(monday, DAYS_PER_WEEK - 1));
  const isLoading = useIsDownloading() || !appointments;

  const weekDays = useMemo(
    () =>
      listWeekDates(monday).map(weekDate => ({
        date: weekDate,
        blocks: layOutDay(appointments ?? [], weekDate, timeZone),
      })),
    [appointments, monday, timeZone],
  );
  const visibleDays = weekDays.filter(day => view === 'week' || day.date === date);

  /** Today is stored as no date, so that the screen moves on at midnight. */
  function showDate(newDate: CalendarDate) {
    tabNavigation.setParams({ date: newDate === today ? undefined : newDate });
  }

  // When the day changes, only a date that is still ahead stays chosen.
  const handleNewDay = useEffectEvent(() => {
    if (route.params?.date && route.params.date <= today) {
      showDate(today);
    }
  });
  useEffect(() => handleNewDay(), [today]);

  const bookSlot = useCallback(
    (slotDate: CalendarDate, time: ClockTime) =>
      navigation.navigate('AppointmentForm', { date: slotDate, time }),
    [navigation],
  );

  return (
    <Screen
      header={
        <ScheduleHeader date={date} view={view} onChangeDate={showDate} onChangeView={setView} />
      }
      toolbar={
        <WeekDaySelector
          days={weekDays}
          selectedDate={view === 'day' ? date : null}
          onSwipe={direction => showDate(addDays(date, direction * DAYS_PER_WEEK))}
          onSelect={selectedDate => {
            showDate(selectedDate);
            setView('day');
          }}
        />
      }
    >
      {isLoading ? (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      ) : (
        <View style={styles.grid}>
          <TimeGrid
            days={visibleDays}
            onSwipe={direction => showDate(addDays(date, direction * visibleDays.length))}
            onPressAppointment={setOpenedAppointment}
            onPressSlot={bookSlot}
          />
          {visibleDays.every(day => day.blocks.length === 0) && (
            <View style={styles.hint}>
              <Chip tone="success" icon="gesture-tap" label={t('schedule.emptyHint')} />
            </View>
          )}
          {!visibleDays.some(day => day.date === today) && (
            <Button
              label={t('common.today')}
              icon="calendar-today"
              onPress={() => showDate(today)}
              style={styles.todayButton}
            />
          )}
        </View>
      )}
      {openedAppointment && (
        <AppointmentSheet
          appointment={openedAppointment}
          onClose={() => setOpenedAppointment(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  hint: {
    position: 'absolute',
    top: 40,
    left: 60,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  todayButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
