export async function up(database) {
  await database.raw(`
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash text not null unique,
      user_id uuid not null references users,
      -- True after a sign-in by magic link, until the password is changed.
      can_reset_password boolean not null default false,
      last_used_at timestamptz(3) not null default now()
    );
    create index on sessions (user_id);

    create table link_tokens (
      id uuid primary key default gen_random_uuid(),
      -- Null until the link's e-mail is built.
      token_hash text unique,
      user_id uuid not null references users,
      kind text not null check (kind in ('invite', 'magic')),
      expires_at timestamptz(3) not null
    );
    create index on link_tokens (user_id);

    create table push_tokens (
      token text primary key,
      session_id uuid not null references sessions on delete cascade
    );
    create index on push_tokens (session_id);

    -- rate-limiter-flexible fixes these columns and their order. expire is in epoch milliseconds.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}

export async function down(database) {
  await database.raw(
    'drop table rate_limits, push_tokens, link_tokens, sessions',
  );
}
