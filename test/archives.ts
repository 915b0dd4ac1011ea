import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { createArchiveFile } from '@data/archive/exportArchive';
import { readArchive } from '@data/archive/readArchive';
import { restoreMatches } from '@data/archive/restoreArchive';
import { createInputFile } from '@dev/standIns/files';

import type { TestPhone } from './TestPhone';

export async function exportArchiveBytes(phone: TestPhone) {
  await phone.gateways.share.shareFile(createArchiveFile(phone.context));
  return phone.gateways.share.shared.getState().files.at(-1)!.bytes;
}

export function readArchiveBytes(bytes: Uint8Array) {
  return readArchive(createInputFile('archive.zip', bytes));
}

export async function restoreArchiveBytes(phone: TestPhone, bytes: Uint8Array) {
  return restoreMatches(phone.context, await readArchiveBytes(bytes));
}

/** Unpacks `bytes`, lets `edit` change the entries, and packs them again with deflate. */
export function editArchive(bytes: Uint8Array, edit: (files: Unzipped) => void) {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync({ ...files });
}

export function editManifest(bytes: Uint8Array, changes: object) {
  return editArchive(bytes, files => {
    const manifest = JSON.parse(strFromU8(files['manifest.json']));
    files['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...changes }));
  });
}
