import { findResidency } from '../models/residencyModel.js';
import { hasVisibleThread, insertThreads } from '../models/threadModel.js';
import {
  getTargetLanguages,
  listThreadReaders,
} from '../models/threadReaderModel.js';
import {
  advanceReadMarker,
  markThreadAnswered,
} from '../models/threadStateModel.js';
import { lockTicket, lockTicketOfThread } from '../models/ticketLockModel.js';
import {
  buildInboxEvent,
  buildManagerTicketEvent,
  buildThreadReadEvent,
} from '../realtime/events.js';
import {
  HttpError,
  requireRecord,
  requireReference,
} from '../utils/HttpError.js';
import { detectLanguage } from './languageDetection.js';
import { assertTicketNotClosed } from './statusChanges.js';
import { queueTranslations } from './translationQueue.js';
import { buildSubjectSource } from './translationSourceBuilders.js';
import { createIdempotently, runUnitOfWork } from './unitOfWork.js';

// Returns false when the thread was already stored.
export function openResidentThread(
  context,
  manager,
  { id, ticketId, residentId, subject },
) {
  const identity = {
    tableName: 'threads',
    id,
    ownerFields: { orgId: manager.orgId, ticketId, residentId },
  };
  return createIdempotently(context, identity, async unitOfWork => {
    const { database } = unitOfWork;
    const ticket = requireReference(
      await lockTicket(database, manager, ticketId),
      'ticketId',
    );
    assertTicketNotClosed(ticket.status);
    const { residentType } = requireReference(
      await findResidency(database, residentId, ticket),
      'residentId',
    );
    if (await hasVisibleThread(database, manager, { ticketId, residentId })) {
      throw new HttpError(
        'thread_exists',
        `residentId ${residentId} already has a thread on this ticket`,
      );
    }

    const subjectLang = detectLanguage(subject, manager);
    const [thread] = await insertThreads(database, ticket, [
      {
        id,
        kind: 'resident',
        residentId,
        residentType,
        subject,
        subjectLang,
        lastActivityAt: new Date(),
      },
    ]);
    const readers = await listThreadReaders(database, thread);
    await queueTranslations(
      unitOfWork,
      [buildSubjectSource(thread)],
      getTargetLanguages(readers),
    );
    unitOfWork.events.push(
      buildManagerTicketEvent(ticket),
      buildInboxEvent(thread),
    );
  });
}

export function dismissNeedsReply(
  context,
  manager,
  threadId,
  answeredSequenceNumber,
) {
  return runUnitOfWork(context, async ({ database, events }) => {
    const thread = requireRecord(
      await lockTicketOfThread(database, manager, threadId),
      'Thread',
    );
    await markThreadAnswered(database, threadId, answeredSequenceNumber);
    events.push(
      buildManagerTicketEvent({ id: thread.ticketId, orgId: thread.orgId }),
    );
  });
}

export function recordThreadRead(context, user, threadId, sequenceNumber) {
  return runUnitOfWork(context, async ({ database, events }) => {
    const thread = requireRecord(
      await lockTicketOfThread(database, user, threadId),
      'Thread',
    );
    if (await advanceReadMarker(database, user, threadId, sequenceNumber)) {
      events.push(buildThreadReadEvent(thread));
    }
  });
}
