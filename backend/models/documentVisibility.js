const UNIT_IN_SCOPE_SQL = `case documents.scope
  when 'org' then true
  when 'property' then documents.scope_id = units.property_id
  when 'unit' then documents.scope_id = units.id
    and documents.created_at >= coalesce(unit_residents.documents_visible_from, '-infinity')
  end`;

function selectQualifyingUnits(query, resident) {
  query
    .from('unitResidents')
    .join('units', 'units.id', 'unitResidents.unitId')
    .where('unitResidents.userId', resident.id)
    .whereRaw('(unit_residents.is_owner or not documents.owners_only)')
    .whereRaw(UNIT_IN_SCOPE_SQL);
}

export function filterVisibleDocuments(query, user) {
  const conditionsByRole = {
    manager: true,
    resident: conditions =>
      conditions
        .where({ 'documents.scope': 'org', 'documents.ownersOnly': false })
        .orWhereExists(units => selectQualifyingUnits(units, user)),
    provider: false,
  };
  query.where('documents.orgId', user.orgId).where(conditionsByRole[user.role]);
}
