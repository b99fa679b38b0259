import { filterVisibleThreads } from './visibility.js';

export async function hasVisibleThread(database, user, ticketId) {
  const thread = await database('threads')
    .modify(filterVisibleThreads, user)
    .where({ ticketId })
    .first('id');
  return Boolean(thread);
}
