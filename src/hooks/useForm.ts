import { getIn, useFormik, yupToFormErrors, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { ValidationError, type Schema } from 'yup';
import { useAction } from './useAction';

interface FormInput {
  focus(): void;
}

interface FormOptions<Values, Output> {
  /** Read once. Numeric fields hold their text, which `schema` casts. */
  initialValues: Values;
  schema: Schema<Output>;
  /** May return field errors. A rejection is shown in a toast. Either way the input is kept. */
  onSubmit(output: Output): Promise<FormikErrors<Values> | void>;
}

export type FormController<Values extends FormikValues = FormikValues> = ReturnType<
  typeof useForm<Values, unknown>
>;

export function useForm<Values extends FormikValues, Output>(options: FormOptions<Values, Output>) {
  const { schema, onSubmit } = options;
  const [initialValues] = useState(options.initialValues);
  /** The mounted text inputs by field name, in mount order. */
  const [inputs] = useState(() => new Map<string, FormInput>());
  /** True while the screen may close without the question about discarding edits. */
  const isLeaving = useRef(false);

  function validateValues(values: Values): FormikErrors<Values> {
    try {
      schema.validateSync(values, { abortEarly: false });
      return {};
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      return yupToFormErrors(error);
    }
  }

  function focusFirstError(errors: FormikErrors<Values>): void {
    const invalidName = [...inputs.keys()].find(name => getIn(errors, name));
    inputs.get(invalidName ?? '')?.focus();
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    // Validating again on blur would erase an error that onSubmit returned.
    validateOnBlur: false,
    async onSubmit(values, { setErrors }) {
      isLeaving.current = true;
      try {
        const errors = await onSubmit(schema.validateSync(values));
        if (errors) {
          setErrors(errors);
          focusFirstError(errors);
        }
      } finally {
        isLeaving.current = false;
      }
    },
  });

  const submission = useAction(async () => {
    await formik.submitForm();
    focusFirstError(validateValues(formik.values));
  });

  return {
    formik,
    inputs,
    isLeaving,
    values: formik.values,
    isSubmitting: submission.isRunning,
    submit: () => void submission.run(),
  };
}
