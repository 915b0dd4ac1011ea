import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The absolute path of the directory that receives one `<match id>.json` file per match. */
  getInboxDirectory(): Promise<string>;
  /** Resolves with `notPaired`, `notInstalled` or `installed`. */
  getStatus(): Promise<string>;
  /** `profileJson` is `{"displayName": string, "gender": "male" | "female"}` or `null`. */
  sendProfile(profileJson: string): Promise<void>;
  fetchPendingTransfers(): Promise<void>;
  acknowledgeMatch(matchId: string): Promise<void>;
  /** Resolves with `requested`, `denied` or `onWatch`. */
  requestHealthPermission(): Promise<string>;
  /** Emitted when a file reaches the inbox or the status changes. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchLink');
