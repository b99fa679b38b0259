import {
  TICKET_STATUS_TONES,
  WORK_ORDER_STATUS_TONES,
} from '../../constants/appearance';
import { formatUserName } from '../../utils/formatters';
import { TICKET_STATUS_ICONS } from './ticketLabels';

const DESCRIBERS_BY_TYPE = {
  created: t => ({ text: t('history.created'), icon: 'plus', tone: 'info' }),
  status: (t, { to }) => ({
    text: t('history.status', { status: t(`common:ticketStatus.${to}`) }),
    icon: TICKET_STATUS_ICONS[to],
    tone: TICKET_STATUS_TONES[to],
  }),
  assigned: (t, { to, assigneeName }) => ({
    text: to
      ? t('history.assigned', { name: formatUserName(assigneeName) })
      : t('history.unassigned'),
    icon: to ? 'account-check-outline' : 'account-minus-outline',
    tone: 'neutral',
  }),
  forwarded: (t, { providerName }) => ({
    text: t('history.forwarded', { name: providerName }),
    icon: 'share-outline',
    tone: 'provider',
  }),
  provider_update: (t, { to, providerName }) => ({
    text: t('history.providerUpdate', {
      name: providerName,
      status: t(`common:workOrderStatus.${to}`),
    }),
    icon: 'clipboard-text-outline',
    tone: WORK_ORDER_STATUS_TONES[to],
  }),
};

// Returns { text, icon, tone }. `t` is bound to the tickets namespace.
export function describeHistoryEvent(t, historyEvent) {
  return DESCRIBERS_BY_TYPE[historyEvent.type](t, historyEvent);
}
