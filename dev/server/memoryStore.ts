import type { ServerStore } from '../../server/store';
import type { MemoryAccounts } from './memoryAccounts';
import { createMemoryAuthStore } from './memoryAuthStore';
import { createMemoryRecordStore } from './memoryRecordStore';

/** Stands in for PostgreSQL behind the real routes. */
export function createMemoryStore(): ServerStore {
  const accounts: MemoryAccounts = new Map();
  return {
    ...createMemoryAuthStore(accounts),
    ...createMemoryRecordStore(accounts),
    async checkHealth() {},
    async close() {},
  };
}
