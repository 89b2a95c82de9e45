import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../components/form/Form';
import { FormSelect } from '../../components/form/FormChoice';
import { useFormatter } from '../../context/FormatterContext';
import { sortByStart } from '../../domain/appointments';
import { joinCaption } from '../../helpers/text';
import { usePatientRecords } from '../../hooks/useRecords';

/** The sheet is not virtualised, so it lists only the latest appointments and the linked one. */
const MAXIMUM_OPTION_COUNT = 30;

/** The `appointmentId` field, limited to the appointments of the form's patient. */
export function LinkedAppointmentField() {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney } = useFormatter();
  const { value: patientId } = useFormField('patientId');
  const { value: appointmentId, setValue } = useFormField('appointmentId');
  const appointments = usePatientRecords('appointments', patientId || undefined);

  // The patient was changed, or the appointment was deleted.
  const isLinkStale = appointmentId !== '' && appointments?.every(({ id }) => id !== appointmentId);
  useEffect(() => {
    if (isLinkStale) {
      setValue('');
    }
  }, [isLinkStale, setValue]);

  const options = sortByStart(appointments ?? [])
    .reverse()
    .filter(({ id }, index) => index < MAXIMUM_OPTION_COUNT || id === appointmentId)
    .map(({ id, start, status, price }) => ({
      value: id,
      label: formatDayAndTime(start),
      caption: joinCaption(t(`schedule.status.${status}`), formatMoney(price)),
    }));
  return (
    <FormSelect
      name="appointmentId"
      label={t('finance.fields.appointmentId')}
      options={[{ value: '', label: t('finance.form.noAppointment') }, ...options]}
    />
  );
}
