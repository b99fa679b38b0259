import { TICKET_CATEGORIES } from '@domelda/domain';
import i18n from '../../locales/i18n';
import { formatUserName } from '../../utils/formatters';

export const TICKET_STATUS_ICONS = {
  new: 'tray-arrow-down',
  in_progress: 'progress-wrench',
  waiting_provider: 'account-hard-hat-outline',
  resolved: 'check',
  closed: 'lock-outline',
};

export function formatAssignee({ assigneeId, assigneeName }) {
  return assigneeId ? formatUserName(assigneeName) : i18n.t('unassigned');
}

// `title` is the original until its translation exists.
export function getTitleLanguage({ title, originalTitle, titleLang }, reader) {
  return title === originalTitle ? titleLang : reader.readingLanguage;
}

export function listCategoryOptions() {
  return TICKET_CATEGORIES.map(category => ({
    value: category,
    label: i18n.t(`category.${category}`),
  }));
}

export function getReporterContact(ticket) {
  return {
    name: ticket.reporterName,
    phone: ticket.reporterPhone,
    email: ticket.reporterEmail,
  };
}
