import { OPEN_WORK_ORDER_STATUSES } from '@domelda/domain';
import { filterByStatuses, filterByValues } from '../database/filters.js';
import { fetchPage } from '../database/pagination.js';
import { buildIsoTimestampSql } from '../database/timestampSql.js';
import { TICKET_ADDRESS_SQL } from './ticketModel.js';
import { buildTranslatedTextSql } from './translationSql.js';
import { filterVisibleWorkOrders } from './visibility.js';

const NEWEST_FIRST = {
  direction: 'desc',
  columns: { 'workOrders.createdAt': 'timestamp', 'workOrders.id': 'uuid' },
};

const WORK_ORDER_COLUMNS_SQL = `
  work_orders.id, work_orders.org_id, work_orders.ticket_id, work_orders.thread_id,
  work_orders.provider_id, work_orders.kind, work_orders.status, work_orders.due_date,
  work_orders.email_failed, ${buildIsoTimestampSql('work_orders.created_at')} as created_at,
  ${buildIsoTimestampSql('work_orders.updated_at')} as updated_at,
  tickets.number as ticket_number, tickets.title, tickets.title_lang,
  tickets.photo_keys, ${TICKET_ADDRESS_SQL} as address,
  (select company_name from providers where id = work_orders.provider_id) as provider_name,
  notes.text as note, notes.lang as note_lang,
  reasons.text as decline_reason, reasons.lang as decline_reason_lang,
  ${buildTranslatedTextSql('title', 'tickets.id')} as translated_title,
  ${buildTranslatedTextSql('message', 'notes.id')} as translated_note,
  ${buildTranslatedTextSql('message', 'reasons.id')} as translated_decline_reason`;

function selectWorkOrders(database, user) {
  return database('workOrders')
    .select(database.raw(WORK_ORDER_COLUMNS_SQL, user))
    .join('tickets', 'tickets.id', 'workOrders.ticketId')
    .leftJoin('messages as notes', 'notes.id', 'workOrders.noteMessageId')
    .leftJoin(
      'messages as reasons',
      'reasons.id',
      'workOrders.declineMessageId',
    )
    .modify(filterVisibleWorkOrders, user);
}

export function findWorkOrder(database, user, workOrderId) {
  return selectWorkOrders(database, user)
    .where('workOrders.id', workOrderId)
    .first();
}

export function findWorkOrderPage(database, user, filters) {
  const query = selectWorkOrders(database, user)
    .modify(filterByStatuses, 'workOrders.status', filters.status)
    .modify(filterByValues, { 'workOrders.ticketId': filters.ticketId });
  return fetchPage(query, NEWEST_FIRST, filters);
}

export function listTicketWorkOrders(database, ticketId) {
  return database('workOrders').where({ ticketId }).orderBy('createdAt');
}

export function listOpenWorkOrders(database, ticketId) {
  return listTicketWorkOrders(database, ticketId).whereIn(
    'status',
    OPEN_WORK_ORDER_STATUSES,
  );
}

export function insertWorkOrder(database, workOrder) {
  return database('workOrders').insert(workOrder);
}

export function updateWorkOrderFields(database, workOrderId, fields) {
  return database('workOrders')
    .where({ id: workOrderId })
    .update({ ...fields, updatedAt: new Date() });
}
