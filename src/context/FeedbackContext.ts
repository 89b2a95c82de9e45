import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast(message: string, options?: ToastOptions): void;
  dismissToast(): void;
  /** Opens a dialog and resolves to whether the user confirmed. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
