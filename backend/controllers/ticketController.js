import {
  createTicketSchema,
  listHistorySchema,
  listTicketsSchema,
  updateTicketSchema,
} from '@domelda/domain';
import { mapPage } from '../database/pagination.js';
import { findHistoryPage } from '../models/historyModel.js';
import { findTicket, findTicketPage } from '../models/ticketModel.js';
import { serializeHistoryEvent } from '../serializers/historySerializer.js';
import {
  serializeTicket,
  serializeTicketSummary,
} from '../serializers/ticketSerializer.js';
import { submitTicket } from '../services/ticketCreation.js';
import { changeTicket } from '../services/ticketUpdate.js';
import { requireRecord } from '../utils/HttpError.js';
import {
  assertManagerOnlyFields,
  parseInput,
  parsePathId,
} from '../utils/parseInput.js';

async function loadTicket({ context, user }, ticketId) {
  const ticket = requireRecord(
    await findTicket(context.database, user, ticketId),
    'Ticket',
  );
  return serializeTicket(ticket, user);
}

export async function listTickets(request, response) {
  const { context, user } = request;
  const filters = parseInput(listTicketsSchema, request.query);
  assertManagerOnlyFields(user, filters, ['longRunner']);
  const page = await findTicketPage(context.database, user, filters);
  response.json(mapPage(page, ticket => serializeTicketSummary(ticket, user)));
}

export async function getTicket(request, response) {
  response.json(await loadTicket(request, parsePathId(request)));
}

export async function createTicket(request, response) {
  const input = parseInput(createTicketSchema, request.body);
  const isCreated = await submitTicket(request.context, request.user, input);
  response
    .status(isCreated ? 201 : 200)
    .json(await loadTicket(request, input.id));
}

export async function updateTicket(request, response) {
  const ticketId = parsePathId(request);
  const changes = parseInput(updateTicketSchema, request.body);
  assertManagerOnlyFields(request.user, changes, [
    'assigneeId',
    'title',
    'category',
  ]);
  await changeTicket(request.context, request.user, ticketId, changes);
  response.json(await loadTicket(request, ticketId));
}

export async function listTicketHistory(request, response) {
  const { context, user } = request;
  const ticket = await loadTicket(request, parsePathId(request));
  const page = await findHistoryPage(
    context.database,
    user,
    ticket.id,
    parseInput(listHistorySchema, request.query),
  );
  response.json(
    mapPage(page, historyEvent => serializeHistoryEvent(historyEvent, user)),
  );
}
