import { updateAccountSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';

const ProfileSheet = ({ user, onClose }) => {
  const { t } = useTranslation('settings');
  const updateAccount = useUpdateAccount();
  const form = useForm({
    schema: updateAccountSchema,
    initialValues: { displayName: user.displayName, phone: user.phone ?? '' },
    onSubmit: async values => {
      await updateAccount.mutateAsync(values);
      onClose();
    },
  });

  return (
    <FormSheet title={t('profile.title')} form={form} onClose={onClose}>
      <FormTextField
        form={form}
        name="displayName"
        type="name"
        label={t('profile.name')}
      />
      <FormTextField
        form={form}
        name="phone"
        type="phone"
        label={t('profile.phone')}
      />
    </FormSheet>
  );
};

export default ProfileSheet;
