import { providerController } from '../controllers/providerController.js';
import { addDirectoryRoutes } from './addDirectoryRoutes.js';

export function addProviderRoutes(router) {
  addDirectoryRoutes(router, '/providers', providerController);
}
