import { insertJobs } from '../../backend/models/jobModel.js';
import { waitUntil } from './waitUntil.js';

// Resolves when no job is running or due. Jobs that wait for a delay or a retry remain.
export async function waitForJobs({ database }) {
  await waitUntil(async () => {
    const jobs = await database.raw(`
      select id from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)`);
    return jobs.length === 0;
  });
}

// Runs once, now, each job that waits for a delay or a retry.
export async function runDelayedJobs({ database }) {
  await waitForJobs({ database });
  await database.raw(`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`);
  // Wakes the workers before their next poll.
  await database.raw(`select pg_notify('jobs:insert', '{"count": 100}')`);
  await waitForJobs({ database });
}

// Runs a task, such as an hourly one, and the jobs that follow from it.
export async function runJob({ database }, name, payload = {}) {
  await insertJobs(database, [{ name, payload }]);
  await waitForJobs({ database });
}
