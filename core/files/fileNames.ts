// Names a file after its item's title, in a form that every common file system accepts.
import type { Item } from '../models';
import { normalizeLine, truncateText } from '../text/limits';

// Both keep a name under 255 bytes of UTF-8, with room for an extension and a counter.
const MAX_ASCII_STEM_LENGTH = 200;
const MAX_STEM_LENGTH = 57;
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Lowercase and without the dot. */
export function getExtension(fileName: string): string | null {
  return /\.([a-z0-9]{1,10})$/i.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

/** `suffix` is empty or starts with the dot. */
function getPortableFileName({ title, uri }: Pick<Item, 'title' | 'uri'>): {
  stem: string;
  suffix: string;
} {
  const extension = getExtension(uri);
  const hasExtension = extension !== null && getExtension(title) === extension;
  const fullName = extension === null || hasExtension ? title : `${title}.${extension}`;
  const stemLength = extension === null ? fullName.length : fullName.lastIndexOf('.');
  const fullStem = normalizeLine(fullName.slice(0, stemLength).replace(RESERVED_CHARACTER_PATTERN, ' '));
  const stem = truncateText(fullStem, /^[ -~]*$/.test(fullStem) ? MAX_ASCII_STEM_LENGTH : MAX_STEM_LENGTH)
    .replace(/\.{2,}/g, '.')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
  return { stem: stem || 'Untitled', suffix: fullName.slice(stemLength) };
}

/** Returns a function that numbers repeated names, as in "Receipt (2).pdf". Letter case is ignored. */
export function createFileNameAllocator(): (item: Pick<Item, 'title' | 'uri'>) => string {
  const lastNumberByName = new Map<string, number>();
  return (item) => {
    const { stem, suffix } = getPortableFileName(item);
    const baseKey = `${stem}${suffix}`.toLowerCase();
    let number = lastNumberByName.get(baseKey) ?? 1;
    let fileName = `${stem}${suffix}`;
    while (lastNumberByName.has(fileName.toLowerCase())) fileName = `${stem} (${++number})${suffix}`;
    lastNumberByName.set(fileName.toLowerCase(), 1).set(baseKey, number);
    return fileName;
  };
}
