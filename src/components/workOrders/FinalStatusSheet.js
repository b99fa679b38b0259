import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import { useUpdateWorkOrder } from '../../hooks/useWorkOrders';
import ConfirmSheet from '../common/ConfirmSheet';
import DeclineSheet from './DeclineSheet';

// Confirms a change of `workOrder` to `status`: 'declined', 'done' or 'cancelled'.
const FinalStatusSheet = ({ workOrder, status, onClose }) => {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const { mutateAsync: updateWorkOrder } = useUpdateWorkOrder();
  const { id, kind, providerName } = workOrder;
  const handleConfirm = () => updateWorkOrder({ id, status });

  if (status === 'declined') {
    return <DeclineSheet workOrder={workOrder} onClose={onClose} />;
  }
  if (status === 'cancelled') {
    return (
      <ConfirmSheet
        isDestructive
        requiresNetwork
        title={t(`cancel.title.${kind}`)}
        message={t('cancel.message', { name: providerName })}
        confirmLabel={t(`cancel.action.${kind}`)}
        cancelLabel={t('cancel.keep')}
        onConfirm={handleConfirm}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      requiresNetwork
      title={t(`complete.title.${kind}`)}
      message={t(`complete.message.${role}`)}
      confirmLabel={t('complete.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default FinalStatusSheet;
