import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/SummaryCard';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { MINUTES_PER_HOUR } from '../../domain/periods';
import { MILLISECONDS_PER_MINUTE, toWallClock } from '../../helpers/calendar';
import { joinCaption } from '../../helpers/text';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Appointment } from '../../types/records';
import { useAppointmentActions } from '../schedule/useAppointmentActions';

interface Props {
  appointment: Appointment;
  onPress(): void;
}

export function NextAppointmentCard({ appointment, onPress }: Props) {
  const { t } = useTranslation();
  const { today, timeZone, formatDay } = useFormatter();
  const { patientName, startConsultation, sendReminder } = useAppointmentActions(appointment);
  const isStacked = useHasLargeText();
  const { date, time } = toWallClock(appointment.start, timeZone);
  const minutesToStart = Math.ceil(
    (Date.parse(appointment.start) - useCurrentMinute()) / MILLISECONDS_PER_MINUTE,
  );
  const isImminent = minutesToStart < MINUTES_PER_HOUR;
  const timing =
    minutesToStart <= 0
      ? t('home.next.now')
      : t(isImminent ? 'home.next.inMinutes' : 'home.next.later', { minutes: minutesToStart });

  return (
    <SummaryCard>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <View style={styles.captions}>
          <AppText variant="caption" color="summarySecondaryText">
            {timing}
          </AppText>
          <AppText variant="caption" color="summarySecondaryText">
            {formatDay(date)}
          </AppText>
        </View>
        <View style={!isStacked && styles.row}>
          <AppText variant="figure" color="figure">
            {time}
          </AppText>
          <View style={!isStacked && styles.texts}>
            <AppText variant="bodyStrong" color="summaryText" numberOfLines={2}>
              {patientName}
            </AppText>
            <AppText variant="caption" color="summarySecondaryText">
              {joinCaption(
                t(`schedule.type.${appointment.type}`),
                `${appointment.durationMin} ${t('units.min')}`,
              )}
            </AppText>
          </View>
        </View>
      </Touchable>
      {isImminent || date === today ? (
        <Button
          variant="bright"
          icon="microphone"
          label={t('schedule.actions.startConsultation')}
          onPress={startConsultation}
        />
      ) : (
        <Button
          variant="bright"
          icon="message-text-outline"
          label={t('schedule.actions.sendReminder')}
          onPress={sendReminder}
        />
      )}
    </SummaryCard>
  );
}

export function NoAppointmentCard({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryCard>
      <View style={styles.summary}>
        <AppText variant="heading" color="summaryText">
          {t('home.next.noneTitle')}
        </AppText>
        <AppText variant="caption" color="summarySecondaryText">
          {t('home.next.noneMessage', { days: dayCount })}
        </AppText>
      </View>
      <Button
        variant="bright"
        icon="calendar-plus"
        label={t('schedule.next.book')}
        onPress={() => navigation.navigate('AppointmentForm', {})}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flex: 1 },
});
