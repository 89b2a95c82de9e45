import type { FormikValues } from 'formik';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { FormController } from '../../hooks/useForm';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Form } from './Form';
import { KeyboardContent } from './KeyboardContent';

interface Props<Values extends FormikValues> {
  form: FormController<Values>;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Fixed above the fields. */
  toolbar?: ReactNode;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  /** False for a form whose input is not worth a question, such as sign-in. */
  guardsEdits?: boolean;
  children: ReactNode;
}

export function FormScreen<Values extends FormikValues>(props: Props<Values>) {
  const {
    form,
    title,
    subtitle,
    actions,
    toolbar,
    submitLabel,
    submitVariant,
    guardsEdits = true,
  } = props;
  const { t } = useTranslation();
  useDiscardGuard(guardsEdits && form.formik.dirty, form.isLeaving);
  // The previous screen's toast would cover the last fields and take their taps.
  const { dismissToast } = useFeedback();
  useLayoutEffect(() => dismissToast(), [dismissToast]);
  const wasRefused = form.formik.submitCount > 0 && !form.formik.isValid;
  const footer = (
    <>
      {wasRefused && (
        <AppText variant="smallLabel" color="danger" align="center" role="alert">
          {t('validation.summary')}
        </AppText>
      )}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Form form={form}>
      <Screen
        header={<ScreenHeader title={title} subtitle={subtitle} actions={actions} />}
        toolbar={toolbar}
      >
        <KeyboardContent footer={footer}>{props.children}</KeyboardContent>
      </Screen>
    </Form>
  );
}
