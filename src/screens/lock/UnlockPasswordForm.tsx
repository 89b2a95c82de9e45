import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '../../components/Button';
import { Form } from '../../components/form/Form';
import { FormPassword } from '../../components/form/FormText';
import { useAdapters } from '../../context/AdaptersContext';
import { useAccountSession } from '../../context/SessionContext';
import { describeError } from '../../hooks/useAction';
import { useCredentialFields } from '../../hooks/useCredentialFields';
import { useForm } from '../../hooks/useForm';
import { checkUnlockPassword } from '../../storage/unlockPassword';

/** Checks the account password on the phone. The last wrong attempt signs out. */
export function UnlockPasswordForm({ onUnlocked }: { onUnlocked(): void }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const session = useAccountSession();

  async function submitPassword({ password }: { password: string }) {
    const check = await checkUnlockPassword(adapters, password);
    if (check.isCorrect) {
      return onUnlocked();
    }
    if (check.remainingAttempts === 0) {
      return session.suspendSession();
    }
    return { password: t('lock.wrongPassword', { count: check.remainingAttempts }) };
  }

  const form = useForm({
    initialValues: { password: '' },
    schema: yup.object({ password: useCredentialFields().password }),
    // A toast would appear under the lock screen, so a failure is shown at the field.
    onSubmit: values =>
      submitPassword(values).catch(error => ({ password: describeError(t, error) })),
  });

  return (
    <Form form={form}>
      <FormPassword
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        isLast
      />
      <Button label={t('lock.unlock')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Form>
  );
}
