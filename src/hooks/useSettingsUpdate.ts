import type { Settings } from '../types/settings';
import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

export function useSettingsUpdate(): Action<[Partial<Settings>]> {
  return useAction(useServices().settings.updateSettings);
}
