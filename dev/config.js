import { join } from 'node:path';
import { readConfig } from '../backend/config/readConfig.js';
import { getDatabaseUrl } from './databaseUrl.js';
import { SetupError } from './SetupError.js';

const MAX_PORT = 65535;

function readPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(
      `${variableName} must be an integer from 1 to ${MAX_PORT}`,
    );
  }
  return port;
}

// The server's own config with development defaults, and the ports of the two bundlers.
export function readDevelopmentConfig() {
  const port = readPort('PORT', 3000);
  const metroPort = readPort('RCT_METRO_PORT', 8081);
  const previewPort = readPort('PREVIEW_PORT', 8082);
  const environment = {
    // A phone on the local network must reach the API.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    EMAIL_DELAY_SECONDS: '20',
    MEDIA_DIRECTORY: join(import.meta.dirname, '../.data/media'),
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${port}`,
    // readConfig requires these three; the stand-ins do not use them.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'domelda@example.org',
    TRANSLATION_URL: process.env.TRANSLATION_URL || 'http://unused.invalid',
  };
  try {
    return {
      ...readConfig(environment),
      metroPort,
      previewPort,
      hasRealTranslator: Boolean(process.env.TRANSLATION_URL),
    };
  } catch (error) {
    throw new SetupError(error.errors.join('; '));
  }
}
