import { getItems } from '../../../helpers/apiClient';
import { buildTicketInput } from '../../../helpers/ticketFixtures';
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

// Resolves to the thread's messages on the server, oldest first.
export async function getSentMessages(user, threadId) {
  const request = user.client.get(`/threads/${threadId}/messages`, {
    limit: 100,
  });
  return (await getItems(request)).reverse();
}

export async function getSentTexts(user, threadId) {
  return (await getSentMessages(user, threadId)).map(({ text }) => text);
}
