import { getFinalWorkOrderStatus } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../utils/formatters';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';

// `status` is 'resolved' or 'closed'. Either ends the ticket's open work orders.
const StatusConfirmSheet = ({ status, openWorkOrders, onConfirm, onClose }) => {
  const { t } = useTranslation('tickets');

  return (
    <ConfirmSheet
      requiresNetwork
      isDestructive={status === 'closed'}
      title={t(`status.confirm.${status}.title`)}
      message={t(`status.confirm.${status}.message`)}
      confirmLabel={t(`status.confirm.${status}.submit`)}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {openWorkOrders.map(workOrder => (
        <ListRow
          key={workOrder.id}
          icon="account-hard-hat-outline"
          tone="provider"
          title={joinParts(
            workOrder.providerName,
            t(`common:workOrderKind.${workOrder.kind}`),
          )}
          subtitle={t(
            `status.orderOutcome.${getFinalWorkOrderStatus(workOrder, status)}`,
          )}
        />
      ))}
    </ConfirmSheet>
  );
};

export default StatusConfirmSheet;
