import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { ApiError } from '../services/apiError';

/** The user-facing cause of a failed request or a failed write to the phone. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.device');
  }
  if (error.status === null) {
    return t('errors.unreachable');
  }
  return t(error.status === 429 ? 'errors.rateLimited' : 'errors.server');
}

/** Wraps an asynchronous action: a second tap is ignored, and a failure is shown until the retry. */
export function useAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { showToast, dismissToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);
  const hasFailed = useRef(false);

  async function run(...values: Arguments): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    if (hasFailed.current) {
      hasFailed.current = false;
      dismissToast();
    }
    try {
      await action(...values);
    } catch (error) {
      hasFailed.current = true;
      showToast(describeError(t, error), { tone: 'danger' });
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
