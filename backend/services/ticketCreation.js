import { TITLE_LENGTH, countCodePoints, suggestTitle } from '@domelda/domain';
import { insertHistoryEvent } from '../models/historyModel.js';
import { lockReferencedRow } from '../models/referenceModel.js';
import { findResidency } from '../models/residencyModel.js';
import { insertThreads } from '../models/threadModel.js';
import { buildTicketWrites } from '../models/ticketModel.js';
import { buildTicketEvent } from '../realtime/events.js';
import {
  HttpError,
  buildInputError,
  requireReference,
} from '../utils/HttpError.js';
import { assertAttachmentsUsable } from './attachments.js';
import { detectLanguage } from './languageDetection.js';
import { queueNotification } from './notificationQueue.js';
import { queueFirstTranslations } from './translationQueue.js';
import {
  buildDescriptionSource,
  buildTitleSource,
} from './translationSourceBuilders.js';
import { createIdempotently, deferWrites } from './unitOfWork.js';

function getReporterId(user, { reporterId = null }) {
  if (user.role === 'manager') {
    return reporterId;
  }
  if (reporterId !== null && reporterId !== user.id) {
    throw new HttpError('forbidden', 'reporterId requires the role manager');
  }
  return user.id;
}

function buildTexts(user, input) {
  const { originalText } = input;
  const title = input.title ?? suggestTitle(originalText);
  if (countCodePoints(title) < TITLE_LENGTH.min) {
    throw buildInputError({ title: { code: 'required' } });
  }
  const originalLang = detectLanguage(originalText, user);
  // A title is short, so its detection starts from the description's language.
  const titleLang = detectLanguage(title, {
    ...user,
    readingLanguage: originalLang,
  });
  return { title, titleLang, originalText, originalLang };
}

async function assertLocationExists(database, { orgId, propertyId, unitId }) {
  const property = await lockReferencedRow(database, 'properties', {
    id: propertyId,
    orgId,
    archivedAt: null,
  });
  requireReference(property, 'propertyId');
  if (unitId) {
    const unit = await lockReferencedRow(database, 'units', {
      id: unitId,
      propertyId,
      archivedAt: null,
    });
    requireReference(unit, 'unitId');
  }
}

// Returns the reporter's residency, or null for a ticket without a reporter.
async function validateLocationAndReporter(database, user, ticket) {
  const residency =
    ticket.reporterId &&
    (await findResidency(database, ticket.reporterId, ticket));
  if (user.role === 'manager') {
    await assertLocationExists(database, ticket);
    return ticket.reporterId && requireReference(residency, 'reporterId');
  }
  requireReference(residency, 'propertyId');
  if (ticket.unitId) {
    requireReference(residency.unitIds.includes(ticket.unitId), 'unitId');
  }
  return residency;
}

function buildInitialThreads(user, ticket, residency) {
  const threads = [{ kind: 'internal' }];
  if (residency) {
    threads.push({
      kind: 'resident',
      residentId: ticket.reporterId,
      residentType: residency.residentType,
      lastActivityAt: ticket.createdAt,
      needsReplySince: user.role === 'resident' ? ticket.createdAt : null,
    });
  }
  return threads;
}

async function storeTicket(unitOfWork, user, input) {
  const { database } = unitOfWork;
  const ticket = {
    id: input.id,
    orgId: user.orgId,
    propertyId: input.propertyId,
    unitId: input.unitId ?? null,
    reporterId: getReporterId(user, input),
    category: input.category,
    photoKeys: input.photoKeys,
    createdBy: user.id,
    createdAt: new Date(),
    ...buildTexts(user, input),
  };
  const residency = await validateLocationAndReporter(database, user, ticket);
  await assertAttachmentsUsable(database, user, input);

  deferWrites(unitOfWork, {
    ...buildTicketWrites(database, ticket, residency?.displayName),
    newThreads: insertThreads(
      database,
      ticket,
      buildInitialThreads(user, ticket, residency),
    ),
    newHistoryEvent: insertHistoryEvent(database, {
      ticketId: ticket.id,
      actorId: user.id,
      type: 'created',
    }),
  });
  queueFirstTranslations(
    unitOfWork,
    [buildTitleSource(ticket), buildDescriptionSource(ticket)],
    [user.managerLanguage, residency?.language ?? user.managerLanguage],
  );
  queueNotification(unitOfWork, {
    type: 'ticket_created',
    ticketId: ticket.id,
    actorId: user.id,
  });
  unitOfWork.events.push(buildTicketEvent(ticket));
}

// Returns false when the ticket was already stored.
export function submitTicket(context, user, input) {
  const identity = {
    tableName: 'tickets',
    id: input.id,
    ownerFields: { createdBy: user.id },
  };
  return createIdempotently(context, identity, unitOfWork =>
    storeTicket(unitOfWork, user, input),
  );
}
