import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../../hooks/useUsers';
import ConfirmSheet from '../common/ConfirmSheet';
import { includeUnit, suggestResidentType } from './residency';
import ResidentTypeChoice from './ResidentTypeChoice';

const MoveInSheet = ({ resident, unit, onClose }) => {
  const { t } = useTranslation('admin');
  const updateUser = useUpdateUser();
  const [residentType, setResidentType] = useState(suggestResidentType(unit));

  const handleConfirm = () =>
    updateUser.mutateAsync({
      id: resident.id,
      ...includeUnit(resident, unit, residentType),
    });

  return (
    <ConfirmSheet
      requiresNetwork
      title={t('residents.addTitle', {
        name: resident.displayName,
        label: unit.label,
      })}
      message={t('residents.addMessage')}
      confirmLabel={t('common:actions.add')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <ResidentTypeChoice value={residentType} onChange={setResidentType} />
    </ConfirmSheet>
  );
};

export default MoveInSheet;
