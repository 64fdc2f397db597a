// What every bookmark parser receives and returns.
import { UserFacingError } from '../errors';
import { normalizeLine, truncateText } from '../text/limits';

/** Await it in long loops. It yields to the event loop, and throws once the import is cancelled. */
export type YieldPoint = () => Promise<void>;

export interface BookmarkSource {
  /** The decoded file. Its only line break is "\n". */
  text: string;
  yieldIfDue: YieldPoint;
}

/** One entry as the file spells it. `url` can be empty or have any scheme. */
export interface RawBookmark {
  url: string;
  title: string;
  note: string;
  tagNames: readonly string[];
  /** Outermost first, without built-in folders. */
  folderNames: readonly string[];
  dateText: string;
  /** The index in `BookmarkSource.text` at which the entry starts. */
  offset: number;
}

const MAX_QUOTED_LENGTH = 60;

export function createRawBookmark(offset: number, fields: Partial<RawBookmark>): RawBookmark {
  return { url: '', title: '', note: '', tagNames: [], folderNames: [], dateText: '', offset, ...fields };
}

/** A refusal that names the line at `offset` and quotes `value`, which defaults to the rest of that line. */
export function createLineError(
  { text }: BookmarkSource,
  offset: number,
  explanation: string,
  value = text.slice(offset).split('\n', 1).join(),
): UserFacingError {
  const lineNumber = text.slice(0, offset).split('\n').length;
  const prefix = truncateText(value, MAX_QUOTED_LENGTH);
  const quotedValue = `“${normalizeLine(prefix)}${prefix === value ? '' : '…'}”`;
  return new UserFacingError(`Line ${lineNumber}: ${quotedValue} ${explanation}`);
}
