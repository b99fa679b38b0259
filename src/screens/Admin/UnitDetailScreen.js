import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAddAction } from '../../components/admin/actions';
import EditUnitSheet from '../../components/admin/EditUnitSheet';
import InviteUserSheet from '../../components/admin/InviteUserSheet';
import MoveInSheet from '../../components/admin/MoveInSheet';
import RecordFallbackScreen from '../../components/admin/RecordFallbackScreen';
import RecordScreen from '../../components/admin/RecordScreen';
import UserList from '../../components/admin/UserList';
import SearchField from '../../components/common/SearchField';
import UserPickerSheet from '../../components/pickers/UserPickerSheet';
import { useDeleteUnit, useUnit } from '../../hooks/useUnits';
import { useUsers } from '../../hooks/useUsers';
import { joinParts } from '../../utils/formatters';

const UnitDetailScreen = ({ route }) => {
  const { unitId } = route.params;
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState(null);
  const [selectedResident, setSelectedResident] = useState(null);
  const unitQuery = useUnit(unitId);
  const residentsQuery = useUsers({ unitId, search });
  const deleteUnit = useDeleteUnit();
  const unit = unitQuery.data;

  if (!unit) {
    return (
      <RecordFallbackScreen title={t('properties.title')} query={unitQuery} />
    );
  }

  const closeSheet = () => setSheet(null);
  const inviteAction = buildAddAction(t('users.invite.resident'), () =>
    setSheet('invite'),
  );
  const addExistingAction = {
    icon: 'account-search-outline',
    label: t('residents.addExisting'),
    onPress: () => setSheet('residentPicker'),
  };

  return (
    <RecordScreen
      title={t('units.title', { label: unit.label })}
      subtitle={joinParts(t(`common:unitType.${unit.type}`), unit.propertyName)}
      addAction={inviteAction}
      extraMenuActions={[addExistingAction]}
      renderEditSheet={onClose => (
        <EditUnitSheet unit={unit} onClose={onClose} />
      )}
      deleteMessage={t('units.deleteMessage')}
      onDelete={() => deleteUnit.mutateAsync(unitId)}
    >
      <SearchField placeholder={t('users.search')} onSearch={setSearch} />
      <UserList
        query={residentsQuery}
        search={search}
        unit={unit}
        emptyState={{
          icon: 'account-multiple-outline',
          title: t('residents.emptyTitle'),
          message: t('residents.emptyMessage'),
          action: inviteAction,
        }}
      />
      {sheet === 'invite' && (
        <InviteUserSheet role="resident" unit={unit} onClose={closeSheet} />
      )}
      {sheet === 'residentPicker' && (
        <UserPickerSheet
          title={t('residents.addExisting')}
          filters={{ role: 'resident' }}
          emptyState={{
            title: t('residents.emptyTitle'),
            action: inviteAction,
          }}
          onSelect={setSelectedResident}
          onClose={closeSheet}
        />
      )}
      {selectedResident && (
        <MoveInSheet
          resident={selectedResident}
          unit={unit}
          onClose={() => setSelectedResident(null)}
        />
      )}
    </RecordScreen>
  );
};

export default UnitDetailScreen;
