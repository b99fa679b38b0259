const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// SQLSTATE classes: connection exception, transaction rollback, insufficient
// resources and operator intervention.
const TRANSIENT_SQL_STATE_PATTERN = /^(08|40|53|57)...$/;
// pg and knex give these errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|not queryable|Query read timeout|timeout expired|timeout exceeded when trying to connect|Timeout acquiring a connection/;

export function isDatabaseUnavailableError(error) {
  return (
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    TRANSIENT_SQL_STATE_PATTERN.test(error.code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error, constraintName) {
  return error.code === '23505' && error.constraint === constraintName;
}
