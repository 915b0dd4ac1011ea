import type { View } from 'react-native';

import type { ShareGateway } from '@data/gateways/share';

import { createObservable, type Observable } from './observable';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ShareStandIn extends ShareGateway {
  readonly shared: Observable<{ texts: string[]; files: SharedFile[] }>;
}

async function concatenateChunks(
  source: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  for await (const chunk of source) {
    chunks.push(chunk.slice());
  }
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

/** Records what the app shares. `renderPng` does the job of react-native-view-shot. */
export function createShareStandIn(
  renderPng: (view: View) => Promise<Uint8Array<ArrayBuffer>>,
): ShareStandIn {
  const shared: ShareStandIn['shared'] = createObservable({
    texts: [] as string[],
    files: [] as SharedFile[],
  });

  function recordFile(file: SharedFile): void {
    shared.updateState({ files: [...shared.getState().files, file] });
  }

  return {
    shared,
    shareText: async text => shared.updateState({ texts: [...shared.getState().texts, text] }),
    shareFile: async ({ name, mimeType, chunks }) =>
      recordFile({ name, mimeType, bytes: await concatenateChunks(chunks) }),
    shareViewImage: async (view, name) =>
      recordFile({ name, mimeType: 'image/png', bytes: await renderPng(view) }),
  };
}
