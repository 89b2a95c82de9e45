import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { GreetingHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import { findNextAppointment, listUnmarkedAppointments } from '../../domain/appointments';
import { listDayAppointments } from '../../domain/dayLayout';
import { addDays } from '../../helpers/calendar';
import { useAppointments } from '../../hooks/useAppointments';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIsDownloading, usePracticeRecords, useProfile } from '../../hooks/useRecords';
import type { Appointment } from '../../types/records';
import { BelowTargetSection } from '../adherence/BelowTargetSection';
import { PaymentsDueSection } from '../finance/PaymentsDueSection';
import { AppointmentSheet } from '../schedule/AppointmentSheet';
import { TodaySection, UnmarkedSection } from './AppointmentSections';
import { EmptyPractice } from './EmptyPractice';
import { NextAppointmentCard, NoAppointmentCard } from './NextAppointmentCard';
import { SetupSteps } from './SetupSteps';

/** How far ahead Home looks for the next appointment, which bounds what a launch loads. */
const LOOKAHEAD_DAY_COUNT = 30;
/** How far back Home looks for appointments that were never marked. */
const LOOKBACK_DAY_COUNT = 14;
/** From this size on, a missing setting counts as a choice and Home stops asking for it. */
const ESTABLISHED_PATIENT_COUNT = 5;

function HomeContent({ onPressAppointment }: { onPressAppointment(opened: Appointment): void }) {
  const { today, timeZone } = useFormatter();
  const now = useCurrentMinute();
  const isDownloading = useIsDownloading();
  const patients = usePracticeRecords('patients');
  const firstDate = addDays(today, -LOOKBACK_DAY_COUNT);
  const appointments = useAppointments(firstDate, addDays(today, LOOKAHEAD_DAY_COUNT));
  if (!patients || !appointments || isDownloading) {
    return <Skeleton rowCount={6} />;
  }
  if (patients.length === 0) {
    return <EmptyPractice />;
  }
  const next = findNextAppointment(appointments, now);
  return (
    <>
      {next ? (
        <NextAppointmentCard appointment={next} onPress={() => onPressAppointment(next)} />
      ) : (
        <NoAppointmentCard dayCount={LOOKAHEAD_DAY_COUNT} />
      )}
      <TodaySection
        appointments={listDayAppointments(appointments, today, timeZone)}
        onPressAppointment={onPressAppointment}
      />
      <UnmarkedSection
        appointments={listUnmarkedAppointments(appointments, firstDate, today, timeZone)}
        onPressAppointment={onPressAppointment}
      />
      <PaymentsDueSection />
      <BelowTargetSection />
      {patients.length < ESTABLISHED_PATIENT_COUNT && <SetupSteps />}
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useProfile();
  const [openedAppointment, setOpenedAppointment] = useState<Appointment | null>(null);
  const isEmpty = usePracticeRecords('patients')?.length === 0;
  const actions = (
    <>
      <IconButton
        icon="food-apple-outline"
        label={t('home.foods')}
        onPress={() => navigation.navigate('Foods')}
      />
      <IconButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen header={<GreetingHeader title={name} actions={actions} />}>
      {/* The key resets the scroll position when the first patient replaces the welcome. */}
      <ScrollContent key={String(isEmpty)}>
        <HomeContent onPressAppointment={setOpenedAppointment} />
      </ScrollContent>
      {openedAppointment && (
        <AppointmentSheet
          appointment={openedAppointment}
          onClose={() => setOpenedAppointment(null)}
        />
      )}
    </Screen>
  );
}
