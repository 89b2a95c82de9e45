import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatter } from '../../context/FormatterContext';
import { suggestFollowUpStarts } from '../../domain/appointments';
import type { WallClock } from '../../helpers/calendar';
import { usePatientRecords } from '../../hooks/useRecords';

interface Props {
  patientId: string;
  /** The form's current date and time. */
  start: WallClock;
  onSelectStart(start: WallClock): void;
}

/** One tap sets both the date and the time of a return. Empty for a patient with no visit. */
export function FollowUpChoices({ patientId, start, onSelectStart }: Props) {
  const { t } = useTranslation();
  const { today, timeZone, formatDay } = useFormatter();
  const appointments = usePatientRecords('appointments', patientId || undefined);
  const suggestions = suggestFollowUpStarts(appointments ?? [], today, timeZone);
  const time = suggestions[0]?.time;
  if (!time) {
    return null;
  }
  const label = t('schedule.form.followUp', { time });
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        kind="radio"
        label={label}
        options={suggestions.map(({ date }) => ({
          value: date,
          label: formatDay(date),
        }))}
        value={start.time === time ? start.date : ''}
        onChange={date => onSelectStart({ date, time })}
      />
    </FieldFrame>
  );
}
