import type { KeyValueStorage, TokenStorage } from '@data/gateways/storage';

import type { Switches } from './switches';

/** The synchronous subset of the Web Storage API that backs the storage stand-ins. */
export type StringStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export interface MemoryStore extends StringStore {
  readonly items: Map<string, string>;
}

export function createMemoryStore(): MemoryStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: key => void items.delete(key),
  };
}

export function createKeyValueStandIn(store: StringStore, switches: Switches): KeyValueStorage {
  return {
    getItem: async key => store.getItem(key),
    async setItem(key, value) {
      if (switches.getState().isDiskFull) {
        throw new Error('database or disk is full');
      }
      store.setItem(key, value);
    },
    removeItem: async key => store.removeItem(key),
  };
}

export function createTokenStandIn(store: StringStore): TokenStorage {
  return {
    getToken: async () => store.getItem('token'),
    setToken: async token => store.setItem('token', token),
    clearToken: async () => store.removeItem('token'),
  };
}
