export async function up(database) {
  await database.raw(`
    create extension if not exists pg_trgm;

    create table organisations (
      id uuid primary key,
      name text not null,
      manager_language text not null,
      long_runner_days integer not null default 7,
      emergency_phone text,
      privacy_url text,
      imprint_url text,
      created_at timestamptz(3) not null default now()
    );

    create table properties (
      id uuid primary key,
      org_id uuid not null references organisations,
      name text not null,
      street text not null,
      postcode text not null,
      city text not null,
      search_text text not null,
      sort_key text collate "C" not null,
      archived_at timestamptz(3)
    );
    create index on properties (org_id, sort_key, id);

    create table units (
      id uuid primary key,
      org_id uuid not null references organisations,
      property_id uuid not null references properties on delete cascade,
      label text not null,
      type text not null check (type in ('rental', 'condominium')),
      search_text text not null,
      sort_key text collate "C" not null,
      last_move_out_at timestamptz(3),
      archived_at timestamptz(3)
    );
    create index on units (property_id, sort_key, id);
    create index on units (org_id, sort_key, id);

    create table providers (
      id uuid primary key,
      org_id uuid not null references organisations,
      company_name text not null,
      trades text[] not null default '{}',
      email text not null,
      phone text,
      language text not null,
      active boolean not null default true,
      search_text text not null,
      sort_key text collate "C" not null,
      archived_at timestamptz(3)
    );
    create index on providers (org_id, sort_key, id);

    create table users (
      id uuid primary key,
      org_id uuid not null references organisations,
      role text not null check (role in ('manager', 'resident', 'provider')),
      is_admin boolean not null default false,
      display_name text,
      email text,
      phone text,
      language text not null,
      provider_id uuid references providers,
      active boolean not null default true,
      password_hash text,
      notify_by_push boolean not null default true,
      notify_by_email boolean not null default true,
      search_text text not null,
      sort_key text collate "C" not null,
      -- The first sign-in; null while the invite is pending.
      joined_at timestamptz(3),
      deleted_at timestamptz(3),
      created_at timestamptz(3) not null default now(),
      check (role = 'manager' or not is_admin)
    );
    create unique index users_active_email on users (email) where active;
    create index on users (org_id, role, sort_key, id);
    create index on users (provider_id) where provider_id is not null;

    create table unit_residents (
      user_id uuid not null references users,
      unit_id uuid not null references units on delete cascade,
      is_owner boolean not null,
      -- The unit's last_move_out_at when this resident joined it.
      documents_visible_from timestamptz(3),
      primary key (user_id, unit_id)
    );
    create index on unit_residents (unit_id);
  `);
}

export async function down(database) {
  await database.raw(
    'drop table unit_residents, users, providers, units, properties, organisations',
  );
}
