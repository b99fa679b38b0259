import {
  createInvite,
  createUser,
  getUser,
  getUsers,
  updateUser,
} from '../controllers/userController.js';
import { requireAdmin, requireRole } from '../middlewares/authentication.js';

export function addUserRoutes(router) {
  router.get('/users', requireRole('manager'), getUsers);
  router.post('/users', requireAdmin, createUser);
  router.get('/users/:id', requireRole('manager'), getUser);
  router.patch('/users/:id', requireAdmin, updateUser);
  router.post('/users/:id/invite', requireAdmin, createInvite);
}
