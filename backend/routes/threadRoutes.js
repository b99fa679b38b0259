import {
  createMessage,
  getMessage,
  listMessages,
} from '../controllers/messageController.js';
import {
  createThread,
  getThread,
  listThreads,
  markThreadRead,
  updateThread,
} from '../controllers/threadController.js';
import { requireRole } from '../middlewares/authentication.js';

export function addThreadRoutes(router) {
  router.get('/threads', listThreads);
  router.post('/threads', requireRole('manager'), createThread);
  router.get('/threads/:id', getThread);
  router.patch('/threads/:id', requireRole('manager'), updateThread);
  router.post('/threads/:id/read', markThreadRead);
  router.get('/threads/:id/messages', listMessages);
  router.post('/threads/:id/messages', createMessage);
  router.get('/messages/:id', getMessage);
}
