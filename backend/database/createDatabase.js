import { Socket } from 'node:net';
import knex from 'knex';
import pg from 'pg';
import { enablePreparedStatements } from './preparedStatements.js';

export const POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 5000;
export const QUERY_TIMEOUT_MS = 10_000;

const PLANNER_SETTINGS = [
  // A high row estimate would start a compilation that takes longer than the query.
  '-c jit=off',
  // The default of 4 assumes a rotating disk. With it, a list scans a small table,
  // such as properties, once for each of its rows instead of using the primary key.
  '-c random_page_cost=1.1',
];

// A due date is a calendar date; pg would parse it into a Date in the local time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

// Identifiers come from the source code, so the cache is bounded.
function memoizeConversion(convertIdentifier) {
  const cache = new Map();
  return identifier => {
    if (!cache.has(identifier)) {
      cache.set(identifier, convertIdentifier(identifier));
    }
    return cache.get(identifier);
  };
}

const convertToSnakeCase = memoizeConversion(identifier =>
  identifier.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

const convertToCamelCase = memoizeConversion(identifier =>
  identifier.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase()),
);

function convertRows(rows) {
  const namePairs = Object.keys(rows[0] ?? {}).map(columnName => [
    columnName,
    convertToCamelCase(columnName),
  ]);
  return rows.map(row => {
    const record = {};
    for (const [columnName, fieldName] of namePairs) {
      record[fieldName] = row[columnName];
    }
    return record;
  });
}

// A result is a list of rows, one row, a row count, or pg's result of a raw query.
function convertResult(result) {
  if (Array.isArray(result)) {
    return convertRows(result);
  }
  if (result instanceof pg.Result) {
    return convertRows(result.rows);
  }
  return result instanceof Object ? convertRows([result])[0] : result;
}

// A silent connection is destroyed. pg's own query_timeout leaves it open, so it
// could return to the pool with half a transaction that its next user commits.
function createSocket() {
  const socket = new Socket();
  return socket.setTimeout(QUERY_TIMEOUT_MS, () => socket.destroy());
}

// Identifiers are camelCase in the query builder and in results, and snake_case
// in raw SQL. database.raw() resolves to its rows.
export function createDatabase(databaseUrl, logger) {
  const database = knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      stream: createSocket,
      // Releases the locks of a transaction whose client is cut off.
      idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
      options: PLANNER_SETTINGS.join(' '),
    },
    // An unused connection closes before its socket times out.
    pool: { min: 0, max: POOL_SIZE, idleTimeoutMillis: QUERY_TIMEOUT_MS / 2 },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as message text, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) =>
      quoteIdentifier(convertToSnakeCase(identifier)),
    postProcessResponse: convertResult,
    log: {
      warn: message => logger.warn(message),
      error: message => logger.error(message),
    },
  });
  enablePreparedStatements(database);
  return database;
}
