import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {
  handleError,
  rejectUnknownRoute,
} from './middlewares/errorHandling.js';
import { createRealtime } from './realtime/createRealtime.js';
import { createRouter } from './routes/createRouter.js';
import { createHttpServer } from './utils/createHttpServer.js';

// Level 3 takes half the time of gzip's default for 7% more bytes. The threshold
// leaves out a single record, which fits in the first few packets anyway.
const COMPRESSION_OPTIONS = { level: 3, threshold: '4kb' };

// Keeps responses out of the phone's HTTP cache, which sign-out does not clear.
function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

// `dependencies` is { config, database, logger, translator, mailer, pushSender?, mediaStore }.
// With `realtime` added, it is the context that controllers, services and jobs receive.
export function createApp(dependencies) {
  const { config } = dependencies;
  const app = express();
  const httpServer = createHttpServer(app);
  const context = {
    ...dependencies,
    realtime: createRealtime(httpServer, dependencies),
  };

  app.request.context = context;
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(
    helmet(),
    disableCaching,
    compression(COMPRESSION_OPTIONS),
    express.json({ limit: '100kb' }),
  );
  app.use(createRouter(config));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return { httpServer, context };
}
