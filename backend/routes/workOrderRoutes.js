import {
  createWorkOrder,
  getWorkOrder,
  listWorkOrders,
  updateWorkOrder,
} from '../controllers/workOrderController.js';
import { requireRole } from '../middlewares/authentication.js';

const requireWorkOrderRole = requireRole('manager', 'provider');

export function addWorkOrderRoutes(router) {
  router.get('/work-orders', requireWorkOrderRole, listWorkOrders);
  router.post('/work-orders', requireRole('manager'), createWorkOrder);
  router.get('/work-orders/:id', requireWorkOrderRole, getWorkOrder);
  router.patch('/work-orders/:id', requireWorkOrderRole, updateWorkOrder);
}
