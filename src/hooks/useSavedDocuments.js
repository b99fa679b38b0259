import { useStore } from 'zustand';
import { matchesSearch } from '../utils/search';
import { useDocuments } from './useDocuments';
import { useIsOnline } from './useIsOnline';
import { useUserServices } from './useServices';

export function useIsDocumentSaved(documentId) {
  const { savedDocumentStore } = useUserServices();
  return useStore(
    savedDocumentStore,
    ({ documentsById }) => documentId in documentsById,
  );
}

/**
 * The result of useDocuments. While the server cannot be reached, its items are
 * the cached and the saved documents, searched on the device.
 */
export function useAvailableDocuments(search = '') {
  const { savedDocumentStore } = useUserServices();
  const { documentsById } = useStore(savedDocumentStore);
  const isOnline = useIsOnline();
  const query = useDocuments({ search });
  const { items: cachedDocuments } = useDocuments({}, { enabled: false });

  if (isOnline && !query.isError) {
    return query;
  }
  const localDocuments = [
    ...Object.values(documentsById),
    ...cachedDocuments.filter(({ id }) => !documentsById[id]),
  ];
  const items = localDocuments
    .filter(({ title, fileName }) => matchesSearch([title, fileName], search))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return {
    ...query,
    items,
    isPending: query.isPending && localDocuments.length === 0,
  };
}
