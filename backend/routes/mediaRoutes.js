import {
  convertFileSystemError,
  downloadMedia,
  uploadMedia,
} from '../controllers/mediaController.js';

export function addMediaRoutes(router) {
  router.post('/media', uploadMedia, convertFileSystemError);
  router.get('/media/:id', downloadMedia, convertFileSystemError);
}
