import { validateInput } from '@domelda/domain';
import { useFormik } from 'formik';
import { useRef } from 'react';
import { getErrorText, getFieldErrorText } from '../utils/errorText';

// Formik with a domain schema. Only the fields in initialValues are validated,
// and onSubmit receives them normalized. When onSubmit rejects, the values stay
// and the error is shown at its fields, or else as `errorText`.
export function useForm({ schema, initialValues, onSubmit }) {
  const fieldNames = Object.keys(initialValues);
  const submissionRef = useRef(null);

  const validateValues = values =>
    validateInput(schema.pick(fieldNames), values);

  const formik = useFormik({
    initialValues,
    validate: values => validateValues(values).fieldErrors,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(
          { ...values, ...validateValues(values).values },
          helpers,
        );
      } catch (error) {
        helpers.setStatus({ submitError: error, submittedValues: values });
      }
    },
  });
  const { submitError, submittedValues } = formik.status ?? {};

  // The keyboard's return key and the button can both fire before a re-render.
  const submitForm = () => {
    submissionRef.current ??= formik.submitForm().finally(() => {
      submissionRef.current = null;
    });
    return submissionRef.current;
  };

  const getFieldError = name => {
    const isUnchanged = submittedValues?.[name] === formik.values[name];
    const serverError = isUnchanged ? submitError?.fields?.[name] : undefined;
    const fieldError = formik.errors[name] ?? serverError;
    return formik.submitCount > 0 && fieldError
      ? getFieldErrorText(fieldError)
      : undefined;
  };

  // The props of a control that reports its value through onChange.
  const bindField = name => ({
    value: formik.values[name],
    error: getFieldError(name),
    onChange: value => {
      formik.setFieldValue(name, value);
    },
  });

  const isShownAtField = fieldNames.some(name => submitError?.fields?.[name]);
  const errorText =
    submitError && !isShownAtField ? getErrorText(submitError) : undefined;

  return {
    ...formik,
    submitForm,
    submitError,
    errorText,
    getFieldError,
    bindField,
  };
}
