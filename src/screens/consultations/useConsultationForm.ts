import { useMemo, useState } from 'react';
import * as yup from 'yup';
import { useValidators } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { useDraftAutosave } from '../../hooks/useConsultationDraft';
import { useForm } from '../../hooks/useForm';
import { buildConsultationDraft, type ConsultationDraft } from '../../storage/consultationDrafts';
import { buildConsultationFields, type ConsultationTarget } from '../../sync/recordingManager';
import { LIMITS } from '../../types/generated/limits';
import type { Consultation } from '../../types/records';

interface Options {
  target: ConsultationTarget;
  /** Undefined for a new typed consultation. */
  consultation: Consultation | undefined;
  storedDraft: ConsultationDraft | null;
  onSaved(): void;
}

/** Reads `consultation` and `storedDraft` once, and keeps unsaved edits as a draft. */
export function useConsultationForm({ target, consultation, storedDraft, onSaved }: Options) {
  const sync = useSyncClient();
  const validators = useValidators();
  const [newFields] = useState(() => buildConsultationFields(target));
  const [baseTexts] = useState(() => {
    const { summary, transcript } = consultation ?? newFields;
    return { summary, transcript, ...storedDraft?.baseValues };
  });

  const limits = LIMITS.ConsultationValues;
  const isRecorded = Boolean(consultation?.consentedAt);
  const form = useForm({
    initialValues: { ...baseTexts, ...storedDraft?.changes },
    schema: yup.object({
      summary: isRecorded
        ? validators.optionalText(limits.summary)
        : validators.requiredText(limits.summary),
      // The audio is deleted once there is a transcript, so the transcript cannot be emptied.
      transcript: baseTexts.transcript
        ? validators.requiredText(limits.transcript)
        : validators.optionalText(limits.transcript),
    }),
    async onSubmit(texts) {
      await (consultation
        ? sync.updateRecord('consultations', { ...consultation, ...baseTexts }, texts)
        : sync.createRecord('consultations', { ...newFields, ...texts }));
      await autosave.removeDraft();
      onSaved();
    },
  });

  const draft = useMemo(
    () => buildConsultationDraft(baseTexts, form.values),
    [baseTexts, form.values],
  );
  const autosave = useDraftAutosave(
    { patientId: target.patientId, consultationId: consultation?.id },
    draft,
  );
  return { form, autosave, hasEdits: draft !== null };
}
