import { clear, createStore, get, set } from 'idb-keyval';

import { createObservable, type Observable } from '@dev/standIns/observable';
import type { StringStore } from '@dev/standIns/storage';

/** The persistent storage of one preview device, isolated from the others by its name. */
export interface DeviceStorage {
  createStringStore(namespace: string): StringStore;
  loadValue<Value>(key: string): Promise<Value | undefined>;
  saveValue(key: string, value: unknown): Promise<void>;
  /** Loads the state stored under `key` and saves each later change. */
  loadObservable<State extends object>(key: string, defaults: State): Promise<Observable<State>>;
  /** Resolves when every change of an observable has been saved. */
  flushChanges(): Promise<void>;
  clearStorage(): Promise<void>;
}

export function createDeviceStorage(deviceName: string): DeviceStorage {
  const prefix = `mezzala/${deviceName}/`;
  const store = createStore(prefix, 'values');
  let pendingSaves = Promise.resolve();

  return {
    createStringStore: namespace => ({
      getItem: key => localStorage.getItem(`${prefix}${namespace}/${key}`),
      setItem: (key, value) => localStorage.setItem(`${prefix}${namespace}/${key}`, value),
      removeItem: key => localStorage.removeItem(`${prefix}${namespace}/${key}`),
    }),
    loadValue: key => get(key, store),
    saveValue: (key, value) => set(key, value, store),
    async loadObservable<State extends object>(key: string, defaults: State) {
      const observable = createObservable({ ...defaults, ...(await get<State>(key, store)) });
      observable.subscribe(state => {
        // Only the newest state is written: an inbox that holds a season is several megabytes.
        pendingSaves = pendingSaves.then(() =>
          state === observable.getState() ? set(key, state, store) : undefined,
        );
      });
      return observable;
    },
    async flushChanges() {
      let awaitedSaves;
      while (awaitedSaves !== pendingSaves) {
        awaitedSaves = pendingSaves;
        await awaitedSaves;
      }
    },
    async clearStorage() {
      await clear(store);
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}
