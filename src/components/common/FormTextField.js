import TextField from './TextField';

// `form` is the result of useForm.
const FormTextField = ({ form, name, ...textFieldProps }) => (
  <TextField
    value={String(form.values[name] ?? '')}
    error={form.getFieldError(name)}
    onChangeText={text => {
      form.setFieldValue(name, text);
    }}
    {...textFieldProps}
  />
);

export default FormTextField;
