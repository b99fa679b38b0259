import { updateAccountSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useSheetForm } from '../../hooks/useSheetForm';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';

const ProfileSheet = ({ user, onClose }) => {
  const { t } = useTranslation('settings');
  const updateAccount = useUpdateAccount();
  const form = useSheetForm({
    schema: updateAccountSchema,
    initialValues: { displayName: user.displayName, phone: user.phone ?? '' },
    onSave: updateAccount.mutateAsync,
    onClose,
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
