import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';

const ContactFields = ({ form, emailHint }) => {
  const { t } = useTranslation('admin');

  return (
    <>
      <FormTextField
        form={form}
        name="email"
        type="email"
        label={t('fields.email')}
        hint={emailHint}
      />
      <FormTextField
        form={form}
        name="phone"
        type="phone"
        label={t('fields.phone')}
      />
    </>
  );
};

export default ContactFields;
