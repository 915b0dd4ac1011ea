import type { WatchGateway, WatchProfile } from '@data/gateways/watch';
import type { Recording } from '@domain/types';

import { createEmitter, createObservable, type Observable } from './observable';
import type { Switches } from './switches';

export interface WatchLinkState {
  /** The last profile that the phone sent. */
  profile: WatchProfile | null;
  /** File contents by match id. The watch keeps each one until the phone acknowledges it. */
  outbox: Record<string, string>;
  /** File contents by file name, on the phone. */
  inbox: Record<string, string>;
  acknowledgedIds: string[];
}

export const EMPTY_WATCH_LINK: WatchLinkState = {
  profile: null,
  outbox: {},
  inbox: {},
  acknowledgedIds: [],
};

export interface WatchStandIn extends WatchGateway {
  readonly link: Observable<WatchLinkState>;
  /** Queues `recording` on the watch and transfers it as soon as the phone is reachable. */
  deliverRecording(recording: Recording): void;
  /** Writes arbitrary `text` straight into the phone's inbox. */
  deliverFile(fileName: string, text: string): void;
}

function omitKey(files: Record<string, string>, key: string): Record<string, string> {
  return Object.fromEntries(Object.entries(files).filter(([name]) => name !== key));
}

export function createWatchStandIn(
  switches: Switches,
  link = createObservable(EMPTY_WATCH_LINK),
): WatchStandIn {
  const changes = createEmitter();

  /** Copies the outbox into the inbox and returns whether that added a file. */
  function transferOutbox(): boolean {
    const { outbox, inbox } = link.getState();
    const files = Object.entries(outbox)
      .map(([matchId, text]) => [`${matchId}.json`, text] as const)
      .filter(([fileName]) => !(fileName in inbox));
    if (switches.getState().isPhoneUnreachable || files.length === 0) {
      return false;
    }
    link.updateState({ inbox: { ...inbox, ...Object.fromEntries(files) } });
    return true;
  }

  let wasWatchAppMissing = switches.getState().isWatchAppMissing;
  switches.subscribe(({ isWatchAppMissing }) => {
    const hasStatusChanged = isWatchAppMissing !== wasWatchAppMissing;
    wasWatchAppMissing = isWatchAppMissing;
    if (transferOutbox() || hasStatusChanged) {
      changes.emit();
    }
  });

  return {
    link,
    platform: 'watchos',
    getStatus: async () => (switches.getState().isWatchAppMissing ? 'notInstalled' : 'installed'),
    sendProfile: async profile => link.updateState({ profile }),
    fetchPendingTransfers: async () => void transferOutbox(),
    listInboxFiles: async () => Object.keys(link.getState().inbox),
    async readInboxFile(fileName) {
      const text = link.getState().inbox[fileName];
      if (text === undefined) {
        throw new Error(`ENOENT: no inbox file named "${fileName}"`);
      }
      return text;
    },
    deleteInboxFile: async fileName =>
      link.updateState({ inbox: omitKey(link.getState().inbox, fileName) }),
    async acknowledgeMatch(matchId) {
      const { outbox, acknowledgedIds } = link.getState();
      link.updateState({
        outbox: omitKey(outbox, matchId),
        acknowledgedIds: [...acknowledgedIds, matchId],
      });
    },
    onChange: changes.subscribe,
    deliverRecording(recording) {
      const outbox = { ...link.getState().outbox, [recording.id]: JSON.stringify(recording) };
      link.updateState({ outbox });
      if (transferOutbox()) {
        changes.emit();
      }
    },
    deliverFile(fileName, text) {
      link.updateState({ inbox: { ...link.getState().inbox, [fileName]: text } });
      changes.emit();
    },
  };
}
