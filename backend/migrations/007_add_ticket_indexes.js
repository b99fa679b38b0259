export async function up(database) {
  await database.raw(`
    -- Every substring of one or two characters. A search word that short has no trigram.
    create function list_short_substrings(value text) returns text[]
    language plpgsql immutable strict parallel safe as $$
    declare
      characters text[] := string_to_array(value, null);
    begin
      return characters || array(select concat(unnest(characters), unnest(characters[2:])));
    end $$;
    -- "C" compares bytes, which is faster than the database's locale.
    create index tickets_short_substrings on tickets
      using gin (list_short_substrings(search_text) collate "C")
      with (gin_pending_list_limit = 128);

    create index tickets_assignee_status on tickets (assignee_id, status, number);

    -- The planner has no statistics for an index's expression until this runs.
    analyze tickets;
  `);
}

export async function down(database) {
  await database.raw(`
    drop index tickets_short_substrings, tickets_assignee_status;
    drop function list_short_substrings;
  `);
}
