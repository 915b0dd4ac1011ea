import { readdir, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { WatchGateway } from '@data/gateways/watch';

import NativeWatchLink from './specs/NativeWatchLink';

const statusSchema = z.enum(['notPaired', 'notInstalled', 'installed']);

async function getInboxPath(fileName: string): Promise<string> {
  return `${await NativeWatchLink.getInboxDirectory()}/${fileName}`;
}

export const watch: WatchGateway = {
  platform: Platform.OS === 'ios' ? 'watchos' : 'wearos',
  getStatus: async () => statusSchema.parse(await NativeWatchLink.getStatus()),
  sendProfile: profile =>
    NativeWatchLink.sendProfile(
      JSON.stringify(profile && { displayName: profile.displayName, gender: profile.gender }),
    ),
  fetchPendingTransfers: () => NativeWatchLink.fetchPendingTransfers(),
  async listInboxFiles() {
    const fileNames = await readdir(await NativeWatchLink.getInboxDirectory());
    // Native code gives a file its extension only when it is complete.
    return fileNames.filter(fileName => fileName.endsWith('.json'));
  },
  readInboxFile: async fileName => readFile(await getInboxPath(fileName), 'utf8'),
  deleteInboxFile: async fileName => unlink(await getInboxPath(fileName)),
  acknowledgeMatch: matchId => NativeWatchLink.acknowledgeMatch(matchId),
  onChange(listener) {
    const subscription = NativeWatchLink.onChange(listener);
    return () => subscription.remove();
  },
};
