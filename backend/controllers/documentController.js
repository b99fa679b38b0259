import { createDocumentSchema, listDocumentsSchema } from '@domelda/domain';
import { findDocument, listDocuments } from '../models/documentModel.js';
import { serializeDocument } from '../serializers/documentSerializer.js';
import { createDocument, deleteDocument } from '../services/documents.js';
import { createResourceController } from './createResourceController.js';

export const documentController = createResourceController({
  recordName: 'Document',
  listSchema: listDocumentsSchema,
  createSchema: createDocumentSchema,
  listRecords: listDocuments,
  findRecord: findDocument,
  createRecord: createDocument,
  deleteRecord: deleteDocument,
  serializeRecord: serializeDocument,
});
