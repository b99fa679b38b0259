// A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
const ADD_JOBS_SQL = `
  select count(*) from graphile_worker.add_jobs(array(
    select (name, payload, null, now() + make_interval(secs => coalesce("delaySeconds", 0)),
      "maxAttempts", key, priority, null)::graphile_worker.job_spec
    from json_to_recordset(?) as job(
      name text, payload json, "delaySeconds" float, "maxAttempts" smallint, key text, priority smallint)
  ), job_key_preserve_run_at => true)`;

// A job is { name, payload, delaySeconds?, maxAttempts?, priority?, key? }. A job
// with the key of a waiting job replaces that job's payload and keeps its time.
// The keys within `jobs` must be distinct.
export function insertJobs(database, jobs) {
  return database.raw(ADD_JOBS_SQL, [JSON.stringify(jobs)]);
}
