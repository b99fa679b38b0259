import { getTargetLanguages, listThreadReaders } from './threadReaderModel.js';

// A party is one of { orgId } (its managers), { residentId } and { providerId }.

export async function listPartyLanguages(database, party) {
  const readers = await listThreadReaders(database, {
    orgId: null,
    residentId: null,
    providerId: null,
    ...party,
  });
  return getTargetLanguages(readers);
}

// Returns null for a manager, whose own language is not their reading language.
export async function findUserParty(database, userId) {
  const { role, providerId } = await database('users')
    .where({ id: userId })
    .first('role', 'providerId');
  if (role === 'resident') {
    return { residentId: userId };
  }
  return providerId ? { providerId } : null;
}
