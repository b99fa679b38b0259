import { Router } from 'express';
import { requireSession } from '../middlewares/authentication.js';
import { limitWriteRate } from '../middlewares/writeRateLimit.js';
import { addAccountRoutes } from './accountRoutes.js';
import { addAuthRoutes } from './authRoutes.js';
import { addDocumentRoutes } from './documentRoutes.js';
import { addHealthRoutes } from './healthRoutes.js';
import { addMediaRoutes } from './mediaRoutes.js';
import { addOrganisationRoutes } from './organisationRoutes.js';
import { addPropertyRoutes } from './propertyRoutes.js';
import { addProviderRoutes } from './providerRoutes.js';
import { addThreadRoutes } from './threadRoutes.js';
import { addTicketRoutes } from './ticketRoutes.js';
import { addTranslationRoutes } from './translationRoutes.js';
import { addUserRoutes } from './userRoutes.js';
import { addWorkOrderRoutes } from './workOrderRoutes.js';

export function createRouter(config) {
  const router = Router();
  addHealthRoutes(router);
  addAuthRoutes(router);

  // Every route below needs a session.
  router.use(requireSession, limitWriteRate(config.writeRateLimitPerMinute));
  addTicketRoutes(router);
  addThreadRoutes(router);
  addWorkOrderRoutes(router);
  addTranslationRoutes(router);
  addMediaRoutes(router);
  addDocumentRoutes(router);
  addAccountRoutes(router);
  addOrganisationRoutes(router);
  addUserRoutes(router);
  addPropertyRoutes(router);
  addProviderRoutes(router);
  return router;
}
