import {
  listLanguages,
  requestTranslations,
  updateMessage,
} from '../controllers/translationController.js';
import { requireRole } from '../middlewares/authentication.js';

export function addTranslationRoutes(router) {
  router.get('/languages', listLanguages);
  router.post('/threads/:id/translations', requestTranslations);
  router.patch('/messages/:id', requireRole('manager'), updateMessage);
}
