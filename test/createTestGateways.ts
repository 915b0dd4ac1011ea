import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';

import type { Gateways } from '@data/gateways';
import type { InputFile } from '@data/gateways/files';
import { createAdSlotStandIn } from '@dev/standIns/adSlot';
import { createDatabaseStandIn } from '@dev/standIns/database';
import { createFilesStandIn } from '@dev/standIns/files';
import { createIdentityStandIn } from '@dev/standIns/identity';
import { createNetworkStandIn, UNREACHABLE_BACKEND, type Backend } from '@dev/standIns/network';
import { createEmitter } from '@dev/standIns/observable';
import { createPermissionsStandIn } from '@dev/standIns/permissions';
import { createShareStandIn } from '@dev/standIns/share';
import {
  createKeyValueStandIn,
  createMemoryStore,
  createTokenStandIn,
} from '@dev/standIns/storage';
import { createSwitches, type SwitchState } from '@dev/standIns/switches';
import { createWatchStandIn } from '@dev/standIns/watch';

import { createFakeClock, type FakeClock } from './fakes/clock';
import { createFakePush } from './fakes/push';

export interface TestGatewayOptions {
  /** The server of this device. The default is unreachable. */
  backend?: Backend;
  clock?: FakeClock;
  switches?: Partial<SwitchState>;
  timeZone?: string;
  /** An SQLite file to open instead of an empty database. */
  databaseBytes?: Uint8Array;
}

export type TestGateways = ReturnType<typeof createTestGateways>;

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

const sqlJs = initSqlJs();

/** One device. Passing the same gateways to a new store simulates a restart of the app. */
export function createTestGateways(options: TestGatewayOptions = {}) {
  const switches = createSwitches(options.switches);
  const network = createNetworkStandIn(options.backend ?? UNREACHABLE_BACKEND, switches);
  const colorSchemeChanges = createEmitter<'light' | 'dark' | null>();
  const foregroundChanges = createEmitter<boolean>();
  const keyValueStore = createMemoryStore();
  /** The next call of `pickFiles` takes these. An empty array simulates a cancelled picker. */
  const filesToPick: InputFile[] = [];

  const gateways = {
    adSlot: createAdSlotStandIn(switches),
    clock: options.clock ?? createFakeClock(),
    database: createDatabaseStandIn({ sqlJs, switches, initialBytes: options.databaseBytes }),
    device: {
      appVersion: '1.0.0',
      buildNumber: '1',
      getTimeZone: () => options.timeZone ?? 'UTC',
      createUuid: (): string => randomUUID(),
      overrideColorScheme: colorSchemeChanges.emit,
      onColorSchemeChange: colorSchemeChanges.subscribe,
      onForegroundChange: foregroundChanges.subscribe,
      setForeground: foregroundChanges.emit,
    },
    files: { ...createFilesStandIn(async () => filesToPick.splice(0)), filesToPick },
    identity: createIdentityStandIn(network, 'player@example.com'),
    keyValueStorage: {
      ...createKeyValueStandIn(keyValueStore, switches),
      items: keyValueStore.items,
    },
    network,
    permissions: createPermissionsStandIn(switches),
    push: createFakePush(),
    share: createShareStandIn(async () => Uint8Array.from(PNG_SIGNATURE)),
    tokenStorage: createTokenStandIn(createMemoryStore()),
    watch: createWatchStandIn(switches),
  } satisfies Record<keyof Gateways, unknown>;

  return { ...gateways, switches };
}
