import { ROLES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAddAction } from '../../components/admin/actions';
import InviteUserSheet from '../../components/admin/InviteUserSheet';
import UserList from '../../components/admin/UserList';
import PillRow from '../../components/common/PillRow';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import { useUsers } from '../../hooks/useUsers';

const TeamScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const [selectedRole, setSelectedRole] = useState('manager');
  const [isInviting, setIsInviting] = useState(false);
  const usersQuery = useUsers({ role: selectedRole, search });

  const inviteAction = buildAddAction(t('users.invite.manager'), () =>
    setIsInviting(true),
  );
  const rolePills = ROLES.map(role => ({
    key: role,
    label: t(`team.filters.${role}`),
    isActive: role === selectedRole,
    onPress: () => setSelectedRole(role),
  }));
  // The list of managers always contains the current user.
  const emptyStatesByRole = {
    resident: {
      icon: 'account-multiple-outline',
      title: t('residents.emptyTitle'),
      message: t('team.noResidentsMessage'),
      action: {
        label: t('team.openProperties'),
        onPress: () => navigation.navigate('Properties'),
      },
    },
    provider: {
      icon: 'account-hard-hat-outline',
      title: t('providers.noUsersTitle'),
      message: t('team.noProviderUsersMessage'),
      action: {
        label: t('team.openProviders'),
        onPress: () => navigation.navigate('Providers'),
      },
    },
  };

  return (
    <Screen
      title={t('team.title')}
      actions={[selectedRole === 'manager' && inviteAction]}
    >
      <SearchField placeholder={t('users.search')} onSearch={setSearch} />
      <PillRow pills={rolePills} />
      <UserList
        key={selectedRole}
        query={usersQuery}
        search={search}
        emptyState={emptyStatesByRole[selectedRole]}
      />
      {isInviting && (
        <InviteUserSheet role="manager" onClose={() => setIsInviting(false)} />
      )}
    </Screen>
  );
};

export default TeamScreen;
