import { documentController } from '../controllers/documentController.js';
import { requireRole } from '../middlewares/authentication.js';

const { listRecords, createRecord, getRecord, deleteRecord } =
  documentController;

export function addDocumentRoutes(router) {
  router.get('/documents', requireRole('manager', 'resident'), listRecords);
  router.post('/documents', requireRole('manager'), createRecord);
  router.get('/documents/:id', requireRole('manager', 'resident'), getRecord);
  router.delete('/documents/:id', requireRole('manager'), deleteRecord);
}
