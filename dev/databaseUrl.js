import { userInfo } from 'node:os';

// Homebrew and Postgres.app create a role named after the OS user, with no password.
export function getDatabaseUrl() {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/domelda_dev`
  );
}
