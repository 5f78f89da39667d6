import { createContext, useContext } from 'react';
import type { AppLock } from '../../../services/lock/appLock';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const lock = useContext(AppLockContext);
  if (!lock) {
    throw new Error('useAppLock was called outside LockGate');
  }
  return lock;
}
