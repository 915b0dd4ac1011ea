import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { Clock, Gateways } from '@data/gateways';

import { parseBuildConfig } from './config';
import { createDatabase } from './database';
import { device } from './device';
import { createFilesGateway } from './files';
import { createIdentityGateway } from './identity';
import { createNetworkGateway } from './network';
import { permissions } from './permissions';
import { createPushGateway } from './push';
import { createShareGateway } from './share';
import { createTemporaryStorage } from './temporaryFiles';
import { tokenStorage } from './tokenStorage';
import { watch } from './watch';

/** Call it once, while the bundle loads. `notificationChannelName` appears in Android's settings. */
export function createNativeGateways(notificationChannelName: string): Gateways {
  const config = parseBuildConfig(Config, { platform: Platform.OS, isRelease: !__DEV__ });
  const clock: Clock = { now: () => Date.now() };
  const createTemporaryPath = createTemporaryStorage(device.createUuid);
  return {
    // The app names no ad network, so the slot stays collapsed.
    adSlot: { loadBanner: async () => null },
    clock,
    database: createDatabase(),
    device,
    files: createFilesGateway(createTemporaryPath),
    identity: createIdentityGateway(config, device.createUuid),
    keyValueStorage: createAsyncStorage('mezzala-preferences'),
    network: createNetworkGateway(config.api),
    permissions,
    push: createPushGateway(clock, notificationChannelName),
    share: createShareGateway(createTemporaryPath),
    tokenStorage,
    watch,
  };
}
