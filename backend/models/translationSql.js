function buildSourceCondition(sourceType, sourceIdColumn) {
  return `translations.source_id = ${sourceIdColumn} and translations.source_type = '${sourceType}'`;
}

// A subquery for all translations of a text: { [language]: { status, text } }, or null.
export function buildTranslationsSql(sourceType, sourceIdColumn) {
  return `(
    select json_object_agg(translations.language,
      json_build_object('status', translations.status, 'text', translations.text))
    from translations where ${buildSourceCondition(sourceType, sourceIdColumn)})`;
}

// A subquery for a text in the language bound as :readingLanguage, or null.
export function buildTranslatedTextSql(sourceType, sourceIdColumn) {
  return `(
    select translations.text from translations
    where ${buildSourceCondition(sourceType, sourceIdColumn)}
      and translations.language = :readingLanguage)`;
}
