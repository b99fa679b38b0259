import { useTranslation } from 'react-i18next';
import { useUpdateTicket } from '../../hooks/useTickets';
import ConfirmSheet from '../common/ConfirmSheet';

// `action` is a result of findStatusAction.
const StatusActionSheet = ({ ticketId, action, onClose }) => {
  const { t } = useTranslation('requests');
  const updateTicket = useUpdateTicket();
  const { name, status, expectedStatus, isDestructive } = action;

  return (
    <ConfirmSheet
      requiresNetwork
      isDestructive={isDestructive}
      title={t(`ticket.${name}.title`)}
      message={t(`ticket.${name}.message`)}
      confirmLabel={t(`ticket.${name}.confirm`)}
      onConfirm={() =>
        updateTicket.mutateAsync({ id: ticketId, status, expectedStatus })
      }
      onClose={onClose}
    />
  );
};

export default StatusActionSheet;
