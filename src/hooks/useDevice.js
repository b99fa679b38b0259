import { useAppServices } from './useServices';

export function useDevice() {
  return useAppServices().device;
}
