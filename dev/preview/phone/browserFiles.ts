import { toBlob } from 'html-to-image';
import type { View } from 'react-native';

import type { InputFile } from '@data/gateways/files';

export function toInputFile(file: File): InputFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function pickBrowserFiles(): Promise<InputFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.onchange = () => resolve(Array.from(input.files ?? [], toInputFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function renderViewPng(view: View): Promise<Uint8Array<ArrayBuffer>> {
  // In react-native-web, the ref of a View is its DOM element.
  const blob = await toBlob(view as unknown as HTMLElement, { pixelRatio: 3 });
  if (blob === null) {
    throw new Error('The view has no area to render');
  }
  return new Uint8Array(await blob.arrayBuffer());
}
