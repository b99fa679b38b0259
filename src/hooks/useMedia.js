import { useMemo } from 'react';
import { getMediaSource } from '../services/api/mediaApi';
import { useUserServices } from './useServices';

// Returns { url, headers }. `size` is 'thumbnail', or undefined for the full file.
export function useMediaSource(key, size) {
  const { http } = useUserServices();
  return useMemo(() => getMediaSource(http, key, size), [http, key, size]);
}
