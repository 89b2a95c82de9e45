import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { toWallClock } from '../../helpers/calendar';
import { getFirstName, joinCaption } from '../../helpers/text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Consultation, Patient } from '../../types/records';

/** The subtitle is one line, and a longer name would push the time out of it. */
const MAXIMUM_NAME_LENGTH = 18;

/** `Ana Ribeiro · consent given 10:02` for today's unfinished recording; otherwise the date. */
export function useConsultationSubtitle(patient: Patient, consultation?: Consultation): string {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTime, timeZone, today } = useFormatter();
  const hasLargeText = useHasLargeText();
  if (!consultation || hasLargeText) {
    return patient.name;
  }
  const { consentedAt, startedAt, status } = consultation;
  const isToday = toWallClock(startedAt, timeZone).date === today;
  return joinCaption(
    patient.name.length > MAXIMUM_NAME_LENGTH ? getFirstName(patient.name) : patient.name,
    consentedAt && isToday && status !== 'ready'
      ? t('consultations.consentGiven', { time: formatTime(consentedAt) })
      : formatDayAndTime(startedAt),
  );
}
