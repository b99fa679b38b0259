import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import i18n from '../../locales/i18n';
import { formatUserName } from '../../utils/formatters';

// Returns null for a finished ticket that has no assignee.
export function getAssigneeText({ status, assigneeId, assigneeName }) {
  const isOpen = OPEN_TICKET_STATUSES.includes(status);
  if (!assigneeId) {
    return isOpen ? i18n.t('requests:assignee.none') : null;
  }
  const name = formatUserName(assigneeName);
  return isOpen
    ? i18n.t('requests:assignee.current', { name })
    : i18n.t('requests:assignee.past', { name });
}
