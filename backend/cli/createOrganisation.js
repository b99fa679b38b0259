import { parseArgs } from 'node:util';
import {
  ENGINE_LANGUAGES,
  NAME_LENGTH,
  createOrganisationSchema,
  validateInput,
} from '@domelda/domain';
import { createSmtpMailer } from '../adapters/smtpMailer.js';
import { readConfigOrExit } from '../config/readConfig.js';
import { createDatabase } from '../database/createDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { createOrganisation } from '../services/organisationSetup.js';
import { createLogger } from '../utils/createLogger.js';

const USAGE =
  'Usage: npm run create-organisation -- --name NAME --language CODE --admin-name NAME --admin-email ADDRESS';
const OPTIONS = {
  name: { type: 'string' },
  language: { type: 'string' },
  'admin-name': { type: 'string' },
  'admin-email': { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};
const REQUIREMENT_BY_FIELD = {
  name: `--name must be the organisation's name, of at most ${NAME_LENGTH.max} characters`,
  language: '--language must be a language code, such as de or en',
  adminName: `--admin-name must be the admin's name, of at most ${NAME_LENGTH.max} characters`,
  adminEmail: '--admin-email must be an e-mail address',
};

function parseOptions(options) {
  const { values, fieldErrors } = validateInput(createOrganisationSchema, {
    name: options.name,
    language: options.language,
    adminName: options['admin-name'],
    adminEmail: options['admin-email'],
  });
  if (fieldErrors) {
    const requirements = Object.keys(fieldErrors).map(
      fieldName => REQUIREMENT_BY_FIELD[fieldName],
    );
    throw new Error(requirements.join('\n'));
  }
  if (!ENGINE_LANGUAGES.includes(values.language)) {
    throw new Error(`--language must be one of ${ENGINE_LANGUAGES.join(', ')}`);
  }
  return values;
}

async function createContext(config) {
  await migrateDatabase(config.databaseUrl).catch(error => {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  return {
    config,
    database: createDatabase(config.databaseUrl, createLogger(config.logLevel)),
    mailer: createSmtpMailer(config),
  };
}

function printResult({ name, adminEmail }, { inviteUrl, sendError }) {
  console.log(`Created "${name}" with the admin ${adminEmail}.`);
  if (sendError) {
    console.error(
      `Cannot send the invite through SMTP_URL (${sendError.message}). The server will retry.`,
    );
  }
  console.log(`Invite link:\n${inviteUrl}`);
}

async function runCommand() {
  const { values: options } = parseArgs({ options: OPTIONS });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const input = parseOptions(options);
  const context = await createContext(readConfigOrExit());
  try {
    printResult(input, await createOrganisation(context, input));
  } finally {
    await context.database.destroy();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(
    error.code === 'email_in_use'
      ? '--admin-email belongs to an active account; nothing was created'
      : error.message,
  );
  process.exitCode = 1;
}
