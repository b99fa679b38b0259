export async function up(database) {
  await database.raw(`
    create table ticket_counters (
      org_id uuid primary key references organisations,
      last_number integer not null
    );

    create table tickets (
      id uuid primary key,
      org_id uuid not null references organisations,
      number integer not null,
      property_id uuid not null references properties,
      unit_id uuid references units,
      reporter_id uuid references users,
      created_by uuid not null references users,
      category text not null,
      title text not null,
      title_lang text not null,
      original_text text not null,
      original_lang text not null,
      status text not null default 'new',
      assignee_id uuid references users,
      photo_keys uuid[] not null default '{}',
      search_text text not null,
      resolved_at timestamptz(3),
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now(),
      last_activity_at timestamptz(3) not null default now(),
      unique (org_id, number)
    );
    -- With the default of 100, a rare word that is in the sample counts as 1% of the
    -- rows, and its search scans the table.
    alter table tickets alter search_text set statistics 500;
    create index on tickets (org_id, status, number);
    create index on tickets (property_id, number);
    create index on tickets (reporter_id, number);
    create index on tickets (assignee_id, number);
    create index on tickets (unit_id);
    create index on tickets (org_id, last_activity_at, number)
      include (status, assignee_id, property_id)
      where status in ('new', 'in_progress', 'waiting_provider');
    -- Every lookup in a GIN index reads its whole pending list, 4,096 KB by default.
    create index on tickets using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 128);
    create index on tickets using gin (photo_keys) with (fastupdate = off);

    create table threads (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      ticket_id uuid not null references tickets,
      kind text not null check (kind in ('resident', 'provider', 'internal')),
      resident_id uuid references users,
      resident_type text check (resident_type in ('tenant', 'owner')),
      provider_id uuid references providers,
      -- Set only on the thread of a resident who is not the reporter.
      subject text,
      subject_lang text,
      last_sequence_number integer not null default 0,
      answered_sequence_number integer not null default 0,
      needs_reply_since timestamptz(3),
      -- Null keeps an internal thread without messages out of the inbox.
      last_activity_at timestamptz(3),
      unique (ticket_id, resident_id)
    );
    create unique index on threads (ticket_id, provider_id) where provider_id is not null;
    create index on threads (org_id, last_activity_at, id) where last_activity_at is not null;
    create index on threads (resident_id, last_activity_at, id) where resident_id is not null;
    create index on threads (provider_id, last_activity_at, id) where provider_id is not null;
    create index on threads (org_id, needs_reply_since, id) where needs_reply_since is not null;

    create table messages (
      id uuid primary key,
      ticket_id uuid not null references tickets,
      thread_id uuid not null references threads,
      sequence_number integer not null,
      author_id uuid not null references users,
      author_role text not null,
      text text not null,
      lang text not null,
      photo_keys uuid[] not null default '{}',
      file_keys uuid[] not null default '{}',
      email_failed boolean not null default false,
      created_at timestamptz(3) not null default now(),
      unique (thread_id, sequence_number)
    );
    create index on messages using gin ((photo_keys || file_keys)) with (fastupdate = off);

    create table thread_reads (
      thread_id uuid not null references threads,
      user_id uuid not null references users,
      user_role text not null,
      read_sequence_number integer not null default 0,
      unread_count integer not null,
      -- Orders a user's unread threads without a scan of the read ones.
      last_message_at timestamptz(3),
      primary key (thread_id, user_id)
    );
    create index on thread_reads (user_id, last_message_at, thread_id) where unread_count > 0;

    create table work_orders (
      id uuid primary key,
      org_id uuid not null references organisations,
      ticket_id uuid not null references tickets,
      thread_id uuid not null references threads,
      provider_id uuid not null references providers,
      created_by uuid not null references users,
      kind text not null check (kind in ('enquiry', 'order')),
      status text not null default 'pending',
      due_date date,
      note_message_id uuid references messages,
      decline_message_id uuid references messages,
      email_failed boolean not null default false,
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now()
    );
    create index on work_orders (ticket_id);
    create index on work_orders (org_id, created_at, id);
    create index on work_orders (provider_id, created_at, id);
    create index on work_orders (provider_id, status, created_at, id);

    create table history_events (
      id uuid primary key default gen_random_uuid(),
      -- Orders the events of one transaction, which share their timestamp.
      sequence_number integer generated always as identity,
      ticket_id uuid not null references tickets,
      work_order_id uuid references work_orders,
      actor_id uuid not null references users,
      type text not null,
      "from" text,
      "to" text,
      at timestamptz(3) not null default now()
    );
    create index on history_events (ticket_id, sequence_number);
  `);
}

export async function down(database) {
  await database.raw(
    'drop table history_events, work_orders, thread_reads, messages, threads, tickets, ticket_counters',
  );
}
