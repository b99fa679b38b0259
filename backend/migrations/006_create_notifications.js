export async function up(database) {
  await database.raw(`
    -- A row exists until its message has been read or e-mailed.
    create table pending_message_emails (
      user_id uuid not null references users,
      thread_id uuid not null,
      message_id uuid not null references messages,
      -- The id of the message whose job sends this one; null until a job claims it.
      batch_id uuid,
      primary key (user_id, thread_id, message_id)
    );

    create table long_runner_reminders (
      ticket_id uuid primary key references tickets,
      last_activity_at timestamptz(3) not null
    );

    create table reply_reminders (
      thread_id uuid primary key references threads,
      needs_reply_since timestamptz(3) not null
    );
  `);
}

export async function down(database) {
  await database.raw(
    'drop table reply_reminders, long_runner_reminders, pending_message_emails',
  );
}
