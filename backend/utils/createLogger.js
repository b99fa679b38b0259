import pino from 'pino';

// The other properties of a database or SMTP error can hold user text.
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

export function createLogger(level) {
  return pino({ level, serializers: { error: serializeError } });
}
