export async function up(database) {
  await database.raw(`
    create table translations (
      -- A replaced translation gets a new id, so a job for the old text cannot write to it.
      id uuid primary key default gen_random_uuid(),
      source_id uuid not null,
      source_type text not null check (source_type in ('title', 'description', 'subject', 'message')),
      language text not null,
      -- Deferred, so that a new ticket's rows are inserted before its number is allocated.
      ticket_id uuid not null references tickets deferrable initially deferred,
      -- 'failed' is retried by jobs; 'rejected' only on a user's request.
      status text not null default 'pending' check (status in ('pending', 'done', 'failed', 'rejected')),
      text text,
      unique (source_id, source_type, language)
    );
    create index on translations (ticket_id) where status <> 'done';
  `);
}

export async function down(database) {
  await database.raw('drop table translations');
}
