import { useTranslation } from 'react-i18next';
import { useUpdateWorkOrder } from '../../hooks/useWorkOrders';
import { joinParts } from '../../utils/formatters';
import ActionSheet from '../common/ActionSheet';
import { canConvertToOrder } from './workOrderState';

const ManagerActionSheet = ({
  ticket,
  workOrder,
  onConvert,
  onSelectFinalStatus,
  onClose,
}) => {
  const { t } = useTranslation('workOrders');
  const { mutateAsync: updateWorkOrder } = useUpdateWorkOrder();
  const { id, kind, providerName, allowedStatuses } = workOrder;

  const actions = [
    canConvertToOrder(workOrder, ticket) && {
      label: t('manage.convert'),
      icon: 'clipboard-check-outline',
      tone: 'provider',
      onPress: onConvert,
    },
    allowedStatuses.includes('accepted') && {
      label: t('manage.accepted'),
      icon: 'thumb-up-outline',
      onPress: () => updateWorkOrder({ id, status: 'accepted' }),
    },
    allowedStatuses.includes('done') && {
      label: t('manage.done'),
      icon: 'check',
      tone: 'success',
      onPress: () => onSelectFinalStatus('done'),
    },
    allowedStatuses.includes('declined') && {
      label: t('manage.declined'),
      icon: 'thumb-down-outline',
      onPress: () => onSelectFinalStatus('declined'),
    },
    allowedStatuses.includes('cancelled') && {
      label: t(`cancel.action.${kind}`),
      icon: 'cancel',
      isDestructive: true,
      onPress: () => onSelectFinalStatus('cancelled'),
    },
  ];

  return (
    <ActionSheet
      title={joinParts(t(`common:workOrderKind.${kind}`), providerName)}
      actions={actions
        .filter(Boolean)
        .map(action => ({ ...action, requiresNetwork: true }))}
      onClose={onClose}
    />
  );
};

export default ManagerActionSheet;
