import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormSelect } from '../../components/form/FormChoice';
import { FormDateTime } from '../../components/form/FormDateTime';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormNumber } from '../../components/form/FormText';
import { FormPatient } from '../../components/patients/FormPatient';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { isBlocking } from '../../domain/appointments';
import type { WallClock } from '../../helpers/calendar';
import { useAction } from '../../hooks/useAction';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Appointment } from '../../types/records';
import { FollowUpChoices } from './FollowUpChoices';
import { SlotConflict } from './SlotConflict';
import { useAppointmentForm, type AppointmentFormOptions } from './useAppointmentForm';

const TYPES = ['first', 'return', 'online'] as const;
const STATUSES = ['scheduled', 'attended', 'noShow', 'cancelled'] as const;

function AppointmentForm({ original, params }: Omit<AppointmentFormOptions, 'onSaved'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncClient();
  const { currencySymbol, formatDayAndTime } = useFormatter();
  const { askConfirmation, showToast } = useFeedback();
  const { form, slot, type, billing } = useAppointmentForm({
    original,
    params,
    onSaved(start) {
      showToast(t('schedule.form.saved', { start: formatDayAndTime(start) }));
      navigation.goBack();
    },
  });

  const selectStart = (start: WallClock) =>
    void form.formik.setValues({ ...form.values, ...start });

  const deletion = useAction(async (appointment: Appointment) => {
    const isConfirmed = await askConfirmation({
      title: t('schedule.delete.title'),
      message: t('schedule.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.deleteRecord('appointments', appointment);
      showToast(t('schedule.delete.done'));
      form.isLeaving.current = true;
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      form={form}
      title={t(original ? 'schedule.form.editTitle' : 'schedule.form.newTitle')}
      submitLabel={t('schedule.form.save')}
    >
      <FormSection title={t('schedule.form.booking')} icon="calendar-clock-outline">
        <FormPatient isLocked={original !== null} />
        {!original && !params.time && (
          <FollowUpChoices
            patientId={form.values.patientId}
            start={form.values}
            onSelectStart={selectStart}
          />
        )}
        <Columns minimumWidth={130}>
          <FormDateTime name="date" mode="date" label={t('schedule.form.date')} />
          <FormDateTime
            name="time"
            mode="time"
            label={t('schedule.fields.start')}
            initialValue="09:00"
          />
        </Columns>
        {slot && isBlocking(form.values) && (
          <SlotConflict slot={slot} appointmentId={original?.id} onSelectStart={selectStart} />
        )}
      </FormSection>
      <FormSection title={t('schedule.form.details')} icon="clipboard-text-outline">
        <FieldFrame label={t('schedule.fields.type')}>
          <SegmentedControl
            kind="radio"
            label={t('schedule.fields.type')}
            options={TYPES.map(value => ({ value, label: t(`schedule.type.${value}`) }))}
            value={type}
            onChange={value => void form.formik.setFieldValue('type', value)}
          />
        </FieldFrame>
        <Columns>
          <FormNumber
            isInteger
            name="durationMin"
            label={t('schedule.fields.durationMin')}
            unit={t('units.min')}
          />
          <FormNumber name="price" label={t('schedule.fields.price')} unit={currencySymbol} />
        </Columns>
        <FormSelect
          name="status"
          label={t('schedule.fields.status')}
          hint={t(`schedule.form.billing.${billing}`)}
          options={STATUSES.map(value => ({ value, label: t(`schedule.status.${value}`) }))}
        />
      </FormSection>
      {original && (
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('schedule.delete.action')}
          onPress={() => deletion.run(original)}
        />
      )}
    </FormScreen>
  );
}

export function AppointmentFormScreen({ route: { params } }: ScreenProps<'AppointmentForm'>) {
  const { t } = useTranslation();
  const { appointmentId, patientId } = params;
  const original = useOpenedRecord(useRecord('appointments', appointmentId, patientId));
  if (appointmentId && !original) {
    return (
      <PlaceholderScreen title={t('schedule.form.editTitle')} isLoading={original === undefined} />
    );
  }
  return <AppointmentForm original={original ?? null} params={params} />;
}
