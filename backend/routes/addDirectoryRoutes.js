import { requireAdmin, requireRole } from '../middlewares/authentication.js';

// Every manager reads a directory resource; only admins change it.
export function addDirectoryRoutes(router, path, controller) {
  router.get(path, requireRole('manager'), controller.listRecords);
  router.post(path, requireAdmin, controller.createRecord);
  router.get(`${path}/:id`, requireRole('manager'), controller.getRecord);
  router.patch(`${path}/:id`, requireAdmin, controller.updateRecord);
  router.delete(`${path}/:id`, requireAdmin, controller.deleteRecord);
}
