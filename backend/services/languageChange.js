import { refreshTicketSearchText } from '../models/ticketSearchModel.js';
import {
  findUserParty,
  listPartyLanguages,
} from '../models/translationReaderModel.js';
import { listOpenHeadingSources } from '../models/translationSourceModel.js';
import {
  TRANSLATION_PRIORITIES,
  queueInBatches,
  queueTranslations,
} from './translationQueue.js';

// Translates the titles and subjects of open tickets into the reader's current
// language. `reader` is { userId }, { providerId } or { orgId }.
export async function applyLanguageChange(context, reader) {
  const { database } = context;
  const party = reader.userId
    ? await findUserParty(database, reader.userId)
    : reader;
  if (!party) {
    return;
  }
  if (party.orgId) {
    await refreshTicketSearchText(database, { 'tickets.orgId': party.orgId });
  }
  const languages = await listPartyLanguages(database, party);
  const sources = await listOpenHeadingSources(database, party);
  await queueInBatches(context, sources, (unitOfWork, batch) =>
    queueTranslations(
      unitOfWork,
      batch,
      languages,
      TRANSLATION_PRIORITIES.background,
    ),
  );
}
