import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  buildActivationAction,
  buildAddAction,
} from '../../components/admin/actions';
import DeactivateSheet from '../../components/admin/DeactivateSheet';
import InviteUserSheet from '../../components/admin/InviteUserSheet';
import ProviderDetails from '../../components/admin/ProviderDetails';
import ProviderFormSheet from '../../components/admin/ProviderFormSheet';
import RecordFallbackScreen from '../../components/admin/RecordFallbackScreen';
import RecordScreen from '../../components/admin/RecordScreen';
import UserList from '../../components/admin/UserList';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import {
  useDeleteProvider,
  useProvider,
  useUpdateProvider,
} from '../../hooks/useProviders';
import { useCurrentUser } from '../../hooks/useSession';
import { useUsers } from '../../hooks/useUsers';
import { joinParts } from '../../utils/formatters';

const ProviderDetailScreen = ({ route }) => {
  const { providerId } = route.params;
  const { t } = useTranslation('admin');
  const { isAdmin } = useCurrentUser();
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState(null);
  const providerQuery = useProvider(providerId);
  const usersQuery = useUsers({ providerId, search });
  const updateProvider = useUpdateProvider();
  const deleteProvider = useDeleteProvider();
  const provider = providerQuery.data;

  if (!provider) {
    return (
      <RecordFallbackScreen
        title={t('providers.title')}
        query={providerQuery}
      />
    );
  }

  const closeSheet = () => setSheet(null);
  const saveChanges = changes =>
    updateProvider.mutateAsync({ id: providerId, ...changes });
  const inviteAction =
    isAdmin &&
    provider.active &&
    buildAddAction(t('users.invite.provider'), () => setSheet('invite'));
  const activationAction = buildActivationAction({
    name: provider.companyName,
    isActive: provider.active,
    onDeactivate: () => setSheet('deactivate'),
    onReactivate: () => saveChanges({ active: true }),
  });

  return (
    <RecordScreen
      title={provider.companyName}
      subtitle={joinParts(...provider.trades)}
      addAction={inviteAction}
      extraMenuActions={[activationAction]}
      renderEditSheet={onClose => (
        <ProviderFormSheet
          provider={provider}
          onSave={saveChanges}
          onClose={onClose}
        />
      )}
      deleteMessage={t('providers.deleteMessage')}
      onDelete={() => deleteProvider.mutateAsync(providerId)}
    >
      <UserList
        query={usersQuery}
        search={search}
        onRefresh={() =>
          Promise.all([providerQuery.refetch(), usersQuery.refetch()])
        }
        header={
          <>
            <ProviderDetails provider={provider} />
            <SectionHeader title={t('providers.users')} />
            <SearchField
              placeholder={t('users.search')}
              onSearch={setSearch}
              style={styles.searchField}
            />
          </>
        }
        emptyState={{
          icon: 'account-multiple-outline',
          title: t('providers.noUsersTitle'),
          message: t('providers.noUsersMessage'),
          action: inviteAction,
        }}
      />
      {sheet === 'invite' && (
        <InviteUserSheet
          role="provider"
          provider={provider}
          onClose={closeSheet}
        />
      )}
      {sheet === 'deactivate' && (
        <DeactivateSheet
          name={provider.companyName}
          message={t('providers.deactivateMessage')}
          onConfirm={() => saveChanges({ active: false })}
          onClose={closeSheet}
        />
      )}
    </RecordScreen>
  );
};

export default ProviderDetailScreen;

const styles = StyleSheet.create({
  searchField: { marginTop: 0, marginHorizontal: 0 },
});
