import { findAccount } from '../models/userModel.js';
import { serializeAccount } from '../serializers/userSerializer.js';
import { HttpError } from '../utils/HttpError.js';

export async function getAccount(request, response) {
  const account = await findAccount(request.context.database, request.user);
  if (!account) {
    throw new HttpError('unauthenticated', 'The session has ended');
  }
  response.json(serializeAccount(account));
}
