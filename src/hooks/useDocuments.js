import { useRef } from 'react';
import {
  createDocument,
  deleteDocument,
  listDocuments,
} from '../services/api/documentApi';
import { queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery } from './useApiQuery';
import { useUserServices } from './useServices';

const MUTATION_OPTIONS = { staleKeys: [queryKeys.documents.all] };

export function useDocuments(filters, options) {
  return useListQuery(queryKeys.documents, listDocuments, filters, options);
}

// Uploads `file`, then creates the document. A second attempt reuses the upload.
export function useCreateDocument() {
  const { attachmentFiles } = useUserServices();
  const lastUploadRef = useRef(null);

  return useCreateMutation(async (http, { file, ...body }) => {
    if (lastUploadRef.current?.file !== file) {
      const fileKey = await attachmentFiles.uploadLocalFile(file);
      lastUploadRef.current = { file, fileKey };
    }
    const { fileKey } = lastUploadRef.current;
    return createDocument(http, { ...body, fileKey });
  }, MUTATION_OPTIONS);
}

export function useDeleteDocument() {
  return useApiMutation(deleteDocument, MUTATION_OPTIONS);
}
