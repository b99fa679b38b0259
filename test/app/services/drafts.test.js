import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import {
  NEW_TICKET_DRAFT_KEY,
  useDraft,
  useDraftActions,
} from '../../../src/hooks/useDrafts';
import {
  useQueuedMessages,
  useSendMessage,
} from '../../../src/hooks/useOfflineQueue';
import { createResidentFixture } from '../../helpers/directoryFixtures';
import { server } from '../support/server';
import {
  enqueueMessage,
  enqueueTicket,
  storePhoto,
} from './support/queueActions';
import {
  getUserServices,
  renderDataHook,
  startServices,
  startSignedIn,
} from './support/runningServices';

const threadId = randomUUID();

async function startOffline() {
  const { resident, unit } = await createResidentFixture(server);
  return { unit, device: await startSignedIn(resident, { isOnline: false }) };
}

function getDraft(draftKey) {
  return getUserServices().draftStore.getDraft(draftKey);
}

function updateDraft(draftKey, changes) {
  getUserServices().draftStore.updateDraft(draftKey, changes);
}

test('a draft keeps its text, photos and other fields across a restart', async () => {
  const { device } = await startOffline();
  const draft = {
    category: 'damage',
    text: 'Esce acqua',
    photos: [await storePhoto()],
  };
  updateDraft(NEW_TICKET_DRAFT_KEY, draft);

  await startServices(device);

  expect(getDraft(NEW_TICKET_DRAFT_KEY)).toMatchObject(draft);
});

test('a sent draft does not return after a restart', async () => {
  const { device } = await startOffline();
  await enqueueMessage(threadId, { text: 'Grazie' });

  await startServices(device);

  expect(getDraft(threadId).text).toBe('');
});

test("submitting a ticket clears the wizard's draft", async () => {
  const { unit } = await startOffline();
  updateDraft(NEW_TICKET_DRAFT_KEY, { text: 'Esce acqua' });

  await enqueueTicket(unit);

  expect(getDraft(NEW_TICKET_DRAFT_KEY).text).toBe('');
});

test('text that is typed while the previous message is being stored is kept', async () => {
  await startOffline();

  const enqueueing = enqueueMessage(threadId, { text: 'Grazie' });
  updateDraft(threadId, { text: 'GrazieA domani' });
  await enqueueing;

  expect(getDraft(threadId).text).toBe('A domani');
});

test('typing re-renders no component that does not select the text', async () => {
  await startOffline();
  const onRender = jest.fn();
  renderDataHook(() => {
    useDraft(threadId, draft => draft.photos);
    useDraftActions();
    useQueuedMessages(threadId);
    useSendMessage(threadId);
    onRender();
  });

  act(() => updateDraft(threadId, { text: 'G' }));

  expect(onRender).toHaveBeenCalledTimes(1);
});
