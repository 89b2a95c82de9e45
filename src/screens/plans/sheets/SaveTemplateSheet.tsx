import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '../../../components/Button';
import { Form } from '../../../components/form/Form';
import { FormText } from '../../../components/form/FormText';
import { Sheet, type CloseSheet } from '../../../components/Sheet';
import { useFeedback } from '../../../context/FeedbackContext';
import { useValidators } from '../../../context/FormatterContext';
import { useSyncClient } from '../../../context/SessionContext';
import { pickPlanContent, type PlanContent } from '../../../domain/planVersions';
import { describeError } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';
import { LIMITS } from '../../../types/generated/limits';
import type { PlanTemplate } from '../../../types/records';

function TemplateForm({ content, closeSheet }: { content: PlanContent; closeSheet: CloseSheet }) {
  const { t } = useTranslation();
  const { requiredText } = useValidators();
  const { showToast } = useFeedback();
  const sync = useSyncClient();
  /** The button stays on screen while the sheet closes, and a second tap must not save again. */
  const savedTemplate = useRef<PlanTemplate>(undefined);

  const form = useForm({
    initialValues: { name: content.name },
    schema: yup.object({ name: requiredText(LIMITS.PlanTemplateValues.name) }),
    async onSubmit({ name }) {
      const fields = { ...pickPlanContent(content), name };
      try {
        savedTemplate.current ??= await sync.createRecord('planTemplates', fields);
      } catch (error) {
        // A toast would be hidden behind the sheet.
        return { name: describeError(t, error) };
      }
      closeSheet(() => showToast(t('planTools.templates.saved')));
    },
  });

  return (
    <Form form={form}>
      <FormText
        isLast
        name="name"
        label={t('planTools.templates.name')}
        hint={t('planTools.templates.saveHint')}
      />
      <Button
        label={t('planTools.templates.submit')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Form>
  );
}

export function SaveTemplateSheet({ content, onClose }: { content: PlanContent; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('planTools.templates.save')} onClose={onClose}>
      {closeSheet => <TemplateForm content={content} closeSheet={closeSheet} />}
    </Sheet>
  );
}
