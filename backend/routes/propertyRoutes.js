import { propertyController } from '../controllers/propertyController.js';
import { unitController } from '../controllers/unitController.js';
import { addDirectoryRoutes } from './addDirectoryRoutes.js';

export function addPropertyRoutes(router) {
  addDirectoryRoutes(router, '/properties', propertyController);
  addDirectoryRoutes(router, '/units', unitController);
}
