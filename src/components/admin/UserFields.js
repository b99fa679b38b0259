import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';
import SwitchRow from '../common/SwitchRow';
import ContactFields from './ContactFields';
import ResidentTypeChoice from './ResidentTypeChoice';

// Shows residentType and isAdmin only when the form has them.
const UserFields = ({ form, emailHint }) => {
  const { t } = useTranslation('admin');

  return (
    <>
      {'residentType' in form.values && (
        <ResidentTypeChoice {...form.bindField('residentType')} />
      )}
      <FormTextField
        form={form}
        name="displayName"
        type="name"
        label={t('users.name')}
      />
      <ContactFields form={form} emailHint={emailHint} />
      {'isAdmin' in form.values && (
        <SwitchRow
          title={t('users.admin')}
          subtitle={t('users.adminHint')}
          {...form.bindField('isAdmin')}
        />
      )}
    </>
  );
};

export default UserFields;
