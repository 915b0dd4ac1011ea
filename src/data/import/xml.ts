import { XMLParser } from 'fast-xml-parser';
import { ImportError } from './ImportError';

/** The parser represents an element as an object, as its text, or as an array when repeated. */
export type XmlNode = unknown;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  // Skips building a path string for every node, which only callbacks would use.
  jPath: false,
});

const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)?(?:Z|([+-]\d\d):?(\d\d)?)?$/;

/** Parses well-formed XML without expanding any entity. Attributes become children. */
export function parseXml(text: string): XmlNode {
  try {
    return parser.parse(text, true);
  } catch (cause) {
    throw new ImportError('corrupt', 'XML is truncated or malformed', { cause });
  }
}

/** Returns the first child named `name`, or undefined. */
export function getChild(node: XmlNode, name: string): XmlNode {
  const child = getProperty(node, name);
  return Array.isArray(child) ? child[0] : child;
}

/** Returns every descendant along `path`. */
export function getDescendants(node: XmlNode, ...path: string[]): XmlNode[] {
  return path.reduce<XmlNode[]>(
    (nodes, name) => nodes.flatMap(parent => getProperty(parent, name) ?? []),
    [node],
  );
}

/** Returns null when the child is absent or empty. */
export function readText(node: XmlNode, name: string): string | null {
  const child = getChild(node, name);
  const text = typeof child === 'string' ? child : getProperty(child, '#text');
  return typeof text === 'string' && text !== '' ? text : null;
}

/** `NaN` is the XML Schema spelling of a missing double. */
export function readNumber(node: XmlNode, name: string): number | null {
  const text = readText(node, name);
  if (text === null || text === 'NaN') {
    return null;
  }
  const value = Number(text);
  if (!Number.isFinite(value)) {
    throw createValueError(name, text, 'a decimal number');
  }
  return value;
}

/** A time without a zone is UTC, as GPX and TCX specify. */
export function readTimeMs(node: XmlNode, name: string): number | null {
  const text = readText(node, name);
  if (text === null) {
    return null;
  }
  const match = TIME_PATTERN.exec(text);
  const timeMs = match
    ? Date.parse(`${match[1]}T${match[2]}Z`) +
      Number(match[3] ?? 0) * 1000 -
      (getOffsetMin(match) ?? 0) * 60_000
    : NaN;
  if (Number.isNaN(timeMs)) {
    throw createValueError(name, text, 'an ISO 8601 date and time');
  }
  return timeMs;
}

/** Returns null for a time in UTC, which says nothing about the local time. */
export function readUtcOffsetMin(node: XmlNode, name: string): number | null {
  const match = TIME_PATTERN.exec(readText(node, name) ?? '');
  return match && (getOffsetMin(match) || null);
}

function getOffsetMin(match: RegExpExecArray): number | null {
  const hours: string | undefined = match[4];
  if (hours === undefined) {
    return null;
  }
  const sign = hours.startsWith('-') ? -1 : 1;
  return Number(hours) * 60 + sign * Number(match[5] ?? 0);
}

function getProperty(node: XmlNode, name: string): XmlNode {
  return typeof node === 'object' && node !== null
    ? (node as Record<string, XmlNode>)[name]
    : undefined;
}

function createValueError(name: string, text: string, expected: string): ImportError {
  return new ImportError('corrupt', `${name} must be ${expected}, received "${text.slice(0, 40)}"`);
}
