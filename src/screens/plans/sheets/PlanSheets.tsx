import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useFeedback } from '../../../context/FeedbackContext';
import { useFormatter } from '../../../context/FormatterContext';
import { useSyncClient } from '../../../context/SessionContext';
import { copyMeal, copyMealsOfOtherPatient, listItems } from '../../../domain/plans/mealEdits';
import { findActivePlan } from '../../../domain/planVersions';
import { useAction } from '../../../hooks/useAction';
import { getPrimaryCollection } from '../../../sync/collections';
import type { Meal, Patient, PlanTemplate } from '../../../types/records';
import { EnergyNeedsSheet } from '../../assessments/EnergyNeedsSheet';
import type { PlanSheetRequest } from '../editor/mealEditor';
import {
  createPlanDetails,
  fillEmptyDetails,
  toPlanFields,
  type PlanDetails,
} from '../editor/planDetails';
import type { PlanEditorController } from '../editor/usePlanEditor';
import { AddMealSheet } from './AddMealSheet';
import { CopyPlanSheet } from './CopyPlanSheet';
import { FitSheet } from './FitSheet';
import { SaveTemplateSheet } from './SaveTemplateSheet';
import { TemplateSheet } from './TemplateSheet';

interface Props {
  controller: PlanEditorController;
  kind: PlanSheetRequest['kind'];
  onCollapseDetails(): void;
}

/** The sheets that concern the whole plan. */
export function PlanSheets({ controller, kind, onCollapseDetails }: Props) {
  const { editor, form, schema, patient, targets } = controller;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { askConfirmation, showToast } = useFeedback();
  const sync = useSyncClient();
  const closeSheet = () => editor.closeSheet();

  /** Brings the meals into view once the details above them need no more input. */
  function collapseCompleteDetails(details: PlanDetails) {
    if (schema.isValidSync(details)) {
      onCollapseDetails();
    }
  }

  /** Resolves to whether the meals were replaced. */
  async function replaceMeals(meals: Meal[]): Promise<boolean> {
    const isConfirmed =
      listItems(editor.getMeals()).length === 0 ||
      (await askConfirmation({
        title: t('planTools.copy.replaceTitle'),
        message: t('planTools.copy.replaceMessage'),
        confirmLabel: t('planTools.copy.replace'),
      }));
    if (isConfirmed) {
      editor.replaceMeals(meals);
    }
    return isConfirmed;
  }

  async function applyTemplate(template: PlanTemplate) {
    if (await replaceMeals(template.meals.map(copyMeal))) {
      const details = fillEmptyDetails(form.values, createPlanDetails(template, formatter));
      await form.formik.setValues(details);
      collapseCompleteDetails(details);
    }
  }

  const planCopy = useAction(async (source: Patient) => {
    const plans = await sync.state.loadEntries(getPrimaryCollection('plans'), [source.id]);
    await replaceMeals(copyMealsOfOtherPatient(findActivePlan(plans)?.meals ?? []));
  });

  function openSaveTemplate() {
    if (listItems(editor.getMeals()).length === 0) {
      showToast(t('plans.editor.needsFood'), { tone: 'info' });
    } else if (!schema.isValidSync(form.values)) {
      showToast(t('planTools.templates.needsDetails'), { tone: 'info' });
    } else if (!editor.focusInvalidAmount()) {
      editor.openSheet({ kind: 'saveTemplate' });
    }
  }

  switch (kind) {
    case 'menu':
      return (
        <MenuSheet
          title={t('plans.plan')}
          onClose={closeSheet}
          actions={[
            editor.state.getState().fitChanges.length > 0 && {
              label: t('planTools.fit.undo'),
              icon: 'undo',
              onPress: () => editor.undoFit(),
            },
            {
              label: t('planTools.templates.start'),
              icon: 'file-document-multiple-outline',
              onPress: () => editor.openSheet({ kind: 'templates' }),
            },
            {
              label: t('planTools.copy.start'),
              caption: t('planTools.copy.caption'),
              icon: 'account-arrow-right-outline',
              onPress: () => editor.openSheet({ kind: 'copyPlan' }),
            },
            {
              label: t('planTools.templates.save'),
              icon: 'content-save-plus-outline',
              onPress: openSaveTemplate,
            },
          ]}
        />
      );
    case 'addMeal':
      return <AddMealSheet editor={editor} onAdd={() => collapseCompleteDetails(form.values)} />;
    case 'templates':
      return <TemplateSheet onSelect={applyTemplate} onClose={closeSheet} />;
    case 'copyPlan':
      return <CopyPlanSheet patientId={patient.id} onSelect={planCopy.run} onClose={closeSheet} />;
    case 'saveTemplate':
      return (
        <SaveTemplateSheet
          content={{ ...toPlanFields(schema.cast(form.values)), meals: editor.getMeals() }}
          onClose={closeSheet}
        />
      );
    case 'energyNeeds':
      return (
        <EnergyNeedsSheet
          patient={patient}
          onApply={kcal => void form.formik.setFieldValue('kcalTarget', String(kcal))}
          onClose={closeSheet}
        />
      );
    case 'fit':
      return (
        targets.kcal !== null && (
          <FitSheet editor={editor} targets={{ ...targets, kcal: targets.kcal }} />
        )
      );
  }
}
