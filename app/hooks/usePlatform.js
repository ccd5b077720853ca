import { useServices } from 'hooks/useServices';

export function usePlatform() {
  return useServices().platform;
}
