import { updateOrganisation } from '../services/api/organisationApi';
import { replaceQueryData } from '../services/cache/cacheUpdates';
import { TICKET_ACTIVITY_KEYS, queryKeys } from '../services/cache/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useAppServices } from './useServices';

// The organisation is read from useCurrentUser().organisation.
export function useUpdateOrganisation() {
  const { queryClient } = useAppServices();
  return useApiMutation(updateOrganisation, {
    staleKeys: TICKET_ACTIVITY_KEYS,
    onSuccess: organisation =>
      replaceQueryData(
        queryClient,
        queryKeys.account,
        user => user && { ...user, organisation },
      ),
  });
}
