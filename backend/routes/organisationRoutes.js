import {
  getOrganisation,
  updateOrganisation,
} from '../controllers/organisationController.js';
import { requireAdmin } from '../middlewares/authentication.js';

export function addOrganisationRoutes(router) {
  router.get('/organisation', getOrganisation);
  router.patch('/organisation', requireAdmin, updateOrganisation);
}
