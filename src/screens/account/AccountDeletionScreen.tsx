import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Card, RowGroup } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormPassword } from '../../components/form/FormText';
import { useFeedback } from '../../context/FeedbackContext';
import { useAccountSession, useWorkspace } from '../../context/SessionContext';
import { useCredentialFields } from '../../hooks/useCredentialFields';
import { useForm } from '../../hooks/useForm';
import { deleteAccount } from '../../services/account.service';
import { hasErrorCode } from '../../services/apiError';
import { ConnectionNotice } from './ConnectionNotice';
import { DeletionSummary } from './DeletionSummary';
import { PracticeExportRow } from './PracticeExportRow';
import { RetentionNotice } from './RetentionNotice';

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const session = useAccountSession();
  const { api, sync, user } = useWorkspace();
  const { askConfirmation } = useFeedback();
  const form = useForm({
    initialValues: { password: '' },
    schema: yup.object({ password: useCredentialFields().password }),
    async onSubmit(request) {
      // A password manager can fill and submit the field in one tap.
      const isConfirmed = await askConfirmation({
        title: t('account.deletion.confirmTitle'),
        message: t('account.deletion.confirmMessage', { email: user.email }),
        confirmLabel: t('account.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      try {
        await deleteAccount(api, request);
      } catch (error) {
        if (hasErrorCode(error, 'wrong_password')) {
          return { password: t('account.wrongPassword') };
        }
        // After a lost response, the second attempt finds the account already deleted.
        if (!hasErrorCode(error, 'account_deleted')) {
          throw error;
        }
      }
      await session.endSession('deleted');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('account.deletion.title')}
      subtitle={user.email}
      submitLabel={t('account.deletion.submit')}
      submitVariant="danger"
      guardsEdits={false}
    >
      <ConnectionNotice />
      <DeletionSummary
        title={t('account.irreversible')}
        paragraphs={[
          t(`account.deletion.${user.role}.removed`),
          t(`account.deletion.${user.role}.kept`),
        ]}
      />
      {sync && (
        <>
          <RetentionNotice />
          <RowGroup>
            <PracticeExportRow />
          </RowGroup>
        </>
      )}
      <Card>
        <FormPassword
          name="password"
          label={t('account.deletion.typePassword')}
          autoComplete="current-password"
          isLast
        />
      </Card>
    </FormScreen>
  );
}
