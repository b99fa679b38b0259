import { HTTP_STATUS_BY_ERROR_CODE } from '@domelda/domain';

export class HttpError extends Error {
  constructor(code, message, fields) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.fields = fields;
  }
}

export function buildInputError(fieldErrors) {
  const summary = Object.entries(fieldErrors)
    .map(([fieldName, { code }]) => `${fieldName} (${code})`)
    .join(', ');
  return new HttpError(
    'invalid_input',
    `Invalid fields: ${summary}`,
    fieldErrors,
  );
}

// For a record that the path names. Returns the record, or throws a 404.
export function requireRecord(record, recordName) {
  if (!record) {
    throw new HttpError('not_found', `${recordName} not found`);
  }
  return record;
}

// For a record that a body field names. Returns the record, or throws a 400.
export function requireReference(record, fieldName) {
  if (!record) {
    throw buildInputError({ [fieldName]: { code: 'unknown_reference' } });
  }
  return record;
}
