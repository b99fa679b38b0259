export const TICKET_STATUS_TONES = {
  new: 'info',
  in_progress: 'warning',
  waiting_provider: 'provider',
  resolved: 'success',
  closed: 'neutral',
};

export const WORK_ORDER_STATUS_TONES = {
  pending: 'info',
  accepted: 'warning',
  done: 'success',
  declined: 'danger',
  cancelled: 'neutral',
};

export const CATEGORY_APPEARANCE = {
  damage: { icon: 'pipe-leak', tone: 'danger' },
  request: { icon: 'hand-back-right-outline', tone: 'info' },
  complaint: { icon: 'bullhorn-outline', tone: 'warning' },
  other: { icon: 'dots-horizontal', tone: 'neutral' },
};
