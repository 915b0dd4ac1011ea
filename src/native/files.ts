import { copyFile, moveFile, readFile, stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { strToU8 } from 'fflate';
import { Linking, Platform } from 'react-native';

import { createEventQueue } from '@data/gateways/eventQueue';
import type { FilesGateway, InputFile } from '@data/gateways/files';

import type { CreateTemporaryPath } from './temporaryFiles';

const FILE_URL_PATTERN = /^(file|content):\/\//;

/** react-native-fs takes a content:// URL as it is, but does not percent-decode a file:// URL. */
function toLocation(url: string): string {
  return url.startsWith('file://') ? decodeURIComponent(url.slice('file://'.length)) : url;
}

function getFileName(url: string): string {
  return decodeURIComponent(url).split(/[/:]/).pop() ?? url;
}

async function readBytes(location: string): Promise<Uint8Array> {
  // In react-native-fs, `ascii` is Latin-1: one character for each byte.
  return strToU8(await readFile(location, 'ascii'), true);
}

async function pickFiles(): Promise<InputFile[]> {
  try {
    // FIT, GPX and TCX have no MIME type that providers agree on, so any file can be picked.
    const documents = await pick({ allowMultiSelection: true });
    return documents.map(({ name, size, uri }) => ({
      name: name ?? getFileName(uri),
      sizeBytes: size,
      readBytes: () => readBytes(toLocation(uri)),
    }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

/** Never rejects: a file that cannot be received fails in `readBytes`, where the app reports it. */
async function receiveFile(url: string, createPath: CreateTemporaryPath): Promise<InputFile> {
  let name = url;
  try {
    name = getFileName(url);
    const path = await createPath('opened');
    // iOS puts a copy in Documents/Inbox, which the app must remove. Android lends the original.
    await (Platform.OS === 'ios' ? moveFile : copyFile)(toLocation(url), path);
    return { name, sizeBytes: (await stat(path)).size, readBytes: () => readBytes(path) };
  } catch (error) {
    return { name, sizeBytes: null, readBytes: () => Promise.reject(error) };
  }
}

export function createFilesGateway(createPath: CreateTemporaryPath): FilesGateway {
  const openings = createEventQueue<InputFile[]>();

  async function handleUrl(url: string | null | undefined): Promise<void> {
    if (url && FILE_URL_PATTERN.test(url)) {
      openings.publish([await receiveFile(url, createPath)]);
    }
  }

  Linking.addEventListener('url', ({ url }) => void handleUrl(url));
  let lastLaunchUrl: string | null | undefined;

  // Android can create a new activity, with a new launch URL, in a running JavaScript runtime.
  async function checkLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url !== lastLaunchUrl) {
      lastLaunchUrl = url;
      await handleUrl(url);
    }
  }

  return {
    pickFiles,
    onFilesOpened(listener) {
      void checkLaunchUrl();
      return openings.subscribe(listener);
    },
  };
}
