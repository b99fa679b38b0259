import { deleteUserLinks } from '../models/linkModel.js';
import { deleteUserSessions } from '../models/sessionModel.js';

// Ends the links, sessions and sockets of the users that match userConditions,
// except the session keptSessionId.
export async function revokeUserAccess(
  unitOfWork,
  userConditions,
  keptSessionId,
) {
  const { database, endedSessionIds } = unitOfWork;
  await deleteUserLinks(database, userConditions);
  const sessionIds = await deleteUserSessions(
    database,
    userConditions,
    keptSessionId,
  );
  endedSessionIds.push(...sessionIds);
}
