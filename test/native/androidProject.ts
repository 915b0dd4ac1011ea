import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const PHONE = 'android/app/src/main';
export const WATCH = 'watch/wearos/app/src/main';
export const SHARED = 'android/shared';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');

/** Attributes are in `$`, without their namespace prefix. Every other key is a list of children. */
export interface XmlElement {
  $: Record<string, string>;
  [tagName: string]: unknown;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export function readText(path: string): string {
  return readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8');
}

export function listFiles(directory: string, extension = ''): string[] {
  return readdirSync(join(REPOSITORY_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(extension))
    .map(path => join(directory, path));
}

export function readSources(directory: string, extension: string): string {
  return listFiles(directory, extension).map(readText).join('\n');
}

export function readXml(path: string): XmlElement {
  return parser.parse(readText(path));
}

/** Returns the elements at the path `tagNames` below `element`. */
export function selectElements(element: XmlElement, ...tagNames: string[]): XmlElement[] {
  return tagNames.reduce(
    (elements, tagName) => elements.flatMap(parent => (parent[tagName] ?? []) as XmlElement[]),
    [element],
  );
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
