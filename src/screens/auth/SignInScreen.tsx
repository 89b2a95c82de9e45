import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormEmail, FormPassword } from '../../components/form/FormText';
import { useAccountSession } from '../../context/SessionContext';
import { useCredentialFields } from '../../hooks/useCredentialFields';
import { useForm } from '../../hooks/useForm';
import { hasErrorCode } from '../../services/apiError';
import { signIn } from '../../services/auth.service';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const session = useAccountSession();
  const { email, password } = useCredentialFields();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: yup.object({ email, password }),
    async onSubmit(request) {
      try {
        await session.startSession(await signIn(session.http, request), request.password);
      } catch (error) {
        if (hasErrorCode(error, 'invalid_credentials')) {
          return { password: t('auth.wrongCredentials') };
        }
        if (hasErrorCode(error, 'invalid')) {
          return { email: t('validation.email') };
        }
        throw error;
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      guardsEdits={false}
    >
      <FormSection title={t('auth.welcomeBack')} icon="account-outline">
        <FormEmail name="email" label={t('auth.email')} autoComplete="email" />
        <FormPassword
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          isLast
        />
      </FormSection>
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
      />
    </FormScreen>
  );
}
