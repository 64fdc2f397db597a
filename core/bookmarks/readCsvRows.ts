// Splits the text below a header into rows, a chunk at a time.
import Papa from 'papaparse';
import { type BookmarkSource, createLineError } from './bookmarkSource';
import type { CsvHeader } from './findCsvHeader';

interface CsvRow {
  cells: string[];
  /** The index in the text at which the row starts. */
  offset: number;
}

const CHUNK_LENGTH = 8192;

/** In `a, "b, c"`, a quote opens a cell only directly after the delimiter. The swap keeps every offset. */
function moveSpacesIntoQuotes(text: string, delimiter: string): string {
  return text.replace(
    new RegExp(`([${delimiter}])( +)"(?!"[^"${delimiter}\\n]|[${delimiter}\\n])`, 'g'),
    '$1"$2',
  );
}

export async function readCsvRows(
  source: BookmarkSource,
  { line, offset: headerOffset, delimiter }: CsvHeader,
  onRow: (row: CsvRow) => void,
): Promise<void> {
  const text = line.includes(`${delimiter} `) ? moveSpacesIntoQuotes(source.text, delimiter) : source.text;
  let offset = headerOffset + line.length + 1;
  let chunkLength = CHUNK_LENGTH;
  while (offset < text.length) {
    const chunkOffset = offset;
    const results: Papa.ParseStepResult<string[]>[] = [];
    // The chunk starts at the preceding line break: Papa drops a leading byte-order mark, which would shift offsets.
    Papa.parse<string[]>(text.slice(chunkOffset - 1, chunkOffset + chunkLength), {
      delimiter,
      newline: '\n',
      step: (result) => results.push(result),
    });
    // The last row can be incomplete, so the next chunk starts with it.
    if (chunkOffset + chunkLength < text.length) results.pop();
    for (const { data, errors, meta } of results) {
      if (errors.length > 0) {
        throw createLineError(
          source,
          offset,
          'has a quotation mark without its pair. Correct that line, or export the file again.',
        );
      }
      onRow({ cells: data.map((cell) => cell.trim()), offset });
      offset = chunkOffset - 1 + meta.cursor;
      await source.yieldIfDue();
    }
    chunkLength = offset === chunkOffset ? chunkLength * 2 : CHUNK_LENGTH;
  }
}
