import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import { useResendInvite, useUpdateUser } from '../../hooks/useUsers';
import ActionSheet from '../common/ActionSheet';
import { showSuccessToast } from '../common/toast';
import { buildActivationAction } from './actions';
import DeactivateSheet from './DeactivateSheet';
import EditUserSheet from './EditUserSheet';
import MoveOutSheet from './MoveOutSheet';

// A user's menu and the sheets that it opens. `sheet` is 'menu', 'edit',
// 'moveOut', 'deactivate' or null.
const UserSheets = ({ user, unit, sheet, onSheetChange }) => {
  const { t } = useTranslation('admin');
  const currentUser = useCurrentUser();
  const updateUser = useUpdateUser();
  const resendInvite = useResendInvite();
  const canBeInvited = user.active && user.id !== currentUser.id;
  const closeSheet = () => onSheetChange(null);
  const setActive = active => updateUser.mutateAsync({ id: user.id, active });

  const handleResendInvite = async () => {
    await resendInvite.mutateAsync(user.id);
    showSuccessToast(t('users.inviteSent', { email: user.email }));
  };

  const menuActions = [
    {
      icon: 'pencil-outline',
      label: t('users.edit'),
      requiresNetwork: true,
      onPress: () => onSheetChange('edit'),
    },
    canBeInvited && {
      icon: 'email-sync-outline',
      label: t('users.inviteAgain'),
      requiresNetwork: true,
      onPress: handleResendInvite,
    },
    unit && {
      icon: 'home-export-outline',
      label: t('residents.moveOut'),
      requiresNetwork: true,
      onPress: () => onSheetChange('moveOut'),
    },
    buildActivationAction({
      name: user.displayName,
      isActive: user.active,
      onDeactivate: () => onSheetChange('deactivate'),
      onReactivate: () => setActive(true),
    }),
  ];

  return (
    <>
      {sheet === 'menu' && (
        <ActionSheet
          title={user.displayName}
          actions={menuActions}
          onClose={closeSheet}
        />
      )}
      {sheet === 'edit' && (
        <EditUserSheet user={user} unit={unit} onClose={closeSheet} />
      )}
      {sheet === 'moveOut' && (
        <MoveOutSheet resident={user} unit={unit} onClose={closeSheet} />
      )}
      {sheet === 'deactivate' && (
        <DeactivateSheet
          name={user.displayName}
          message={
            user.role === 'manager'
              ? t('users.deactivateManagerMessage')
              : t('users.deactivateMessage')
          }
          onConfirm={() => setActive(false)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default UserSheets;
