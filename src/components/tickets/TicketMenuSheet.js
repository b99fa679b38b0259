import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import { useCurrentUser } from '../../hooks/useSession';
import ActionSheet from '../common/ActionSheet';
import { getReporterContact } from './ticketLabels';

const TicketMenuSheet = ({
  ticket,
  onAssign,
  onOpenSheet,
  onShowHistory,
  onClose,
}) => {
  const { t } = useTranslation('tickets');
  const currentUser = useCurrentUser();
  const contactActions = useContactActions(getReporterContact(ticket));

  const buildSheetAction = (sheetName, icon, label) => ({
    label,
    icon,
    requiresNetwork: true,
    onPress: () => onOpenSheet(sheetName),
  });

  const editActions = [
    buildSheetAction('status', 'swap-horizontal', t('status.title')),
    ticket.assigneeId !== currentUser.id && {
      label: t('detail.assignToSelf'),
      icon: 'account-check-outline',
      requiresNetwork: true,
      onPress: () => onAssign(currentUser.id),
    },
    buildSheetAction('assignee', 'account-switch-outline', t('detail.assign')),
    OPEN_TICKET_STATUSES.includes(ticket.status) &&
      buildSheetAction('forward', 'share-outline', t('detail.forward')),
    buildSheetAction('edit', 'pencil-outline', t('edit.title')),
  ];
  const actions = [
    ...(ticket.status === 'closed' ? [] : editActions),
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
