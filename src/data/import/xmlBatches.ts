import type { Steps } from './activity';
import { getDescendants, parseXml, type XmlNode } from './xml';

/** Parsing this many track points takes tens of milliseconds on Hermes. */
const BATCH_SIZE = 200;

/** The start and end of each construct whose content is not markup. `]` ends a DTD. */
const LITERAL_TERMINATORS: Partial<Record<string, string>> = {
  '<!--': '-->',
  '<![CDATA[': ']]>',
  '<?': '?>',
  '<!ENTITY': ']',
};

export interface BatchedXml<Value> {
  /** The document without the batched elements. */
  document: XmlNode;
  /** The first batched element, or undefined. */
  firstElement: XmlNode;
  values: Value[];
}

/**
 * Parses `text` with its elements named `elementName` in batches. Parsing a whole match at once
 * would block the JavaScript thread for over a second and hold its complete tree in memory.
 */
export function* parseXmlInBatches<Value>(
  text: string,
  elementName: string,
  readElement: (element: XmlNode) => Value,
): Steps<BatchedXml<Value>> {
  const { elements, remainder } = extractElements(text, elementName);
  const document = parseXml(remainder);
  const values: Value[] = [];
  let firstElement: XmlNode;
  for (let index = 0; index < elements.length; index += BATCH_SIZE) {
    yield;
    const batch = parseXml(`<batch>${elements.slice(index, index + BATCH_SIZE).join('')}</batch>`);
    const nodes = getDescendants(batch, 'batch', elementName);
    firstElement ??= nodes[0];
    values.push(...nodes.map(readElement));
  }
  return { document, firstElement, values };
}

/** Cuts out each complete element. An unmatched tag stays in `remainder`, where parsing fails. */
function extractElements(text: string, name: string): { elements: string[]; remainder: string } {
  const pattern = new RegExp(
    `<!--|<!\\[CDATA\\[|<\\?|<!ENTITY|</?(?:[\\w.-]+:)?${name}(?:[\\s/][^<>]*)?>`,
    'g',
  );
  const elements: string[] = [];
  const remainderParts: string[] = [];
  let remainderStart = 0;
  let elementStart: number | null = null;

  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const token = match[0];
    const terminator = LITERAL_TERMINATORS[token];
    if (terminator !== undefined) {
      const end = text.indexOf(terminator, pattern.lastIndex);
      pattern.lastIndex = end === -1 ? text.length : end;
      continue;
    }
    const isEndTag = token.startsWith('</');
    if (!isEndTag) {
      elementStart = match.index;
    }
    if (elementStart !== null && (isEndTag || token.endsWith('/>'))) {
      remainderParts.push(text.slice(remainderStart, elementStart).trim());
      elements.push(text.slice(elementStart, pattern.lastIndex));
      remainderStart = pattern.lastIndex;
      elementStart = null;
    }
  }
  return { elements, remainder: remainderParts.join('') + text.slice(remainderStart) };
}
