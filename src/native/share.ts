import { appendFile, moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import { strFromU8 } from 'fflate';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { ShareGateway } from '@data/gateways/share';

import type { CreateTemporaryPath } from './temporaryFiles';

async function sharePath(path: string, mimeType: string): Promise<void> {
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
}

export function createShareGateway(createPath: CreateTemporaryPath): ShareGateway {
  return {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    async shareFile({ name, mimeType, chunks }) {
      const path = await createPath(name);
      await writeFile(path, '');
      for await (const chunk of chunks) {
        // In react-native-fs, `ascii` is Latin-1: one character for each byte.
        await appendFile(path, strFromU8(chunk, true), 'ascii');
      }
      await sharePath(path, mimeType);
    },
    async shareViewImage(view, fileName) {
      const path = await createPath(fileName);
      await moveFile(await captureRef(view, { format: 'png', result: 'tmpfile' }), path);
      await sharePath(path, 'image/png');
    },
  };
}
