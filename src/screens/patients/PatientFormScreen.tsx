import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { FormChoice } from '../../components/form/FormChoice';
import { FormDateTime } from '../../components/form/FormDateTime';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormEmail, FormNumber, FormText } from '../../components/form/FormText';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { addDays } from '../../helpers/calendar';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Patient } from '../../types/records';
import { PatientRecordActions } from './PatientRecordActions';
import { usePatientForm } from './usePatientForm';

const SEXES = ['F', 'M', 'other'] as const;
/** The birth date picker starts this many years back, near most patients' birth years. */
const TYPICAL_AGE = 35;

type Props = ScreenProps<'PatientForm'>;

interface FormProps extends Props {
  /** The patient as the form opened it, or null for a new one. */
  original: Patient | null;
  /** The patient as now stored. Null for a new one, and after a deletion. */
  current: Patient | null | undefined;
}

function PatientForm({ original, current, route, navigation }: FormProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { showToast } = useFeedback();
  const { initialName, nextRoute } = route.params;
  const form = usePatientForm({
    original,
    initialName,
    onSaved(patientId) {
      showToast(t('patients.form.saved'));
      if (original) {
        navigation.goBack();
      } else if (nextRoute) {
        // Returns to that screen if it is open, and otherwise replaces this one with it.
        navigation.popTo(nextRoute, { patientId }, { merge: true });
      } else {
        navigation.replace('PatientDetail', { patientId });
      }
    },
  });
  const isDeleted = original !== null && current === null;

  return (
    <FormScreen
      form={form}
      title={t(original ? 'patients.edit' : 'patients.new')}
      subtitle={original?.name}
      submitLabel={t('patients.form.save')}
      guardsEdits={!isDeleted}
    >
      <FormSection title={t('patients.form.identity')} icon="account-outline">
        <FormText
          name="name"
          label={t('patients.fields.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <Columns>
          <FormDateTime
            name="birthDate"
            mode="date"
            label={t('patients.fields.birthDate')}
            initialValue={`${Number(today.slice(0, 4)) - TYPICAL_AGE}-01-01`}
            maximumDate={addDays(today, -1)}
          />
          <FormNumber name="heightCm" label={t('patients.fields.heightCm')} unit={t('units.cm')} />
        </Columns>
        <FormChoice
          name="sex"
          label={t('patients.fields.sex')}
          options={SEXES.map(value => ({ value, label: t(`patients.sex.${value}`) }))}
        />
      </FormSection>
      <FormSection title={t('patients.form.contact')} icon="phone-outline">
        <FormText
          name="phone"
          label={t('patients.fields.phone')}
          inputMode="tel"
          autoComplete="off"
        />
        <FormEmail name="email" label={t('patients.fields.email')} autoComplete="off" />
      </FormSection>
      <FormSection title={t('patients.form.clinical')} icon="clipboard-text-outline">
        <FormText name="goal" label={t('patients.fields.goal')} />
        <FormText
          name="allergies"
          label={t('patients.fields.allergies')}
          hint={t('patients.form.allergiesHint')}
        />
        <FormText
          name="notes"
          label={t('patients.fields.notes')}
          hint={t('patients.form.notesHint')}
          multiline
        />
      </FormSection>
      {current && <PatientRecordActions patient={current} />}
    </FormScreen>
  );
}

export function PatientFormScreen(props: Props) {
  const { t } = useTranslation();
  const { patientId } = props.route.params;
  const current = useRecord('patients', patientId);
  const original = useOpenedRecord(current);
  if (patientId && !original) {
    return <PlaceholderScreen title={t('patients.edit')} isLoading={original === undefined} />;
  }
  return <PatientForm {...props} original={original ?? null} current={current} />;
}
