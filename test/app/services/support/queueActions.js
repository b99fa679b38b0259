import { buildTicketInput, getMessages } from '../../../helpers/ticketFixtures';
import { waitUntil } from '../../../helpers/waitUntil';
import { getUserServices, services } from './runningServices';

export function getEntries() {
  return getUserServices().queueStore.getState().entries;
}

export function storeAttachment(localFile) {
  return getUserServices().attachmentFiles.storeAttachment(localFile);
}

export function storePhoto() {
  return storeAttachment(services.device.controls.createPhoto());
}

export function enqueueMessage(threadId, draft) {
  const { draftStore, offlineQueue } = getUserServices();
  draftStore.updateDraft(threadId, draft);
  return offlineQueue.sendDraft(threadId);
}

export function enqueueTicket(unit, fields) {
  return getUserServices().offlineQueue.submitTicket(
    buildTicketInput(unit, fields),
  );
}

export function waitForNoPendingEntry() {
  return waitUntil(() =>
    getEntries().every(({ status }) => status !== 'pending'),
  );
}

export async function getSentTexts(user, threadId) {
  return (await getMessages(user, threadId)).map(({ text }) => text);
}
