import { OPEN_WORK_ORDER_STATUSES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TICKET_STATUS_TONES } from '../../constants/appearance';
import { useUpdateTicket } from '../../hooks/useTickets';
import { useWorkOrders } from '../../hooks/useWorkOrders';
import ActionSheet from '../common/ActionSheet';
import ForwardToProviderSheet from '../workOrders/ForwardToProviderSheet';
import AssigneeSheet from './AssigneeSheet';
import EditTicketSheet from './EditTicketSheet';
import StatusConfirmSheet from './StatusConfirmSheet';
import { TICKET_STATUS_ICONS } from './ticketLabels';
import TicketMenuSheet from './TicketMenuSheet';
import { useAllManagers } from './useAllManagers';

// Resolving also asks first while the open work orders are unknown.
function requiresConfirmation(status, { items, isPending, isError }) {
  const mayHaveOpenOrders = items.length > 0 || isPending || isError;
  return status === 'closed' || (status === 'resolved' && mayHaveOpenOrders);
}

// Renders the sheet named sheetName, or nothing for null. It stays mounted, so
// that the sheets' data is loaded before one opens.
const TicketSheets = ({
  ticket,
  sheetName,
  onChangeSheet,
  onSelectThread,
  onShowHistory,
}) => {
  const { t } = useTranslation('tickets');
  const { mutateAsync: updateTicket } = useUpdateTicket();
  const managersQuery = useAllManagers();
  const openOrdersQuery = useWorkOrders({
    ticketId: ticket.id,
    status: OPEN_WORK_ORDER_STATUSES,
  });
  const [unconfirmedChange, setUnconfirmedChange] = useState(null);

  const closeSheet = () => onChangeSheet(null);
  const saveChanges = changes => updateTicket({ id: ticket.id, ...changes });
  const assignTicket = assigneeId => saveChanges({ assigneeId });

  const selectStatus = async status => {
    const change = { status, expectedStatus: ticket.status };
    if (requiresConfirmation(status, openOrdersQuery)) {
      setUnconfirmedChange(change);
      onChangeSheet('statusConfirmation');
    } else {
      await saveChanges(change);
    }
  };

  const buildStatusAction = status => ({
    label: t(`common:ticketStatus.${status}`),
    subtitle: t(`status.hints.${status}`),
    icon: TICKET_STATUS_ICONS[status],
    tone: TICKET_STATUS_TONES[status],
    requiresNetwork: true,
    onPress: () => selectStatus(status),
  });

  switch (sheetName) {
    case 'menu':
      return (
        <TicketMenuSheet
          ticket={ticket}
          onAssign={assignTicket}
          onOpenSheet={onChangeSheet}
          onShowHistory={onShowHistory}
          onClose={closeSheet}
        />
      );
    case 'status':
      return (
        <ActionSheet
          title={t('status.title')}
          actions={ticket.allowedStatuses.map(buildStatusAction)}
          onClose={closeSheet}
        />
      );
    case 'statusConfirmation':
      return (
        <StatusConfirmSheet
          status={unconfirmedChange.status}
          openWorkOrders={openOrdersQuery.items}
          onConfirm={() => saveChanges(unconfirmedChange)}
          onClose={closeSheet}
        />
      );
    case 'assignee':
      return (
        <AssigneeSheet
          assigneeId={ticket.assigneeId}
          managersQuery={managersQuery}
          onAssign={assignTicket}
          onClose={closeSheet}
        />
      );
    case 'edit':
      return (
        <EditTicketSheet
          ticket={ticket}
          onSave={saveChanges}
          onClose={closeSheet}
        />
      );
    case 'forward':
      return (
        <ForwardToProviderSheet
          ticket={ticket}
          onCreated={workOrder => onSelectThread(workOrder.threadId)}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
};

export default TicketSheets;
