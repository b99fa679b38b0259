import {
  changePassword,
  deleteAccount,
  getCounts,
  listLanguages,
  updateAccount,
} from '../services/api/accountApi';
import { replaceQueryData } from '../services/cache/cacheUpdates';
import { queryKeys, TICKET_ACTIVITY_KEYS } from '../services/cache/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useAppServices } from './useServices';

export function useCounts() {
  return useApiQuery(queryKeys.counts, getCounts);
}

export function useLanguages() {
  return useApiQuery(queryKeys.languages, listLanguages);
}

export function useUpdateAccount() {
  const { queryClient } = useAppServices();
  return useApiMutation(updateAccount, {
    // Tickets and threads show the name of their assignee and authors.
    staleKeys: [queryKeys.users.all, ...TICKET_ACTIVITY_KEYS],
    onSuccess: user => replaceQueryData(queryClient, queryKeys.account, user),
  });
}

export function useChangePassword() {
  return useApiMutation(changePassword, { staleKeys: [queryKeys.account] });
}

export function useDeleteAccount() {
  const { sessionManager } = useAppServices();
  return useApiMutation(http =>
    sessionManager.signOutAfter(() => deleteAccount(http)),
  );
}
