import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '../../components/Button';
import { FormInviteCode, useInviteCodeSchema } from '../../components/companion/FormInviteCode';
import { FormChoice } from '../../components/form/FormChoice';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormEmail, FormPassword, FormText } from '../../components/form/FormText';
import { useAdapters } from '../../context/AdaptersContext';
import { useValidators } from '../../context/FormatterContext';
import { useAccountSession } from '../../context/SessionContext';
import { useCredentialFields } from '../../hooks/useCredentialFields';
import { useForm } from '../../hooks/useForm';
import { hasErrorCode } from '../../services/apiError';
import { signUp } from '../../services/auth.service';
import { LIMITS } from '../../types/generated/limits';
import type { ScreenProps } from '../../types/navigation';

const ROLES = ['nutritionist', 'patient'] as const;

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const session = useAccountSession();
  const { deviceLocale } = useAdapters();
  const { requiredText } = useValidators();
  const { email, newPassword, newPasswordHint } = useCredentialFields();
  const inviteCode = useInviteCodeSchema();
  const form = useForm({
    initialValues: { role: 'nutritionist', name: '', email: '', password: '', inviteCode: '' },
    schema: yup.object({
      role: yup.string().oneOf(ROLES).required(),
      name: requiredText(LIMITS.SignUpRequest.name),
      email,
      password: newPassword,
      inviteCode: yup.string().when('role', { is: 'patient', then: () => inviteCode }),
    }),
    async onSubmit(values) {
      try {
        const credentials = await signUp(session.http, {
          ...values,
          inviteCode: values.role === 'patient' ? (values.inviteCode ?? null) : null,
          timeZone: deviceLocale.getTimeZone(),
          currency: deviceLocale.getCurrency(),
        });
        await session.startSession(credentials, values.password);
      } catch (error) {
        if (hasErrorCode(error, 'email_taken')) {
          return { email: t('auth.emailTaken') };
        }
        if (hasErrorCode(error, 'invite_invalid')) {
          return { inviteCode: t('invites.code.invalid') };
        }
        if (hasErrorCode(error, 'invalid') && error.fields.email) {
          return { email: t('validation.email') };
        }
        throw error;
      }
    },
  });

  const isPatient = form.values.role === 'patient';
  const roleOptions = ROLES.map(value => ({ value, label: t(`invites.role.${value}`) }));
  return (
    <FormScreen
      form={form}
      title={t('auth.createAccount')}
      submitLabel={t('auth.createAccount')}
      guardsEdits={false}
    >
      <FormSection title={t('auth.yourAccount')} icon="account-outline">
        <FormChoice name="role" label={t('invites.role.label')} options={roleOptions} />
        <FormText name="name" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
        <FormEmail name="email" label={t('auth.email')} autoComplete="email" />
        <FormPassword
          name="password"
          label={t('auth.password')}
          hint={newPasswordHint}
          autoComplete="new-password"
          isLast={!isPatient}
        />
        {isPatient && <FormInviteCode />}
      </FormSection>
      <Button
        variant="text"
        label={t('auth.hasAccount')}
        onPress={() => navigation.replace('SignIn')}
      />
    </FormScreen>
  );
}
