// The query must join users and organisations.
export const READING_LANGUAGE_SQL = `case users.role
  when 'manager' then organisations.manager_language else users.language end`;
