import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createDatabase } from '../../backend/database/createDatabase.js';
import { migrateDatabase } from '../../backend/database/migrateDatabase.js';
import { createLogger } from '../../backend/utils/createLogger.js';
import { createTemporaryDatabase } from '../../dev/databaseAdmin.js';
import { startFakeLibreTranslateServer } from '../fakes/fakeLibreTranslateServer.js';
import { startFakeSmtpServer } from '../fakes/fakeSmtpServer.js';

const SERVER_PATH = join(import.meta.dirname, '../../backend/server.js');

// Starts what backend/server.js depends on: a migrated throwaway database, a media
// directory, and fake SMTP and LibreTranslate servers. `variables` points to them.
export async function startEnvironment() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl, createLogger('silent'));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'domelda-media-'));
  const smtpServer = await startFakeSmtpServer();
  const translationServer = await startFakeLibreTranslateServer();
  const variables = {
    NODE_ENV: 'production',
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://domelda.example.org',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'domelda@example.org',
    TRANSLATION_URL: translationServer.url,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'info',
    REDIS_URL: '',
    WRITE_RATE_LIMIT_PER_MINUTE: '1000000',
  };

  async function stopEnvironment() {
    await smtpServer.stopServer();
    await translationServer.stopServer();
    await database.destroy();
    await dropDatabase();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return {
    database,
    variables,
    smtpServer,
    translationServer,
    stopEnvironment,
  };
}

// Runs a script that logs JSON lines, and resolves once one of them has a `url`.
export async function startServerProcess(scriptPath, variables) {
  const childProcess = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killProcess = () => childProcess.kill('SIGKILL');
  process.once('exit', killProcess);
  const exitPromise = once(childProcess, 'close').then(([exitCode]) => {
    process.off('exit', killProcess);
    return exitCode;
  });

  const logEntries = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', line => {
      const logEntry = JSON.parse(line);
      logEntries.push(logEntry);
      if (logEntry.url) {
        resolve(logEntry.url);
      }
    });
    exitPromise.then(exitCode =>
      reject(new Error(`${scriptPath} exited with code ${exitCode}`)),
    );
  });

  // Resolves to the exit code, which is null when the signal ended the process.
  function stopServer(signal = 'SIGTERM') {
    childProcess.kill(signal);
    return exitPromise;
  }

  return { url, childProcess, logEntries, stopServer };
}

// The result has `url` and `database`, so the fixture helpers accept it as a server.
export async function startProductionServer(environment, variableOverrides) {
  const server = await startServerProcess(SERVER_PATH, {
    ...environment.variables,
    ...variableOverrides,
  });
  return { ...server, database: environment.database };
}
