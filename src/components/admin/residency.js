// A residentType is 'tenant' or 'owner', and applies to one unit.

export function suggestResidentType(unit) {
  return unit.type === 'condominium' ? 'owner' : 'tenant';
}

export function getResidentType(resident, unit) {
  return resident.ownedUnitIds.includes(unit.id) ? 'owner' : 'tenant';
}

// Returns the resident's { unitIds, ownedUnitIds } without `unit`.
export function excludeUnit({ unitIds, ownedUnitIds }, unit) {
  const isOtherUnit = unitId => unitId !== unit.id;
  return {
    unitIds: unitIds.filter(isOtherUnit),
    ownedUnitIds: ownedUnitIds.filter(isOtherUnit),
  };
}

// Returns the resident's { unitIds, ownedUnitIds } with `unit` as residentType.
export function includeUnit(resident, unit, residentType) {
  const { unitIds, ownedUnitIds } = excludeUnit(resident, unit);
  return {
    unitIds: [...unitIds, unit.id],
    ownedUnitIds:
      residentType === 'owner' ? [...ownedUnitIds, unit.id] : ownedUnitIds,
  };
}
