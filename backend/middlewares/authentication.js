import { resumeSession } from '../models/sessionModel.js';
import { HttpError } from '../utils/HttpError.js';

export async function requireSession(request, response, next) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  request.user =
    token && (await resumeSession(request.context.database, token));
  if (!request.user) {
    throw new HttpError(
      'unauthenticated',
      'The Authorization header holds no valid session token',
    );
  }
  next();
}

export function requireRole(...roles) {
  return (request, response, next) => {
    if (!roles.includes(request.user.role)) {
      throw new HttpError(
        'forbidden',
        `This route requires the role ${roles.join(' or ')}`,
      );
    }
    next();
  };
}

export function requireAdmin(request, response, next) {
  if (!request.user.isAdmin) {
    throw new HttpError('forbidden', 'This route requires isAdmin');
  }
  next();
}
