import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAddAction } from '../../components/admin/actions';
import ProviderFormSheet from '../../components/admin/ProviderFormSheet';
import Chip from '../../components/common/Chip';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import { useCreateProvider, useProviders } from '../../hooks/useProviders';
import { useCurrentUser } from '../../hooks/useSession';
import { joinParts } from '../../utils/formatters';

const ProviderListScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const { isAdmin } = useCurrentUser();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const providersQuery = useProviders({ search });
  const createProvider = useCreateProvider();
  const addAction = buildAddAction(t('providers.add'), () => setIsAdding(true));

  const openProvider = provider =>
    navigation.navigate('Provider', { providerId: provider.id });

  const handleCreate = async values =>
    openProvider(await createProvider.mutateAsync(values));

  const renderProvider = ({ item: provider }) => (
    <ListRow
      isCard
      icon="account-hard-hat-outline"
      tone={provider.active ? 'provider' : 'neutral'}
      title={provider.companyName}
      subtitle={joinParts(...provider.trades)}
      onPress={() => openProvider(provider)}
    >
      {!provider.active && <Chip label={t('deactivated')} />}
    </ListRow>
  );

  return (
    <Screen title={t('providers.title')} actions={[isAdmin && addAction]}>
      <SearchField placeholder={t('providers.search')} onSearch={setSearch} />
      <PagedList
        query={providersQuery}
        search={search}
        renderItem={renderProvider}
        emptyState={{
          icon: 'account-hard-hat-outline',
          title: t('providers.emptyTitle'),
          message: isAdmin
            ? t('providers.emptyMessage')
            : t('providers.emptyReadOnlyMessage'),
          action: isAdmin && { ...addAction, label: t('providers.addFirst') },
        }}
      />
      {isAdding && (
        <ProviderFormSheet
          onSave={handleCreate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
};

export default ProviderListScreen;
