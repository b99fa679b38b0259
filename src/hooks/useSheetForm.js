import { useForm } from './useForm';

// A useForm that calls onClose once onSave(values) has resolved.
export function useSheetForm({ schema, initialValues, onSave, onClose }) {
  return useForm({
    schema,
    initialValues,
    onSubmit: async values => {
      await onSave(values);
      onClose();
    },
  });
}
