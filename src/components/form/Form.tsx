import { FormikProvider, useField, type FormikValues } from 'formik';
import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { FormController } from '../../hooks/useForm';

type FormActions = Pick<FormController, 'inputs' | 'submit'>;

const FormActionsContext = createContext<FormActions | null>(null);

interface Props<Values extends FormikValues> {
  form: FormController<Values>;
  children: ReactNode;
}

/** Connects the `Form…` fields inside it to `form`. `FormScreen` includes it. */
export function Form<Values extends FormikValues>({ form, children }: Props<Values>) {
  return (
    <FormikProvider value={form.formik}>
      <FormActionsContext value={form}>{children}</FormActionsContext>
    </FormikProvider>
  );
}

export function useFormActions(): FormActions {
  return useRequiredContext(FormActionsContext, 'Form');
}

/** The error appears once the field was left or the form was submitted. */
export function useFormField<Value extends string = string>(name: string) {
  const [field, meta, helpers] = useField<Value>(name);
  return {
    value: field.value,
    error: meta.touched ? meta.error : undefined,
    setValue: (value: Value) => void helpers.setValue(value),
    markTouched: () => void helpers.setTouched(true),
  };
}
