import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../../../context/FeedbackContext';
import { useFormatter, useValidators } from '../../../context/FormatterContext';
import { useSyncClient } from '../../../context/SessionContext';
import { findLatestAssessment } from '../../../domain/assessmentOrder';
import { getNextVersion, isNewVersion } from '../../../domain/planVersions';
import { useForm } from '../../../hooks/useForm';
import { usePatientRecords } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../types/navigation';
import type { CalendarDate, Patient, Plan } from '../../../types/records';
import { MealEditor, type MealsDraft } from './mealEditor';
import {
  createDetailsSchema,
  createPlanDetails,
  readDailyTargets,
  toPlanFields,
} from './planDetails';
import { useDraftAutosave, type PlanDraft } from './planDraft';

export interface PlanEditorOptions {
  patient: Patient;
  activePlan: Plan | undefined;
  /** Read once. */
  storedDraft: PlanDraft | null;
}

export type PlanEditorController = ReturnType<typeof usePlanEditor>;

/** A start date that was left at its default moves on with the calendar. */
function restoreDetails({ details, writtenOn }: PlanDraft, today: CalendarDate) {
  return details.startDate === writtenOn ? { ...details, startDate: today } : details;
}

export function usePlanEditor({ patient, activePlan, storedDraft }: PlanEditorOptions) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const validators = useValidators();
  const { showToast } = useFeedback();
  const sync = useSyncClient();
  const navigation = useNavigation<ScreenProps<'PlanEditor'>['navigation']>();
  const patientId = patient.id;

  const [baseline] = useState(() => ({
    details: createPlanDetails(activePlan, formatter),
    meals: activePlan?.meals ?? [],
    invalidAmounts: {},
    basePlanId: storedDraft ? storedDraft.basePlanId : (activePlan?.id ?? null),
  }));
  const defaultStartDate = baseline.details.startDate;
  const [editor] = useState(() => new MealEditor(storedDraft ?? baseline));
  /** The editor stays on screen, and can be tapped, while it animates away. */
  const [isClosing, setIsClosing] = useState(false);
  const schema = useMemo(() => createDetailsSchema(t, validators), [t, validators]);

  const form = useForm({
    initialValues: storedDraft ? restoreDetails(storedDraft, defaultStartDate) : baseline.details,
    schema,
    async onSubmit(output) {
      if (isClosing || editor.focusInvalidAmount()) {
        return;
      }
      const values = { ...toPlanFields(output), meals: editor.getMeals() };
      if (activePlan && !isNewVersion(values, activePlan, defaultStartDate)) {
        return showSavedPlan(activePlan, t('plans.editor.unchanged'));
      }
      const version = getNextVersion(activePlan);
      const fields = { ...values, patientId, version, isActive: true };
      const plan = await sync.createRecord('plans', fields);
      return showSavedPlan(plan, t('plans.editor.saved', { version }));
    },
  });
  const details = form.values;

  const differsFromBaseline = useCallback(
    ({ meals }: MealsDraft) =>
      !isEqual(details, baseline.details) || !isEqual(meals, baseline.meals),
    [details, baseline],
  );
  const buildDraft = useCallback((): PlanDraft | null => {
    const { meals, invalidAmounts } = editor.state.getState();
    const { basePlanId } = baseline;
    const draft = { details, meals, invalidAmounts, basePlanId, writtenOn: defaultStartDate };
    return differsFromBaseline(draft) ? draft : null;
  }, [editor, details, baseline, defaultStartDate, differsFromBaseline]);
  const draft = useDraftAutosave(patientId, editor, buildDraft);

  async function showSavedPlan(plan: Plan, message: string): Promise<void> {
    setIsClosing(true);
    await draft.discardDraft();
    showToast(message);
    navigation.popTo('PlanVersion', { patientId, planId: plan.id });
  }

  const weightKg = findLatestAssessment(
    usePatientRecords('assessments', patientId) ?? [],
  )?.weightKg;
  const targets = useMemo(
    () => readDailyTargets(details, schema, weightKg),
    [details, schema, weightKg],
  );

  return {
    patient,
    editor,
    form,
    schema,
    draft,
    targets,
    weightKg,
    hasEdits: useStore(editor.state, differsFromBaseline),
    /** A version was saved elsewhere after these edits began. */
    isOutdated:
      !form.isSubmitting && !isClosing && baseline.basePlanId !== (activePlan?.id ?? null),
  };
}
