import { isUuid, validateInput } from '@domelda/domain';
import { HttpError, buildInputError } from './HttpError.js';

export function parseInput(schema, input) {
  const { values, fieldErrors } = validateInput(schema, input);
  if (fieldErrors) {
    throw buildInputError(fieldErrors);
  }
  return values;
}

export function parsePathId(request) {
  if (!isUuid(request.params.id)) {
    throw new HttpError('not_found', 'The path parameter id is not a UUID');
  }
  return request.params.id.toLowerCase();
}

// Throws a 403 when a user who is not a manager sends one of fieldNames.
export function assertManagerOnlyFields(user, input, fieldNames) {
  const fieldName = fieldNames.find(name => input[name] !== undefined);
  if (fieldName && user.role !== 'manager') {
    throw new HttpError('forbidden', `${fieldName} requires the role manager`);
  }
}
