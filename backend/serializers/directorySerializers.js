export function serializeProperty(property) {
  return {
    id: property.id,
    orgId: property.orgId,
    name: property.name,
    street: property.street,
    postcode: property.postcode,
    city: property.city,
    unitCount: property.unitCount,
  };
}

export function serializeUnit(unit) {
  return {
    id: unit.id,
    propertyId: unit.propertyId,
    propertyName: unit.propertyName,
    label: unit.label,
    type: unit.type,
    residentCount: unit.residentCount,
    hasOwner: unit.hasOwner,
  };
}

export function serializeProvider(provider) {
  return {
    id: provider.id,
    orgId: provider.orgId,
    companyName: provider.companyName,
    trades: provider.trades,
    email: provider.email,
    phone: provider.phone,
    language: provider.language,
    active: provider.active,
    hasAccount: provider.accountLanguage !== null,
    readingLanguage: provider.accountLanguage ?? provider.language,
  };
}
