import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  FeedbackContext,
  type Confirmation,
  type Feedback,
  type ToastOptions,
} from '../../context/FeedbackContext';
import { useAccountSession } from '../../context/SessionContext';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';

type PendingConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };
type VisibleToast = ToastOptions & { message: string; sequence: number };

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<VisibleToast | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  // A dialog or a toast can name a patient, so neither outlives the session that opened it.
  const session = useAccountSession();
  useEffect(
    () =>
      session.state.subscribe(() => {
        setConfirmation(null);
        setToast(null);
      }),
    [session],
  );

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: (message, options) =>
        setToast(previous => ({ ...options, message, sequence: (previous?.sequence ?? 0) + 1 })),
      dismissToast,
      askConfirmation: request => new Promise(resolve => setConfirmation({ ...request, resolve })),
    }),
    [dismissToast],
  );

  function handleAnswer(isConfirmed: boolean) {
    setConfirmation(null);
    // The dialog must be gone before the caller presents anything else.
    requestAnimationFrame(() => confirmation?.resolve(isConfirmed));
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast key={toast.sequence} {...toast} onDismiss={dismissToast} />}
      {confirmation && <ConfirmationDialog {...confirmation} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
}
