import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../../hooks/useUsers';
import ConfirmSheet from '../common/ConfirmSheet';
import { excludeUnit } from './residency';

const MoveOutSheet = ({ resident, unit, onClose }) => {
  const { t } = useTranslation('admin');
  const updateUser = useUpdateUser();

  const handleConfirm = () =>
    updateUser.mutateAsync({ id: resident.id, ...excludeUnit(resident, unit) });

  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('residents.moveOutTitle', {
        name: resident.displayName,
        label: unit.label,
      })}
      message={t('residents.moveOutMessage')}
      confirmLabel={t('residents.moveOut')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default MoveOutSheet;
