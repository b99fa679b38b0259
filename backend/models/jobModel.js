const ADD_JOBS_SQL = `
  select count(graphile_worker.add_job(
    job.name, job.payload,
    run_at => now() + make_interval(secs => coalesce(job."delaySeconds", 0)),
    max_attempts => job."maxAttempts", priority => job.priority,
    job_key => job.key, job_key_mode => 'preserve_run_at'))
  from json_to_recordset(?) as job(
    name text, payload json, "delaySeconds" float, "maxAttempts" integer, priority integer, key text)`;

// A job is { name, payload, delaySeconds?, maxAttempts?, priority?, key? }. A job
// with the key of a waiting job replaces that job's payload and keeps its time.
export async function insertJobs(database, jobs) {
  if (jobs.length > 0) {
    await database.raw(ADD_JOBS_SQL, [JSON.stringify(jobs)]);
  }
}
