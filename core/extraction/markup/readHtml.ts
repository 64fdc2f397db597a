// The title and the readable text of an HTML document.
import { type Attributes, type Markup, parseMarkup } from './parseMarkup';
import { type AppendText, createTextHandler, type Separator } from './textHandler';

const createNameSet = (names: string): Set<string> => new Set(names.split(' '));

const SKIPPED_ELEMENTS = createNameSet(
  'script style noscript template svg iframe select datalist nav rt rp annotation xml',
);
const SKIPPED_ROLES = createNameSet('navigation menu menubar search');
const BLOCK_ELEMENTS = createNameSet(
  'address article aside blockquote body br caption center dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main ol p pre section summary table tr ul',
);
// These can stand inside a word. Any other element separates words.
const PHRASE_ELEMENTS = createNameSet(
  'a abbr b bdi bdo big cite code del dfn em font i ins kbd mark nobr q rb ruby s samp small span strong sub tt u var wbr',
);
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

function getSeparator(name: string): Separator {
  if (PHRASE_ELEMENTS.has(name)) return '';
  if (BLOCK_ELEMENTS.has(name)) return '\n';
  return name === 'td' || name === 'th' ? '\t' : ' ';
}

/** A page that draws itself with scripts has its description as its only text. */
function getDescription({ name, property, content }: Attributes): string | undefined {
  return /^(og:)?description$/i.test(name ?? property ?? '') ? content?.trim() : undefined;
}

interface HtmlOptions {
  language?: 'html' | 'xhtml';
  /** Receives the first title that is complete and not blank. Titles are not part of the text. */
  onTitle?: (title: string) => void;
}

export function readHtml(
  html: Markup,
  appendText: AppendText,
  { language = 'html', onTitle }: HtmlOptions = {},
): Promise<void> {
  const textHandler = createTextHandler(appendText, getSeparator);
  let openTitle: string | null = null;
  let titleCount = 0;
  let hasDescription = false;
  let isAfterLink = false;

  return parseMarkup(html, language, {
    isSkipped: (name, { role }) => SKIPPED_ELEMENTS.has(name) || SKIPPED_ROLES.has(role ?? ''),
    onOpen(name, attributes) {
      if (name === 'title') openTitle = '';
      const description = name === 'meta' && !hasDescription && getDescription(attributes);
      if (description) {
        hasDescription = true;
        appendText(`\n${description}\n`);
      }
      // Style sheets set adjacent links apart.
      if (isAfterLink) textHandler.onText(' ');
      textHandler.onOpen(name, attributes);
    },
    onClose(name, isImplied) {
      if (name === 'title') {
        const title = openTitle?.trim() ?? '';
        if (VISIBLE_CHARACTER_PATTERN.test(title) && !isImplied && ++titleCount === 1) onTitle?.(title);
        openTitle = null;
      }
      isAfterLink ||= name === 'a';
      textHandler.onClose(name, isImplied);
    },
    onText(text) {
      isAfterLink = false;
      if (openTitle === null) textHandler.onText(text);
      else openTitle += text;
    },
  });
}
