import { useFormik } from 'formik';
import { object } from 'yup';
import { errorText } from '../../utils/errorText.js';

/** A form of one input, whose error is the schema's or the server's. What was typed always stays. */
export function useSingleInputForm({ schema, initial = '', send }) {
  const form = useFormik({
    initialValues: { value: initial },
    validationSchema: object({ value: schema }),
    onSubmit: ({ value }, { setStatus }) => {
      setStatus(null);
      return send(schema.cast(value)).catch(setStatus);
    },
  });
  const failure =
    form.submitCount > 0 && form.errors.value ? { code: form.errors.value } : form.status;
  const submit = () => form.isSubmitting || form.submitForm();

  return {
    reset: () => form.resetForm(),
    button: { busy: form.isSubmitting, onPress: submit },
    input: {
      value: form.values.value,
      error: failure && errorText(failure, 'auth'),
      onSubmitEditing: submit,
      onChangeText(text) {
        form.setStatus(null);
        form.setFieldValue('value', text);
      },
    },
  };
}
