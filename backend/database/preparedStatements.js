// Bounds the memory that each PostgreSQL connection spends on plans.
export const MAX_STATEMENT_COUNT = 250;

// Names each distinct SQL text, so that a connection parses it once and can reuse
// its plan. Planning takes longer than running for most of this server's queries.
export function enablePreparedStatements(database) {
  const namesBySql = new Map();
  // The event has the compiled query, whose `options` knex then passes to pg.
  database.on('query', ({ sql, bindings, options, queryContext }) => {
    // A schema query has no options. SQL without bindings may hold several
    // commands, which cannot be prepared.
    const isPreparable = options && bindings.length > 0;
    if (!isPreparable || queryContext?.isPlanReuseDisabled) {
      return;
    }
    if (!namesBySql.has(sql) && namesBySql.size < MAX_STATEMENT_COUNT) {
      namesBySql.set(sql, `statement_${namesBySql.size}`);
    }
    options.name = namesBySql.get(sql);
  });
}

// For a query whose best index depends on its values, as with a common or a rare word.
export function disablePlanReuse(query) {
  query.queryContext({ isPlanReuseDisabled: true });
}
