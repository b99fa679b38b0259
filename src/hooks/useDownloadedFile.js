import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiError } from '../services/ApiError';
import { useDevice } from './useDevice';
import { useIsDocumentSaved } from './useSavedDocuments';
import { useUserServices } from './useServices';

/**
 * Downloads a file unless it is on the device, and returns a query-like result
 * whose `data` is { path, uri }. With `documentToSave` the file is kept for
 * offline reading; otherwise it is deleted at the next start.
 */
export function useDownloadedFile({ fileKey, mimeType, documentToSave }) {
  const { files } = useDevice();
  const { savedDocumentStore, temporaryDownloads } = useUserServices();
  const isSaved = useIsDocumentSaved(documentToSave?.id);
  // Not a query, because the persisted cache would outlive the file and its uri.
  const {
    data,
    error,
    isError,
    mutate: loadFile,
  } = useMutation({
    async mutationFn() {
      const path = documentToSave
        ? await savedDocumentStore.saveDocument(documentToSave)
        : await temporaryDownloads.downloadFile({ fileKey, mimeType });
      return { path, uri: await files.getFileUri(path) };
    },
  });

  useEffect(() => {
    loadFile();
  }, [fileKey, loadFile]);

  // Subscribes before an error is rendered, since the network can return first.
  useEffect(() => {
    if (!data) {
      return onlineManager.subscribe(isOnline => isOnline && loadFile());
    }
  }, [data, loadFile]);

  if (data && documentToSave && !isSaved) {
    const message = `Document ${documentToSave.id} was removed by a sync`;
    return {
      isError: true,
      error: new ApiError({ status: 404, code: 'not_found', message }),
    };
  }
  return { data, error, isError, refetch: loadFile };
}
