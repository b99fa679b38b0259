// Bounds the memory that each PostgreSQL connection spends on plans.
export const MAX_STATEMENT_COUNT = 250;

// Names each distinct SQL text, so that a connection parses it once and can reuse
// its plan. Planning takes longer than running for most of this server's queries.
export function enablePreparedStatements(database) {
  const namesBySql = new Map();
  database.on('start', query => {
    if (query.queryContext()?.isPlanReuseDisabled) {
      return;
    }
    const { sql, bindings = [] } = query.toSQL();
    // SQL without bindings may hold several commands, which cannot be prepared.
    if (bindings.length === 0) {
      return;
    }
    if (!namesBySql.has(sql) && namesBySql.size < MAX_STATEMENT_COUNT) {
      namesBySql.set(sql, `statement_${namesBySql.size}`);
    }
    query.options({ name: namesBySql.get(sql) });
  });
}

// For a query whose best index depends on its values, as with a common or a rare word.
export function disablePlanReuse(query) {
  query.queryContext({ isPlanReuseDisabled: true });
}
