// Reads the Netscape bookmark format that browsers write, and the HTML lists of Pocket and Instapaper.
import { Parser } from 'htmlparser2';
import { LIMITS } from '../models';
import { parseTagNames } from '../text/tagNames';
import { type BookmarkSource, createRawBookmark, type RawBookmark } from './bookmarkSource';
import { isReadingStatusFolder, isRootHeading } from './rootFolders';

type Attributes = Record<string, string>;

interface Heading {
  elementName: string;
  attributes: Attributes;
  text: string;
}

// At most one line, so that a chunk's offset gives an entry's line number. It never ends inside a tag name.
const CHUNK_PATTERN = /[^\n]{1,8000}[^<\n]{0,20}\n*|\n+/g;
const SIGNATURE_SEARCH_LENGTH = 4096;
const EXPORT_SIGNATURE_PATTERN = /<!doctype netscape-bookmark|<title>\s*(pocket|instapaper):? export/i;
// Some exporters leave titles unescaped. As markup, "Vec<T>" would lose text and "<script>" would hide the rest of the file.
const LITERAL_BRACKET_PATTERN =
  /<(?!!|\/?(?:a|d[ltd]|h[13r]|[uo]l|li|p|br|b|i|em|strong|span|div|img|blockquote|body|html)[\s/>])/gi;
/** Each of these ends the title, note or heading before it. */
const BOUNDARY_ELEMENTS = new Set(['dl', 'dt', 'dd', 'hr']);
const LINE_BREAK_ELEMENTS = new Set(['br', 'p', 'li', 'div', 'blockquote']);
const CONTAINER_ELEMENTS = new Set(['dl', 'ul', 'ol', 'a', 'h1', 'h3']);

/** Ignores optional end tags. A stray </DT> would close the enclosing folder's DT, and its list with it. */
class BookmarkParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return !CONTAINER_ELEMENTS.has(name);
  }
}

/** Null for a built-in folder and for the document's own heading. */
function getFolderName(
  { elementName, attributes, text }: Heading,
  listName: string,
  isTopLevel: boolean,
): string | null {
  if (elementName === 'h3') return isRootHeading(text, attributes, isTopLevel) ? null : text;
  return listName === 'dl' || isReadingStatusFolder(text) ? null : text;
}

export async function parseBookmarkHtml({ text, yieldIfDue }: BookmarkSource): Promise<RawBookmark[]> {
  const hasExportSignature = EXPORT_SIGNATURE_PATTERN.test(text.slice(0, SIGNATURE_SEARCH_LENGTH));
  const bookmarks: RawBookmark[] = [];
  // One element per open list: its folder names, or undefined outside every folder.
  const folderStack: (readonly string[] | undefined)[] = [];
  let heading: Heading | null = null;
  let bookmark: RawBookmark | null = null;
  let textTarget: 'heading' | 'title' | 'note' | null = null;
  let previousElementName = '';
  let chunkOffset = 0;

  function openList(listName: string): void {
    const parentNames = folderStack.at(-1);
    const name = heading && getFolderName(heading, listName, !parentNames);
    const isFolder = heading?.elementName === 'h3' || name !== null;
    // One name past the limit is enough to report the bookmark as shortened.
    const names = [...(parentNames ?? []), ...(name ? [name] : [])].slice(0, LIMITS.tagsPerItem + 1);
    folderStack.push(isFolder ? names : parentNames);
    heading = null;
  }

  function openAnchor(attributes: Attributes): void {
    const dateText = attributes.add_date ?? attributes.time_added;
    // Links in a note, and those of an ordinary web page, are not bookmarks.
    const isBookmark =
      previousElementName === 'dt' || dateText !== undefined || (hasExportSignature && textTarget !== 'note');
    if (!isBookmark || attributes.href === undefined) return;
    bookmark = createRawBookmark(chunkOffset, {
      url: attributes.href,
      note: attributes.description ?? '',
      tagNames: attributes.tags ? parseTagNames(attributes.tags) : [],
      folderNames: folderStack.at(-1) ?? [],
      dateText: dateText ?? '',
    });
    bookmarks.push(bookmark);
    heading = null;
    textTarget = 'title';
  }

  const isList = (name: string): boolean =>
    name === 'dl' || ((name === 'ul' || name === 'ol') && textTarget !== 'note');

  const parser = new BookmarkParser({
    onopentag(name, attributes) {
      if (BOUNDARY_ELEMENTS.has(name)) textTarget = name === 'dd' ? 'note' : null;
      if (name === 'a') openAnchor(attributes);
      else if (isList(name)) openList(name);
      else if (textTarget === 'note') {
        const isLineBreak = name === 'dd' || LINE_BREAK_ELEMENTS.has(name);
        if (bookmark && isLineBreak) bookmark.note += '\n';
      } else if (name === 'h1' || name === 'h3') {
        heading = { elementName: name, attributes, text: '' };
        bookmark = null;
        textTarget = 'heading';
      }
      previousElementName = name;
    },
    ontext(content) {
      if (textTarget === 'heading') {
        if (heading) heading.text += content;
      } else if (textTarget && bookmark) bookmark[textTarget] += content;
    },
    onclosetag(name) {
      if (isList(name)) {
        folderStack.pop();
        bookmark = null;
        textTarget = null;
      } else if (textTarget !== 'note' && (name === 'a' || name === heading?.elementName)) textTarget = null;
    },
  });

  for (const { 0: chunk, index } of text.matchAll(CHUNK_PATTERN)) {
    chunkOffset = index;
    parser.write(chunk.replace(LITERAL_BRACKET_PATTERN, '&lt;'));
    await yieldIfDue();
  }
  parser.end();
  return bookmarks;
}
