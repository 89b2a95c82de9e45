import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Form } from '../../../components/form/Form';
import { FormSection } from '../../../components/form/FormSection';
import { FormText } from '../../../components/form/FormText';
import { KeyboardContent } from '../../../components/form/KeyboardContent';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { AllergyNotice } from '../../../components/patients/AllergyNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useFeedback } from '../../../context/FeedbackContext';
import { listItems } from '../../../domain/plans/mealEdits';
import { getNextVersion } from '../../../domain/planVersions';
import { joinCaption } from '../../../helpers/text';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { EditorSheets } from '../sheets/EditorSheets';
import { DetailsSection } from './DetailsSection';
import { LeaveGuard } from './LeaveGuard';
import { MealList } from './MealList';
import { RunningSummary, RunningTotalsLine } from './RunningTotals';
import { StartOptions } from './StartOptions';
import { usePlanEditor, type PlanEditorOptions } from './usePlanEditor';

export function PlanEditor(options: PlanEditorOptions) {
  const { patient, activePlan, storedDraft } = options;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const hasLargeText = useHasLargeText();
  const controller = usePlanEditor(options);
  const { editor, form, schema, draft, targets, hasEdits, isOutdated } = controller;
  const [showsDetails, setShowsDetails] = useState(() => !schema.isValidSync(form.values));
  const hasMeals = useStore(editor.state, state => state.meals.length > 0);
  const hasInvalidAmount = useStore(editor.state, () => editor.findInvalidItem() !== undefined);
  const wasRefused = form.formik.submitCount > 0 && (!form.formik.isValid || hasInvalidAmount);

  function submitPlan() {
    setShowsDetails(showsDetails || !schema.isValidSync(form.values));
    form.submit();
  }

  function openFit() {
    if (listItems(editor.getMeals()).length === 0) {
      showToast(t('plans.editor.needsFood'), { tone: 'info' });
    } else if (targets.kcal === null) {
      setShowsDetails(true);
      form.inputs.get('kcalTarget')?.focus();
      showToast(t('planTools.fit.needsTarget'), { tone: 'info' });
    } else if (!editor.focusInvalidAmount()) {
      editor.openSheet({ kind: 'fit' });
    }
  }

  const fitButton = { icon: 'target', label: t('planTools.fit.title'), onPress: openFit } as const;
  const header = (
    <ScreenHeader
      title={form.values.name.trim() || t(activePlan ? 'plans.plan' : 'plans.new')}
      subtitle={joinCaption(
        patient.name,
        draft.status === 'saved'
          ? t('plans.editor.draftSaved')
          : activePlan && !isOutdated && t('plans.editor.editing', { version: activePlan.version }),
      )}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('common.more')}
          onPress={() => editor.openSheet({ kind: 'menu' })}
        />
      }
    />
  );
  const allergies = patient.allergies ? (
    <ScrollView style={styles.allergies}>
      <AllergyNotice patient={patient} />
    </ScrollView>
  ) : null;
  const footer = (
    <>
      {draft.status === 'failed' && (
        <Notice tone="danger" icon="alert-circle-outline">
          {t('plans.draft.failed')}
        </Notice>
      )}
      {wasRefused && (
        <AppText variant="smallLabel" color="danger" align="center" role="alert">
          {t('validation.summary')}
        </AppText>
      )}
      {hasMeals && !wasRefused && !hasLargeText && (
        <RunningTotalsLine editor={editor} targets={targets} />
      )}
      <ButtonRow
        secondary={hasLargeText ? undefined : fitButton}
        primary={{
          label: activePlan
            ? t('plans.editor.saveAs', { version: getNextVersion(activePlan) })
            : t('plans.editor.save'),
          isBusy: form.isSubmitting,
          onPress: submitPlan,
        }}
      />
    </>
  );

  return (
    <Form form={form}>
      <Screen header={header} toolbar={allergies}>
        <KeyboardContent footer={footer}>
          {storedDraft && hasEdits && (
            <Notice tone="info" icon="history">
              {t('plans.draft.restored')}
            </Notice>
          )}
          {isOutdated && activePlan && (
            <Notice tone="warning" icon="alert-outline">
              {t('plans.draft.outdated', { version: activePlan.version })}
            </Notice>
          )}
          {hasMeals ? (
            <RunningSummary editor={editor} targets={targets} />
          ) : (
            <StartOptions editor={editor} patientId={patient.id} />
          )}
          {/* A footer of two large buttons would leave no room above the keyboard. */}
          {hasLargeText && hasMeals && <Button variant="outline" {...fitButton} />}
          <DetailsSection
            controller={controller}
            isExpanded={showsDetails}
            onToggle={() => setShowsDetails(!showsDetails)}
          />
          <MealList editor={editor} allergies={patient.allergies} />
          <FormSection title={t('plans.details.instructionsTitle')} icon="text-box-outline">
            <FormText
              multiline
              name="instructions"
              label={t('plans.fields.instructions')}
              hint={t('plans.details.instructionsHint')}
            />
          </FormSection>
        </KeyboardContent>
      </Screen>
      <EditorSheets controller={controller} onCollapseDetails={() => setShowsDetails(false)} />
      <LeaveGuard controller={controller} />
    </Form>
  );
}

const styles = StyleSheet.create({ allergies: { flexGrow: 0, maxHeight: 96 } });
