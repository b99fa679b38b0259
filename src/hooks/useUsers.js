import {
  inviteUser,
  listUsers,
  resendInvite,
  updateUser,
} from '../services/api/userApi';
import { TICKET_ACTIVITY_KEYS, queryKeys } from '../services/cache/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useListQuery } from './useApiQuery';

const DIRECTORY_KEYS = [
  queryKeys.users.all,
  queryKeys.units.all,
  queryKeys.providers.all,
];

export function useUsers(filters, options) {
  return useListQuery(queryKeys.users, listUsers, filters, options);
}

export function useInviteUser() {
  return useCreateMutation(inviteUser, { staleKeys: DIRECTORY_KEYS });
}

// An admin can edit their own record, and a deactivation unassigns tickets.
export function useUpdateUser() {
  return useApiMutation(updateUser, {
    staleKeys: [...DIRECTORY_KEYS, queryKeys.account, ...TICKET_ACTIVITY_KEYS],
  });
}

export function useResendInvite() {
  return useApiMutation(resendInvite);
}
