// Feeds HTML or XML to htmlparser2 in slices, so that a long document does not block the thread.
import { type Handler, Parser } from 'htmlparser2';
import { createYieldPoint } from '../../scheduling';
import { ExtractionStopError } from '../contentCollector';

const SLICE_LENGTH = 16 * 1024;
// Bounds the parser's stack. Generated HTML can leave a FONT element open on each of its lines.
const MAX_DEPTH = 250_000;

export type Markup = string | AsyncIterable<string>;
type MarkupLanguage = 'html' | 'xhtml' | 'xml';
export type Attributes = Partial<Record<string, string>>;

/** In XML, `name` has no namespace prefix. */
export interface MarkupHandler {
  onOpen?(name: string, attributes: Attributes): void;
  onClose?(name: string, isImplied: boolean): void;
  onText?(text: string): void;
  /** True hides the element and its content from the other callbacks. */
  isSkipped?(name: string, attributes: Attributes): boolean;
}

export async function parseMarkup(
  markup: Markup,
  language: MarkupLanguage,
  handler: MarkupHandler,
): Promise<void> {
  const getName = (tagName: string): string =>
    language === 'xml' ? tagName.slice(tagName.indexOf(':') + 1) : tagName;
  let depth = 0;
  let skippedDepth = 0;
  const callbacks: Partial<Handler> = {
    onopentag(tagName, attributes) {
      if (++depth > MAX_DEPTH) throw new ExtractionStopError('unreadable');
      const name = getName(tagName);
      if (skippedDepth > 0 || handler.isSkipped?.(name, attributes)) skippedDepth++;
      else handler.onOpen?.(name, attributes);
    },
    onclosetag(tagName, isImplied) {
      depth--;
      if (skippedDepth > 0) skippedDepth--;
      else handler.onClose?.(getName(tagName), isImplied);
    },
    ontext(text) {
      if (skippedDepth === 0) handler.onText?.(text);
    },
  };
  const parser = new Parser(callbacks, {
    xmlMode: language === 'xml',
    recognizeSelfClosing: language !== 'html',
  });
  const yieldIfDue = createYieldPoint();
  for await (const chunk of typeof markup === 'string' ? [markup] : markup) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_LENGTH) {
      parser.write(chunk.slice(offset, offset + SLICE_LENGTH));
      await yieldIfDue();
    }
  }
  parser.end();
}

/** The attributes of every XML element named `elementName`, in document order. */
export async function findElements(xml: Markup, elementName: string): Promise<Attributes[]> {
  const elements: Attributes[] = [];
  await parseMarkup(xml, 'xml', {
    onOpen: (name, attributes) => name === elementName && elements.push(attributes),
  });
  return elements;
}
