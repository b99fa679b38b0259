import {
  acceptInvite,
  acceptMagicLink,
  createSession,
  endSession,
  requestMagicLink,
} from '../controllers/authController.js';
import {
  getInvitePage,
  getMagicLinkPage,
  getThreadPage,
} from '../controllers/linkPageController.js';
import { requireSession } from '../middlewares/authentication.js';

export function addAuthRoutes(router) {
  router.post('/auth/login', createSession);
  router.post('/auth/magic', requestMagicLink);
  router.post('/auth/magic/accept', acceptMagicLink);
  router.post('/auth/invite/accept', acceptInvite);
  router.post('/auth/logout', requireSession, endSession);
  router.get('/links/invite/:token', getInvitePage);
  router.get('/links/magic/:token', getMagicLinkPage);
  router.get('/links/threads/:id', getThreadPage);
}
