import { getDashboard } from '../services/api/dashboardApi';
import { queryKeys } from '../services/cache/queryKeys';
import { useApiQuery } from './useApiQuery';

export function useDashboard() {
  return useApiQuery(queryKeys.dashboard, getDashboard);
}
