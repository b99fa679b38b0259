import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import ActionSheet from '../common/ActionSheet';
import { useContactActions } from './useContactActions';

const TicketMenuSheet = ({
  ticket,
  onAssign,
  onOpenSheet,
  onShowHistory,
  onClose,
}) => {
  const { t } = useTranslation('tickets');
  const currentUser = useCurrentUser();
  const contactActions = useContactActions(ticket);
  const isEditable = ticket.status !== 'closed';

  const actions = [
    isEditable &&
      ticket.assigneeId !== currentUser.id && {
        label: t('detail.assignToSelf'),
        icon: 'account-check-outline',
        requiresNetwork: true,
        onPress: () => onAssign(currentUser.id),
      },
    OPEN_TICKET_STATUSES.includes(ticket.status) && {
      label: t('detail.forward'),
      icon: 'share-outline',
      requiresNetwork: true,
      onPress: () => onOpenSheet('forward'),
    },
    isEditable && {
      label: t('edit.title'),
      icon: 'pencil-outline',
      requiresNetwork: true,
      onPress: () => onOpenSheet('edit'),
    },
    ...contactActions,
    { label: t('history.title'), icon: 'history', onPress: onShowHistory },
  ];

  return (
    <ActionSheet
      title={t('detail.moreActions')}
      actions={actions}
      onClose={onClose}
    />
  );
};

export default TicketMenuSheet;
