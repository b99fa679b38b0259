export function serializeOrganisation(organisation) {
  return {
    id: organisation.id,
    name: organisation.name,
    managerLanguage: organisation.managerLanguage,
    longRunnerDays: organisation.longRunnerDays,
    emergencyPhone: organisation.emergencyPhone,
    privacyUrl: organisation.privacyUrl,
    imprintUrl: organisation.imprintUrl,
    createdAt: organisation.createdAt,
  };
}
