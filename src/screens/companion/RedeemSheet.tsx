import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '../../components/Button';
import { FormInviteCode, useInviteCodeSchema } from '../../components/companion/FormInviteCode';
import { Form } from '../../components/form/Form';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useCompanionClient } from '../../context/CompanionContext';
import { describeError } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { hasErrorCode } from '../../services/apiError';

function RedeemForm({ onJoined }: { onJoined(): void }) {
  const { t } = useTranslation();
  const client = useCompanionClient();
  // A toast would appear behind the sheet.
  const [failure, setFailure] = useState<string | null>(null);
  const form = useForm({
    initialValues: { inviteCode: '' },
    schema: yup.object({ inviteCode: useInviteCodeSchema() }),
    async onSubmit({ inviteCode }) {
      setFailure(null);
      try {
        await client.joinPractice(inviteCode);
        onJoined();
      } catch (error) {
        if (hasErrorCode(error, 'invite_invalid')) {
          return { inviteCode: t('invites.code.invalid') };
        }
        setFailure(describeError(t, error));
      }
    },
  });
  return (
    <Form form={form}>
      <FormInviteCode />
      {failure && (
        <Notice tone="danger" icon="alert-circle-outline">
          {failure}
        </Notice>
      )}
      <Button label={t('invites.redeem.submit')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Form>
  );
}

export function RedeemSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('invites.redeem.title')} onClose={onClose}>
      {closeSheet => <RedeemForm onJoined={() => closeSheet()} />}
    </Sheet>
  );
}
