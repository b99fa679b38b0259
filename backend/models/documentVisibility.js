const UNIT_IN_SCOPE_SQL = `case documents.scope
  when 'org' then true
  when 'property' then documents.scope_id = units.property_id
  when 'unit' then documents.scope_id = units.id
    and documents.created_at >= coalesce(unit_residents.documents_visible_from, '-infinity')
  end`;

// Implied by the rules below; it lets the index skip other residents' documents.
const RESIDENT_SCOPE_IDS_SQL = `(documents.scope_id is null or documents.scope_id = any(array(
  select unnest(array[units.id, units.property_id])
  from unit_residents join units on units.id = unit_residents.unit_id
  where unit_residents.user_id = ?)))`;

function selectQualifyingUnits(query, resident) {
  query
    .from('unitResidents')
    .join('units', 'units.id', 'unitResidents.unitId')
    .where('unitResidents.userId', resident.id)
    .whereRaw('(unit_residents.is_owner or not documents.owners_only)')
    .whereRaw(UNIT_IN_SCOPE_SQL);
}

function filterResidentDocuments(query, resident) {
  query
    .whereRaw(RESIDENT_SCOPE_IDS_SQL, [resident.id])
    .where(conditions =>
      conditions
        .where({ 'documents.scope': 'org', 'documents.ownersOnly': false })
        .orWhereExists(units => selectQualifyingUnits(units, resident)),
    );
}

export function filterVisibleDocuments(query, user) {
  const conditionsByRole = {
    manager: true,
    resident: conditions => filterResidentDocuments(conditions, user),
    provider: false,
  };
  query.where('documents.orgId', user.orgId).where(conditionsByRole[user.role]);
}
