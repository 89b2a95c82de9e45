import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { FormPassword } from '../../components/form/FormText';
import { useAdapters } from '../../context/AdaptersContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/SessionContext';
import { useCredentialFields } from '../../hooks/useCredentialFields';
import { useForm } from '../../hooks/useForm';
import { changePassword } from '../../services/account.service';
import { hasErrorCode } from '../../services/apiError';
import { storeUnlockPassword } from '../../storage/unlockPassword';
import type { ScreenProps } from '../../types/navigation';
import { ConnectionNotice } from './ConnectionNotice';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { api, user } = useWorkspace();
  const { showToast } = useFeedback();
  const { password, newPassword, newPasswordHint } = useCredentialFields();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: yup.object({ currentPassword: password, newPassword }),
    async onSubmit(request) {
      if (request.newPassword === request.currentPassword) {
        return { newPassword: t('account.password.unchanged') };
      }
      try {
        await changePassword(api, request);
      } catch (error) {
        if (hasErrorCode(error, 'wrong_password')) {
          return { currentPassword: t('account.wrongPassword') };
        }
        throw error;
      }
      await storeUnlockPassword(adapters, request.newPassword);
      showToast(t('account.password.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('account.password.title')}
      subtitle={user.email}
      submitLabel={t('account.password.submit')}
    >
      <ConnectionNotice />
      <FormSection title={t('account.password.section')} icon="key-outline">
        <AppText color="secondaryText">{t('account.password.effect')}</AppText>
        <FormPassword
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
        />
        <FormPassword
          name="newPassword"
          label={t('account.password.new')}
          hint={newPasswordHint}
          autoComplete="new-password"
          isLast
        />
      </FormSection>
    </FormScreen>
  );
}
