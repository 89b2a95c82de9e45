import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import { findNextAppointment } from '../../domain/appointments';
import { joinCaption } from '../../helpers/text';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Appointment, Patient } from '../../types/records';
import { AppointmentSheet } from './AppointmentSheet';

export function NextAppointmentRow({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const [openedAppointment, setOpenedAppointment] = useState<Appointment | null>(null);
  const appointments = usePatientRecords('appointments', patient.id);
  const next = findNextAppointment(appointments ?? [], useCurrentMinute());
  const disc = <IconDisc icon="calendar-clock-outline" />;

  if (!appointments) {
    return (
      <ListRow title={t('schedule.next.title')} caption={t('common.loading')} leading={disc} />
    );
  }
  return (
    <>
      {next ? (
        <ListRow
          title={formatDayAndTime(next.start)}
          caption={joinCaption(t('schedule.next.title'), t(`schedule.type.${next.type}`))}
          leading={disc}
          hasChevron
          onPress={() => setOpenedAppointment(next)}
        >
          <UnsentMark recordId={next.id} />
        </ListRow>
      ) : (
        <ListRow
          title={t('schedule.next.none')}
          caption={t('schedule.next.book')}
          leading={<IconDisc icon="calendar-plus" />}
          hasChevron
          onPress={() => navigation.navigate('AppointmentForm', { patientId: patient.id })}
        />
      )}
      {openedAppointment && (
        <AppointmentSheet
          appointment={openedAppointment}
          onClose={() => setOpenedAppointment(null)}
        />
      )}
    </>
  );
}
