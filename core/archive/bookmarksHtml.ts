// Writes links in the Netscape bookmark format that browsers import.
import type { ItemRecord } from './archiveFormat';

// Chromium's importer decodes these entities and no numeric form of them.
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const BOOKMARKS_HEADER = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
<DT><H3>Tagnook</H3>
<DL><p>
`;

export const BOOKMARKS_FOOTER = '</DL><p>\n</DL><p>\n';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

export function formatBookmark({ url, title, note, tags, createdAt }: ItemRecord): string {
  const attributes = [
    `HREF="${escapeHtml(url ?? '')}"`,
    `ADD_DATE="${Math.floor(createdAt / 1000)}"`,
    ...(tags.length > 0 ? [`TAGS="${escapeHtml(tags.map(({ name }) => name).join())}"`] : []),
  ];
  const description = note === '' ? '' : `<DD>${escapeHtml(note)}\n`;
  return `<DT><A ${attributes.join(' ')}>${escapeHtml(title)}</A>\n${description}`;
}
