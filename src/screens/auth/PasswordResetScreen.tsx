import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormEmail } from '../../components/form/FormText';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatter } from '../../context/FormatterContext';
import { useAccountSession } from '../../context/SessionContext';
import { useCredentialFields } from '../../hooks/useCredentialFields';
import { useForm } from '../../hooks/useForm';
import { hasErrorCode } from '../../services/apiError';
import { requestPasswordReset } from '../../services/auth.service';
import type { ScreenProps } from '../../types/navigation';

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { http } = useAccountSession();
  const { language } = useFormatter();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: yup.object({ email: useCredentialFields().email }),
    async onSubmit({ email }) {
      try {
        await requestPasswordReset(http, { email, language });
        setRecipient(email);
      } catch (error) {
        if (hasErrorCode(error, 'invalid')) {
          return { email: t('validation.email') };
        }
        throw error;
      }
    },
  });

  if (recipient) {
    return (
      <Screen header={<ScreenHeader title={t('auth.reset.title')} />}>
        <ScrollContent>
          <EmptyState
            icon="email-check-outline"
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', { email: recipient })}
            action={{ label: t('auth.reset.backToSignIn'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.send')}
      guardsEdits={false}
    >
      <FormSection title={t('auth.forgotPassword')} icon="lock-reset">
        <AppText color="secondaryText">{t('auth.reset.message')}</AppText>
        <FormEmail name="email" label={t('auth.email')} autoComplete="email" isLast />
      </FormSection>
    </FormScreen>
  );
}
