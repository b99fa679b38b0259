import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAddAction } from '../../components/admin/actions';
import PropertyFormSheet from '../../components/admin/PropertyFormSheet';
import IconRow from '../../components/common/IconRow';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import { useCreateProperty, useProperties } from '../../hooks/useProperties';
import { formatAddress } from '../../utils/formatters';

const PropertyListScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const propertiesQuery = useProperties({ search });
  const createProperty = useCreateProperty();
  const addAction = buildAddAction(t('properties.add'), () =>
    setIsAdding(true),
  );

  const openProperty = property =>
    navigation.navigate('Property', { propertyId: property.id });

  const handleCreate = async values =>
    openProperty(await createProperty.mutateAsync(values));

  const renderProperty = ({ item: property }) => (
    <ListRow
      isCard
      icon="home-city-outline"
      title={property.name}
      subtitle={formatAddress(property)}
      onPress={() => openProperty(property)}
    >
      <IconRow icon="door">
        {t('properties.unitCount', { count: property.unitCount })}
      </IconRow>
    </ListRow>
  );

  return (
    <Screen title={t('properties.title')} actions={[addAction]}>
      <SearchField placeholder={t('properties.search')} onSearch={setSearch} />
      <PagedList
        query={propertiesQuery}
        search={search}
        renderItem={renderProperty}
        emptyState={{
          icon: 'home-city-outline',
          title: t('properties.emptyTitle'),
          message: t('properties.emptyMessage'),
          action: { ...addAction, label: t('properties.addFirst') },
        }}
      />
      {isAdding && (
        <PropertyFormSheet
          onSave={handleCreate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
};

export default PropertyListScreen;
