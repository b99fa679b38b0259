import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAddAction } from '../../components/admin/actions';
import AddUnitsSheet from '../../components/admin/AddUnitsSheet';
import PropertyFormSheet from '../../components/admin/PropertyFormSheet';
import RecordFallbackScreen from '../../components/admin/RecordFallbackScreen';
import RecordScreen from '../../components/admin/RecordScreen';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import SearchField from '../../components/common/SearchField';
import {
  useDeleteProperty,
  useProperty,
  useUpdateProperty,
} from '../../hooks/useProperties';
import { useUnits } from '../../hooks/useUnits';
import { formatAddress, joinParts } from '../../utils/formatters';

const PropertyDetailScreen = ({ navigation, route }) => {
  const { propertyId } = route.params;
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const propertyQuery = useProperty(propertyId);
  const unitsQuery = useUnits({ propertyId, search });
  const updateProperty = useUpdateProperty();
  const deleteProperty = useDeleteProperty();
  const property = propertyQuery.data;

  if (!property) {
    return (
      <RecordFallbackScreen
        title={t('properties.title')}
        query={propertyQuery}
      />
    );
  }

  const addAction = buildAddAction(t('units.add'), () => setIsAdding(true));

  const renderEditSheet = onClose => (
    <PropertyFormSheet
      property={property}
      onSave={values =>
        updateProperty.mutateAsync({ id: propertyId, ...values })
      }
      onClose={onClose}
    />
  );

  const renderUnit = ({ item: unit }) => (
    <ListRow
      isCard
      icon="door"
      title={unit.label}
      subtitle={joinParts(
        t(`common:unitType.${unit.type}`),
        unit.residentCount > 0
          ? t('units.residentCount', { count: unit.residentCount })
          : t('units.vacant'),
      )}
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
    />
  );

  return (
    <RecordScreen
      title={property.name}
      subtitle={formatAddress(property)}
      addAction={addAction}
      renderEditSheet={renderEditSheet}
      deleteMessage={t('properties.deleteMessage')}
      onDelete={() => deleteProperty.mutateAsync(propertyId)}
    >
      <SearchField placeholder={t('units.search')} onSearch={setSearch} />
      <PagedList
        query={unitsQuery}
        search={search}
        renderItem={renderUnit}
        emptyState={{
          icon: 'door',
          title: t('units.emptyTitle'),
          message: t('units.emptyMessage'),
          action: { ...addAction, label: t('units.addFirst') },
        }}
      />
      {isAdding && (
        <AddUnitsSheet
          propertyId={propertyId}
          initialType={unitsQuery.items[0]?.type}
          onClose={() => setIsAdding(false)}
        />
      )}
    </RecordScreen>
  );
};

export default PropertyDetailScreen;
