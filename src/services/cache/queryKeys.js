function buildResourceKeys(resource) {
  return {
    all: [resource],
    lists: [resource, 'list'],
    getListKey: filters => [resource, 'list', filters],
    getRecordKey: id => [resource, 'record', id],
  };
}

export const queryKeys = {
  account: ['account'],
  counts: ['counts'],
  dashboard: ['dashboard'],
  languages: ['languages'],
  documents: buildResourceKeys('documents'),
  history: buildResourceKeys('history'),
  messages: buildResourceKeys('messages'),
  properties: buildResourceKeys('properties'),
  providers: buildResourceKeys('providers'),
  threads: buildResourceKeys('threads'),
  tickets: buildResourceKeys('tickets'),
  units: buildResourceKeys('units'),
  users: buildResourceKeys('users'),
  workOrders: buildResourceKeys('workOrders'),
};

// What any change to a ticket can affect. Messages are merged one by one.
export const TICKET_ACTIVITY_KEYS = [
  queryKeys.counts,
  queryKeys.dashboard,
  queryKeys.history.all,
  queryKeys.threads.all,
  queryKeys.tickets.all,
  queryKeys.workOrders.all,
];
