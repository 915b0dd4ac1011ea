import type { Gender } from '@domain/types';

export type WatchStatus = 'notPaired' | 'notInstalled' | 'installed';

export interface WatchProfile {
  displayName: string;
  gender: Gender;
}

/** The link to the watch, and the durable inbox that native code fills without JavaScript. */
export interface WatchGateway {
  readonly platform: 'watchos' | 'wearos';
  getStatus(): Promise<WatchStatus>;
  /** Replaces the profile on the watch. Null clears it, which disables Start. */
  sendProfile(profile: WatchProfile | null): Promise<void>;
  /** Moves transfers that have already reached the phone into the inbox. */
  fetchPendingTransfers(): Promise<void>;
  listInboxFiles(): Promise<string[]>;
  readInboxFile(fileName: string): Promise<string>;
  deleteInboxFile(fileName: string): Promise<void>;
  /** Lets the watch delete its copy. Call only after the match is committed to the database. */
  acknowledgeMatch(matchId: string): Promise<void>;
  /** Calls `listener` when the inbox or the status changes. Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
}
