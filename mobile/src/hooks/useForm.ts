import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import { toApiError } from '../api/apiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { playOutcomeHaptic } from '../ui/haptics';

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** The contract's schema, or one that converts the field values and pipes them into it. */
  schema: z.ZodType<Output>;
  /** Resolves to false when the user backs out of a confirmation and nothing is saved. */
  onSubmit: (output: Output) => Promise<unknown>;
}

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface Form<Values extends FormikValues> extends Pick<
  FormikProps<Values>,
  'values' | 'isSubmitting' | 'setValues' | 'resetForm'
> {
  isDirty: boolean;
  /** Why the last submission failed, unless the error belongs to a field. */
  submitError: string | undefined;
  submit: () => void;
  /** The props of the field component that edits `name`. */
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
}

/** A formik form validated by zod. Errors show from the first submission on, and a failure keeps every value. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [savedValues, setSavedValues] = useState<Values>();
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      // Reversed, so that each field keeps its first issue.
      return Object.fromEntries([...issues].reverse().map((issue) => [String(issue.path[0]), issue.message]));
    },
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        const isSaved = (await onSubmit(schema.parse(values))) !== false;
        if (isSaved) {
          setSavedValues(values);
        }
      } catch (error) {
        playOutcomeHaptic('error');
        const { field } = toApiError(error).details;
        if (typeof field === 'string' && field in values) {
          setFieldError(field, getErrorMessage(error));
        } else {
          setStatus(getErrorMessage(error));
        }
      }
    },
  });
  const { values, isSubmitting, setValues, resetForm, submitCount } = formik;

  return {
    values,
    isSubmitting,
    setValues,
    resetForm,
    isDirty: formik.dirty && values !== savedValues,
    submitError: submitCount > 0 && !formik.isValid ? 'Check the fields marked in red.' : formik.status,
    submit: () => void formik.submitForm(),
    bindField: (name) => ({
      value: values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
    }),
  };
}
