import { getHealth } from '../controllers/healthController.js';

export function addHealthRoutes(router) {
  router.get('/health', getHealth);
}
