import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorMessage from './ErrorMessage';

// Submits a useForm form, and shows the error that belongs to none of its fields.
const SubmitButton = ({
  form,
  label,
  requiresNetwork = true,
  ...buttonProps
}) => {
  const { t } = useTranslation();

  return (
    <>
      <ErrorMessage text={form.errorText} />
      <Button
        label={label ?? t('actions.save')}
        requiresNetwork={requiresNetwork}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        {...buttonProps}
      />
    </>
  );
};

export default SubmitButton;
