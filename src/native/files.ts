import { copyFile, moveFile, read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { strToU8 } from 'fflate';
import { Linking, Platform } from 'react-native';

import { createEventQueue } from '@data/gateways/eventQueue';
import type { FilesGateway, InputFile } from '@data/gateways/files';

import type { CreateTemporaryPath } from './temporaryFiles';

const FILE_URL_PATTERN = /^(file|content):\/\//;
const READ_CHUNK_BYTES = 256 * 1024;

/** react-native-fs takes a content:// URL as it is, but does not percent-decode a file:// URL. */
function toLocation(url: string): string {
  return url.startsWith('file://') ? decodeURIComponent(url.slice('file://'.length)) : url;
}

function getFileName(url: string): string {
  return decodeURIComponent(url).split(/[/:]/).pop() ?? url;
}

/**
 * `readFile` would hold several base64 copies of the whole file, which for an archive of 100 MB
 * exceeds Android's Java heap, and would decode it in one task on the JavaScript thread.
 */
async function readBytes(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((await stat(path)).size);
  for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
    // In react-native-fs, `ascii` is Latin-1: one character for each byte.
    bytes.set(strToU8(await read(path, READ_CHUNK_BYTES, offset, 'ascii'), true), offset);
  }
  return bytes;
}

/** A content:// URL can be a pipe, which has no size and cannot be read at an offset. */
async function readPickedFile(url: string, createPath: CreateTemporaryPath): Promise<Uint8Array> {
  const path = await createPath('picked');
  await copyFile(toLocation(url), path);
  return readBytes(path).finally(() => unlink(path));
}

async function pickFiles(createPath: CreateTemporaryPath): Promise<InputFile[]> {
  try {
    // FIT, GPX and TCX have no MIME type that providers agree on, so any file can be picked.
    const documents = await pick({ allowMultiSelection: true });
    return documents.map(({ name, size, uri }) => ({
      name: name ?? getFileName(uri),
      sizeBytes: size,
      readBytes: () => readPickedFile(uri, createPath),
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
    pickFiles: () => pickFiles(createPath),
    onFilesOpened(listener) {
      void checkLaunchUrl();
      return openings.subscribe(listener);
    },
  };
}
