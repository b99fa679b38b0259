import { serializeOrganisation } from './organisationSerializer.js';

export function serializeUser(user) {
  const { units } = user;
  return {
    id: user.id,
    orgId: user.orgId,
    role: user.role,
    isAdmin: user.isAdmin,
    displayName: user.displayName,
    email: user.email,
    phone: user.phone,
    language: user.language,
    providerId: user.providerId,
    active: user.active,
    invitePending: user.joinedAt === null,
    unitIds: units.map(({ id }) => id),
    ownedUnitIds: units.filter(({ isOwner }) => isOwner).map(({ id }) => id),
    units,
  };
}

export function serializeAccount(account) {
  const { organisation } = account;
  return {
    ...serializeUser(account),
    readingLanguage:
      account.role === 'manager'
        ? organisation.managerLanguage
        : account.language,
    notifyByPush: account.notifyByPush,
    notifyByEmail: account.notifyByEmail,
    requiresCurrentPassword: !account.canResetPassword,
    providerName: account.providerName,
    organisation: serializeOrganisation(organisation),
  };
}

export function serializeSignIn({ token, account }) {
  return { token, user: serializeAccount(account) };
}
