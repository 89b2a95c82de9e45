import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useValidators } from '../context/FormatterContext';
import { LIMITS } from '../types/generated/limits';

const { minLength, maxLength: maximumByteCount } = LIMITS.SignUpRequest.password;

/** The schemas of the e-mail and password fields. */
export function useCredentialFields() {
  const { t } = useTranslation();
  const validators = useValidators();
  const password = yup
    .string()
    .required(t('validation.required'))
    .test('size', t('auth.passwordTooLong'), text => new Blob([text]).size <= maximumByteCount);
  return {
    email: validators.optionalEmail().required(t('validation.required')),
    password,
    newPassword: password.min(minLength, t('auth.passwordTooShort', { count: minLength })),
    newPasswordHint: t('auth.passwordHint', { count: minLength }),
  };
}
