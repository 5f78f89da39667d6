import type { Settings } from '../types/settings';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useObservable(useServices().settings);
}
