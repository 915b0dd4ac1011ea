import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Gateways } from '@data/gateways';
import { createAdSlotStandIn } from '@dev/standIns/adSlot';
import { createDatabaseStandIn } from '@dev/standIns/database';
import { createFilesStandIn, type FilesStandIn } from '@dev/standIns/files';
import { createIdentityStandIn, type IdentityStandIn } from '@dev/standIns/identity';
import { createNetworkStandIn } from '@dev/standIns/network';
import { createPermissionsStandIn } from '@dev/standIns/permissions';
import { createPushStandIn, type PushStandIn } from '@dev/standIns/push';
import { createShareStandIn, type ShareStandIn } from '@dev/standIns/share';
import { createKeyValueStandIn, createTokenStandIn } from '@dev/standIns/storage';
import { DEFAULT_SWITCHES, type Switches } from '@dev/standIns/switches';
import { createWatchStandIn, EMPTY_WATCH_LINK, type WatchStandIn } from '@dev/standIns/watch';

import { version } from '../../../package.json';
import { backend } from '../backend';
import { pickBrowserFiles, renderViewPng } from './browserFiles';
import type { DeviceStorage } from './deviceStorage';

export interface PreviewGateways extends Gateways {
  files: FilesStandIn;
  identity: IdentityStandIn;
  push: PushStandIn;
  share: ShareStandIn;
  switches: Switches;
  watch: WatchStandIn;
}

function onForegroundChange(listener: (isForeground: boolean) => void): () => void {
  const reportChange = (): void => listener(!document.hidden);
  document.addEventListener('visibilitychange', reportChange);
  return () => document.removeEventListener('visibilitychange', reportChange);
}

export async function createPreviewGateways(storage: DeviceStorage): Promise<PreviewGateways> {
  const sqlJs = initSqlJs({ locateFile: () => wasmUrl });
  const [switches, watchLink, initialBytes] = await Promise.all([
    storage.loadObservable('switches', DEFAULT_SWITCHES),
    storage.loadObservable('watchLink', EMPTY_WATCH_LINK),
    storage.loadValue<Uint8Array>('database'),
  ]);
  const network = createNetworkStandIn(backend, switches);

  return {
    adSlot: createAdSlotStandIn(switches),
    clock: { now: () => Date.now() },
    database: createDatabaseStandIn({
      sqlJs,
      switches,
      initialBytes,
      saveBytes: bytes => storage.saveValue('database', bytes),
    }),
    device: {
      appVersion: version,
      buildNumber: 'preview',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      createUuid: () => crypto.randomUUID(),
      overrideColorScheme(scheme) {
        document.documentElement.style.colorScheme = scheme ?? 'light dark';
      },
      onForegroundChange,
    },
    files: createFilesStandIn(pickBrowserFiles),
    identity: createIdentityStandIn(network, 'social@example.com'),
    keyValueStorage: createKeyValueStandIn(storage.createStringStore('keyValue'), switches),
    network,
    permissions: createPermissionsStandIn(switches),
    push: createPushStandIn(),
    share: createShareStandIn(renderViewPng),
    switches,
    tokenStorage: createTokenStandIn(storage.createStringStore('keychain')),
    watch: createWatchStandIn(switches, watchLink),
  };
}
