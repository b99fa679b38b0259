import { updateUserSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useUpdateUser } from '../../hooks/useUsers';
import FormSheet from '../common/FormSheet';
import { getResidentType, includeUnit } from './residency';
import UserFields from './UserFields';

// With `unit`, it also sets whether the user is its tenant or its owner.
const EditUserSheet = ({ user, unit, onClose }) => {
  const { t } = useTranslation('admin');
  const updateUser = useUpdateUser();
  const form = useSheetForm({
    schema: updateUserSchema,
    initialValues: {
      displayName: user.displayName,
      email: user.email,
      phone: user.phone ?? '',
      ...(user.role === 'manager' && { isAdmin: user.isAdmin }),
      ...(unit && { residentType: getResidentType(user, unit) }),
    },
    onSave: ({ residentType, ...values }) =>
      updateUser.mutateAsync({
        ...values,
        id: user.id,
        ownedUnitIds:
          unit && includeUnit(user, unit, residentType).ownedUnitIds,
      }),
    onClose,
  });

  return (
    <FormSheet form={form} title={t('users.edit')} onClose={onClose}>
      <UserFields form={form} emailHint={t('users.emailChangeHint')} />
    </FormSheet>
  );
};

export default EditUserSheet;
