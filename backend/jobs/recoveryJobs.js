// A killed process leaves its jobs locked. No live job outlasts JOB_TIMEOUT_MS.
async function unlockAbandonedJobs({ database }) {
  await database.raw(`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '2 minutes'`);
}

export const recoveryJobs = {
  tasks: { unlockAbandonedJobs },
  schedules: [{ task: 'unlockAbandonedJobs', match: '* * * * *' }],
};
