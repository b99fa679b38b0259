import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getDatabaseUrl } from './databaseUrl.js';
import { SetupError } from './SetupError.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 30_000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const URL_EXAMPLE = 'postgres://user:password@host:5432/domelda_dev';

function parseDatabaseUrl(databaseUrl) {
  const url = URL.parse(databaseUrl);
  if (!url || !/^\/.+/.test(url.pathname)) {
    throw new SetupError(`DATABASE_URL must have the form ${URL_EXAMPLE}`);
  }
  return url;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function connectToServer(databaseUrl) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(
      databaseUrl,
      MAINTENANCE_DATABASE_NAME,
    ),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start PostgreSQL, or set DATABASE_URL=${URL_EXAMPLE}`,
    );
  }
  return client;
}

async function queryServer(databaseUrl, sql, values) {
  const client = await connectToServer(databaseUrl);
  try {
    return await client.query(sql, values);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new SetupError(
        `PostgreSQL refused role ${client.user} (${error.message}): set DATABASE_URL to a role with CREATEDB`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseUrl) {
  const { rowCount } = await queryServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount > 0;
}

export async function createDatabaseIfMissing(databaseUrl) {
  if (await hasDatabase(databaseUrl)) {
    return;
  }
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  // template0 lets the encoding differ from the server's default, which can be SQL_ASCII.
  await queryServer(
    databaseUrl,
    `create database ${identifier} template template0 encoding 'UTF8'`,
  );
}

export async function createTemporaryDatabase() {
  const serverUrl = getDatabaseUrl();
  const databaseName = `domelda_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
  await createDatabaseIfMissing(databaseUrl);

  async function dropDatabase() {
    await queryServer(
      serverUrl,
      `drop database if exists ${databaseName} with (force)`,
    );
  }

  return { databaseUrl, dropDatabase };
}
