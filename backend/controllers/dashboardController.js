import {
  countOpenTicketsByProperty,
  countOpenWorkOrdersByStatus,
  countThreadsNeedingReply,
  countTickets,
  countUnreadThreads,
} from '../models/countModel.js';
import { findTicketPage } from '../models/ticketModel.js';
import { serializeTicketSummary } from '../serializers/ticketSerializer.js';

const LONG_RUNNER_LIMIT = 10;

export async function getDashboard({ context, user }, response) {
  const { database } = context;
  const [
    ticketCounts,
    needsReplyCount,
    openTicketCountsByProperty,
    longRunnerPage,
  ] = await Promise.all([
    countTickets(database, user),
    countThreadsNeedingReply(database, user),
    countOpenTicketsByProperty(database, user),
    findTicketPage(database, user, {
      longRunner: true,
      limit: LONG_RUNNER_LIMIT,
    }),
  ]);
  response.json({
    statusCounts: {
      new: ticketCounts.new,
      in_progress: ticketCounts.inProgress,
      waiting_provider: ticketCounts.waitingProvider,
      resolved: ticketCounts.resolved,
      closed: ticketCounts.closed,
    },
    unassignedCount: ticketCounts.unassigned,
    longRunnerCount: ticketCounts.longRunner,
    needsReplyCount,
    openTicketCountsByProperty,
    longRunners: longRunnerPage.items.map(ticket =>
      serializeTicketSummary(ticket, user),
    ),
  });
}

export async function getBadgeCounts({ context, user }, response) {
  const counts = {
    unreadThreadCount: await countUnreadThreads(context.database, user),
  };
  if (user.role === 'manager') {
    counts.needsReplyCount = await countThreadsNeedingReply(
      context.database,
      user,
    );
  }
  if (user.role === 'provider') {
    counts.workOrderCounts = await countOpenWorkOrdersByStatus(
      context.database,
      user,
    );
  }
  response.json(counts);
}
