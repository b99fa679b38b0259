import { replaceEqualDeep } from '@tanstack/react-query';
import { getListItems, mapFirstPageItems, mapPageItems } from './listPages';

// A thread's messages are cached newest first, with consecutive sequenceNumbers.

/**
 * The `structuralSharing` function of a message list. Keeps the messages that
 * were added while `newList` was in flight. Compares by id rather than by
 * index, so an unchanged message keeps its identity when one is prepended.
 */
export function mergeMessageLists(cachedList, newList) {
  const cachedMessages = getListItems(cachedList);
  const cachedMessagesById = new Map(
    cachedMessages.map(message => [message.id, message]),
  );
  const newestSequenceNumber = newList.pages[0].items[0]?.sequenceNumber ?? 0;
  const newerMessages = cachedMessages.filter(
    message => message.sequenceNumber > newestSequenceNumber,
  );
  const sharedList = mapPageItems(newList, items =>
    items.map(item => replaceEqualDeep(cachedMessagesById.get(item.id), item)),
  );
  return mapFirstPageItems(sharedList, items => [...newerMessages, ...items]);
}

// Leaves `list` unchanged if it holds `message`, or a page not loaded yet does.
export function insertMessage(list, message) {
  const messages = getListItems(list);
  const isListed = messages.some(({ id }) => id === message.id);
  const isOnUnloadedPage =
    list.pages.at(-1).nextCursor !== null &&
    message.sequenceNumber < messages.at(-1).sequenceNumber;
  if (isListed || isOnUnloadedPage) {
    return list;
  }
  return mapFirstPageItems(list, items =>
    [message, ...items].sort((a, b) => b.sequenceNumber - a.sequenceNumber),
  );
}

export function upsertMessage(list, message) {
  return mapPageItems(insertMessage(list, message), items =>
    items.map(item => (item.id === message.id ? message : item)),
  );
}

export function hasSequenceGap(list) {
  const messages = getListItems(list);
  return messages.some(
    ({ sequenceNumber }, index) =>
      sequenceNumber !== messages[0].sequenceNumber - index,
  );
}
