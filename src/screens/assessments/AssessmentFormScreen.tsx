import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormDateTime } from '../../components/form/FormDateTime';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormText } from '../../components/form/FormText';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { listEarlierAssessments } from '../../domain/assessmentOrder';
import { calculateAge } from '../../helpers/calendar';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { usePatientRecords, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Assessment, Patient } from '../../types/records';
import { DeleteAssessmentButton } from './DeleteAssessmentButton';
import { LiveIndices, WaistRiskNotice } from './LiveIndices';
import { MeasureFields } from './MeasureFields';
import { SkinfoldSection } from './SkinfoldSection';
import { useAssessmentForm } from './useAssessmentForm';

interface FormProps {
  patient: Patient;
  assessments: Assessment[];
  original: Assessment | null;
}

function AssessmentForm({ patient, assessments, original }: FormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useFormatter();
  const { showToast } = useFeedback();
  const form = useAssessmentForm({
    patient,
    original,
    assessments,
    onSaved() {
      showToast(t('assessments.form.saved'));
      navigation.goBack();
    },
  });
  const { readMeasure, values } = form;
  const subject = { sex: patient.sex, age: calculateAge(patient.birthDate, values.date) };
  const earlierAssessments = listEarlierAssessments(assessments, values.date, original);

  function leaveWithoutSaving() {
    form.isLeaving.current = true;
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(original ? 'assessments.edit' : 'assessments.new')}
      subtitle={patient.name}
      submitLabel={t('assessments.form.save')}
    >
      <LiveIndices {...subject} readMeasure={readMeasure} />
      <FormSection title={t('assessments.form.body')} icon="scale-bathroom">
        <FormDateTime
          name="date"
          mode="date"
          label={t('assessments.fields.date')}
          maximumDate={today}
        />
        <MeasureFields
          measures={['weightKg', 'heightCm']}
          earlierAssessments={earlierAssessments}
        />
      </FormSection>
      <FormSection title={t('assessments.form.circumferences')} icon="tape-measure">
        <MeasureFields
          measures={['waistCm', 'hipCm', 'armCm', 'thighCm', 'calfCm']}
          earlierAssessments={earlierAssessments}
        />
        <WaistRiskNotice {...subject} readMeasure={readMeasure} />
      </FormSection>
      <SkinfoldSection {...subject} form={form} earlierAssessments={earlierAssessments} />
      <FormSection title={t('assessments.form.composition')} icon="human">
        <MeasureFields
          measures={['bodyFatPct', 'leanMassKg']}
          earlierAssessments={earlierAssessments}
        />
        <FormText
          name="notes"
          label={t('assessments.fields.notes')}
          hint={t('assessments.form.notesHint')}
          multiline
        />
      </FormSection>
      {original && <DeleteAssessmentButton assessment={original} onDeleted={leaveWithoutSaving} />}
    </FormScreen>
  );
}

export function AssessmentFormScreen({ route }: ScreenProps<'AssessmentForm'>) {
  const { t } = useTranslation();
  const { patientId, assessmentId } = route.params;
  const patient = useRecord('patients', patientId);
  const assessments = usePatientRecords('assessments', patientId);
  const original = useOpenedRecord(useRecord('assessments', assessmentId, patientId));
  if (!patient || !assessments || (assessmentId && !original)) {
    return (
      <PlaceholderScreen
        title={t(assessmentId ? 'assessments.edit' : 'assessments.new')}
        isLoading={patient === undefined || assessments === undefined}
      />
    );
  }
  return <AssessmentForm patient={patient} assessments={assessments} original={original ?? null} />;
}
