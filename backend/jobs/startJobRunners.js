import { EventEmitter } from 'node:events';
import { scheduler } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import pg from 'pg';
import {
  CONNECTION_TIMEOUT_MS,
  QUERY_TIMEOUT_MS,
} from '../database/createDatabase.js';
import { accountJobs } from './accountJobs.js';
import { mediaJobs } from './mediaJobs.js';
import { notificationJobs } from './notificationJobs.js';
import { recoveryJobs } from './recoveryJobs.js';
import { translationJobs } from './translationJobs.js';

const JOB_TIMEOUT_MS = 55_000;
const WORKERS_PER_RUNNER = 4;
const REFETCH_DELAY_MS = 100;
const DRAIN_POLL_INTERVAL_MS = 10;

// Each runner has its own workers, so a hung translator delays no e-mail and a
// backlog of notifications delays no sign-in link.
const JOB_GROUPS_BY_RUNNER = [
  [accountJobs, mediaJobs, recoveryJobs],
  [notificationJobs],
  [translationJobs],
];

// A task is called as task(context, payload, job).
function bindTask(context, runTask) {
  return (payload, { job }) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`Job exceeded ${JOB_TIMEOUT_MS} ms`)),
        JOB_TIMEOUT_MS,
      );
      runTask(context, payload, job)
        .then(() => resolve(), reject)
        .finally(() => clearTimeout(timer));
    });
}

function createWorkerLogger(logger) {
  const levels = {
    error: 'error',
    warning: 'warn',
    info: 'debug',
    debug: 'trace',
  };
  return new Logger(() => (level, message) => logger[levels[level]](message));
}

function createPool({ config, logger }) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Each runner holds one connection for LISTEN.
    max: 2 * JOB_GROUPS_BY_RUNNER.length,
  });
  const logError = error =>
    logger.warn({ error }, 'A job queue connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

// Each new job wakes the idle workers of every runner, whatever its task. With these
// options, a runner that has found no job waits REFETCH_DELAY_MS before it looks again.
// localQueue has such a delay too, but it locks jobs before a worker is free.
function createRefetchDelayOptions() {
  let delayPromise = null;
  const events = new EventEmitter().on('worker:getJob:empty', () => {
    delayPromise = scheduler.wait(REFETCH_DELAY_MS);
  });
  return {
    events,
    // A worker awaits this rate-limiting hook before each fetch.
    async forbiddenFlags() {
      await delayPromise;
      return null;
    },
  };
}

function startRunner(context, pgPool, jobGroups) {
  const taskEntries = jobGroups
    .flatMap(({ tasks }) => Object.entries(tasks))
    .map(([name, runTask]) => [name, bindTask(context, runTask)]);
  return run({
    pgPool,
    concurrency: WORKERS_PER_RUNNER,
    noHandleSignals: true,
    ...createRefetchDelayOptions(),
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(taskEntries),
    parsedCronItems: parseCronItems(
      jobGroups.flatMap(({ schedules }) => schedules),
    ),
  });
}

// Returns a function that stops the runners once their current jobs have finished.
export async function startJobRunners(context) {
  const pool = createPool(context);
  const runners = await Promise.all(
    JOB_GROUPS_BY_RUNNER.map(jobGroups =>
      startRunner(context, pool, jobGroups),
    ),
  );
  return async function stopJobRunners() {
    await Promise.all(runners.map(runner => runner.stop()));
    // Workers do not await the query that stores a job's result.
    while (pool.waitingCount > 0) {
      await scheduler.wait(DRAIN_POLL_INTERVAL_MS);
    }
    await pool.end();
  };
}
