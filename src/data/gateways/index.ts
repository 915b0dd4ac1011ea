import type { AdSlot } from './adSlot';
import type { Database } from './database';
import type { FilesGateway } from './files';
import type { IdentityGateway } from './identity';
import type { NetworkGateway } from './network';
import type { PermissionsGateway } from './permissions';
import type { PushGateway } from './push';
import type { ShareGateway } from './share';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { WatchGateway } from './watch';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface DeviceGateway {
  readonly appVersion: string;
  readonly buildNumber: string;
  /** The IANA time zone name. */
  getTimeZone(): string;
  /** A random version 4 UUID in lower case. */
  createUuid(): string;
  /** Sets the theme of system surfaces, such as the share sheet. Null follows the system. */
  overrideColorScheme(scheme: 'light' | 'dark' | null): void;
  /** Calls `listener` when the app enters or leaves the foreground. */
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
}

/** Everything that the app needs from its platform. An entry point hands it to the root component. */
export interface Gateways {
  adSlot: AdSlot;
  clock: Clock;
  database: Database;
  device: DeviceGateway;
  files: FilesGateway;
  identity: IdentityGateway;
  keyValueStorage: KeyValueStorage;
  network: NetworkGateway;
  permissions: PermissionsGateway;
  push: PushGateway;
  share: ShareGateway;
  tokenStorage: TokenStorage;
  watch: WatchGateway;
}
