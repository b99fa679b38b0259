export async function up(database) {
  await database.raw(`
    create table media (
      key uuid primary key,
      org_id uuid not null references organisations,
      uploaded_by uuid not null references users,
      file_name text not null,
      mime_type text not null,
      size_bytes integer not null,
      -- True for an image that exceeds the limits of a ticket or message photo.
      has_photo_variant boolean not null default false,
      -- True once the cleanup job has found a record that holds the key.
      is_retained boolean not null default false,
      created_at timestamptz(3) not null default now()
    );
    create index on media (created_at) where not is_retained;

    create table documents (
      id uuid primary key,
      org_id uuid not null references organisations,
      scope text not null check (scope in ('org', 'property', 'unit')),
      scope_id uuid,
      owners_only boolean not null,
      title text not null,
      file_key uuid not null references media,
      uploaded_by uuid not null references users,
      search_text text not null,
      created_at timestamptz(3) not null default now(),
      check ((scope = 'org') = (scope_id is null))
    );
    create index on documents (org_id, created_at, id);
    create index on documents (scope_id);
    create index on documents (file_key);
  `);
}

export async function down(database) {
  await database.raw('drop table documents, media');
}
