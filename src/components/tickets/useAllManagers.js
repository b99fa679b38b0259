import { MAX_PAGE_SIZE } from '@domelda/domain';
import { useEffect } from 'react';
import { useUsers } from '../../hooks/useUsers';

// The native picker cannot load more while it scrolls, so this loads every page.
export function useAllManagers() {
  const query = useUsers({
    role: 'manager',
    active: true,
    limit: MAX_PAGE_SIZE,
  });
  const { items, hasNextPage, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isError) {
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isError, items.length]);

  return { ...query, isComplete: items.length > 0 && !hasNextPage };
}
