import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GrowingTextInput } from '../../components/consultations/GrowingTextInput';
import { useFormField } from '../../components/form/Form';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { Notice } from '../../components/Notice';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { formatElapsedTime } from '../../domain/recording';
import { joinCaption } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import { useStoredDraft } from '../../hooks/useConsultationDraft';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ConsultationDraft } from '../../storage/consultationDrafts';
import type { Consultation, Patient } from '../../types/records';
import { useAttendanceOffer } from '../schedule/useAttendanceOffer';
import { DeleteConsultationButton } from './DeleteConsultationButton';
import { TranscriptSection } from './TranscriptSection';
import { useConsultationForm } from './useConsultationForm';
import { useConsultationSubtitle } from './useConsultationSubtitle';
import { VisitBrief } from './VisitBrief';

interface Props {
  patient: Patient;
  /** Undefined for a new typed consultation. */
  consultation?: Consultation;
  appointmentId?: string;
}

function SummarySection({ hasTranscript }: { hasTranscript: boolean }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField('summary');
  const label = t(hasTranscript ? 'consultations.fields.summary' : 'consultations.editor.notes');
  return (
    <FormSection title={label} icon={hasTranscript ? 'text-box-check-outline' : 'keyboard-outline'}>
      <GrowingTextInput
        label={label}
        placeholder={t('consultations.editor.notesPlaceholder')}
        hint={t(`consultations.editor.${hasTranscript ? 'summaryHint' : 'notesHint'}`)}
        value={value}
        error={error}
        onChangeText={setValue}
      />
    </FormSection>
  );
}

function RecordingNotice({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { consentedAt, durationSec, audioDeleted } = consultation;
  const title = joinCaption(
    t('consultations.editor.recorded', { time: formatElapsedTime(durationSec) }),
    consentedAt && t('consultations.consentGiven', { time: formatTime(consentedAt) }),
  );
  return (
    <Notice tone="success" icon="shield-check-outline" title={`${title}.`}>
      {audioDeleted ? t('consultations.editor.audioDeleted') : null}
    </Notice>
  );
}

interface FormProps extends Props {
  storedDraft: ConsultationDraft | null;
  onDiscarded(): void;
}

function ConsultationForm(props: FormProps) {
  const { patient, consultation, appointmentId, storedDraft, onDiscarded } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const offerAttendance = useAttendanceOffer(
    patient.id,
    consultation?.appointmentId ?? appointmentId,
  );
  const { form, autosave, hasEdits } = useConsultationForm({
    target: { patientId: patient.id, appointmentId },
    consultation,
    storedDraft,
    onSaved() {
      showToast(t('consultations.editor.saved'));
      navigation.goBack();
      void offerAttendance();
    },
  });
  const discard = useAction(async () => {
    if (await confirmDiscard()) {
      await autosave.removeDraft();
      onDiscarded();
    }
  });
  const hasTranscript = Boolean(consultation?.transcript);

  return (
    <FormScreen
      form={form}
      title={t('consultations.title')}
      subtitle={useConsultationSubtitle(patient, consultation)}
      actions={consultation && <DeleteConsultationButton consultation={consultation} />}
      submitLabel={t('consultations.editor.save')}
      // Leaving loses nothing while the draft can be stored.
      guardsEdits={autosave.hasWriteFailed}
    >
      {hasEdits && autosave.hasWriteFailed && (
        <Notice tone="danger" icon="alert-circle-outline">
          {t('consultations.editor.draftFailed')}
        </Notice>
      )}
      {hasEdits && storedDraft && (
        <Notice tone="info" icon="history" title={t('consultations.editor.draftRestored')} />
      )}
      {consultation && hasTranscript && <RecordingNotice consultation={consultation} />}
      <SummarySection hasTranscript={hasTranscript} />
      {hasTranscript && <TranscriptSection />}
      {hasEdits && (
        <Button variant="text" label={t('consultations.editor.discard')} onPress={discard.run} />
      )}
      {!consultation && <VisitBrief patient={patient} />}
    </FormScreen>
  );
}

function DraftLoader(props: Props & Pick<FormProps, 'onDiscarded'>) {
  const { t } = useTranslation();
  const storedDraft = useStoredDraft({
    patientId: props.patient.id,
    consultationId: props.consultation?.id,
  });
  if (storedDraft === undefined) {
    return <PlaceholderScreen title={t('consultations.title')} isLoading />;
  }
  return <ConsultationForm {...props} storedDraft={storedDraft} />;
}

/** Edits the summary and the transcript, or the notes of a consultation that has no transcript. */
export function ConsultationEditor(props: Props) {
  const [discardCount, setDiscardCount] = useState(0);
  return (
    <DraftLoader
      key={discardCount}
      {...props}
      onDiscarded={() => setDiscardCount(discardCount + 1)}
    />
  );
}
