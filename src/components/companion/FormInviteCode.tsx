import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../../domain/invites';
import { FormText } from '../form/FormText';

export function useInviteCodeSchema() {
  const { t } = useTranslation();
  const message = t('invites.code.length', { count: INVITE_CODE_LENGTH });
  return yup
    .string()
    .transform(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, message)
    .required(message);
}

/** The form's `inviteCode` field. */
export function FormInviteCode() {
  const { t } = useTranslation();
  return (
    <FormText
      name="inviteCode"
      label={t('invites.code.label')}
      hint={t('invites.code.hint', { count: INVITE_CODE_LENGTH })}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      isLast
    />
  );
}
