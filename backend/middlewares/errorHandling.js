import { isDatabaseUnavailableError } from '../database/databaseErrors.js';
import { HttpError } from '../utils/HttpError.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(
      'payload_too_large',
      `The JSON body exceeds ${error.limit} bytes`,
    );
  }
  // Express and its body parser give a malformed request a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(
      'invalid_input',
      'The URL, headers or body are malformed',
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError('service_unavailable', 'The database is unavailable');
  }
  return new HttpError('internal_error', 'Internal server error');
}

export function rejectUnknownRoute() {
  throw new HttpError('not_found', 'Route not found');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fields } = convertToHttpError(error);
  if (status >= 500) {
    // The route pattern is logged because the URL can hold a link token.
    request.context.logger.error(
      { error, method: request.method, route: request.route?.path },
      'Request failed',
    );
  }
  response.status(status).json({ error: { code, message, fields } });
}
