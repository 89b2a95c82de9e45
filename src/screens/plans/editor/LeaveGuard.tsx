import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useFeedback } from '../../../context/FeedbackContext';
import type { PlanEditorController } from './usePlanEditor';

/** Asks whether to keep or discard unsaved edits before the editor closes. */
export function LeaveGuard({ controller }: { controller: PlanEditorController }) {
  const { form, draft, hasEdits } = controller;
  const { t } = useTranslation();
  const { showToast, dismissToast } = useFeedback();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  /** A toast's Undo would act on the closed editor. */
  function leaveEditor(action: NavigationAction) {
    dismissToast();
    navigation.dispatch(action);
  }

  async function discardAndLeave(action: NavigationAction) {
    await draft.discardDraft();
    leaveEditor(action);
  }

  async function keepAndLeave(action: NavigationAction) {
    if (await draft.flushDraft()) {
      leaveEditor(action);
    } else {
      showToast(t('errors.device'), { tone: 'danger' });
    }
  }

  // Edits that were just undone by hand can still have a stored draft.
  usePreventRemove(hasEdits || draft.status === 'saved', ({ data }) => {
    if (form.isLeaving.current) {
      navigation.dispatch(data.action);
    } else if (hasEdits) {
      setPendingAction(data.action);
    } else {
      void discardAndLeave(data.action);
    }
  });

  return (
    pendingAction && (
      <MenuSheet
        title={t('plans.draft.leaveTitle')}
        onClose={() => setPendingAction(null)}
        actions={[
          {
            label: t('plans.draft.keep'),
            caption: t('plans.draft.keepCaption'),
            icon: 'content-save-outline',
            onPress: () => void keepAndLeave(pendingAction),
          },
          {
            label: t('plans.draft.discard'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => void discardAndLeave(pendingAction),
          },
        ]}
      />
    )
  );
}
