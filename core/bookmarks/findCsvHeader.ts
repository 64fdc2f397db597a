// Finds a table's header row, its delimiter and the columns that hold bookmark fields.
import Papa from 'papaparse';
import { foldText } from '../text/terms';

// As normalizeColumnName writes them, in order of preference.
const COLUMN_NAMES = {
  url: 'url link href uri address website'.split(' '),
  title: 'title name titel titre titulo titolo'.split(' '),
  note: 'note notes comment comments selection highlights description excerpt'.split(' '),
  tags: 'tags tag labels keywords'.split(' '),
  folder: 'folder folders collection category'.split(' '),
  date: `timeadded created timestamp createdat datecreated createddate dateadded adddate addedat added
    savedat datesaved saveddate date datum fecha`.split(/\s+/),
};
const KNOWN_NAMES = new Set(Object.values(COLUMN_NAMES).flat());
// The first one wins a tie. A tab leaves the URLs of a one-column table whole.
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 16_384;

export type CsvField = keyof typeof COLUMN_NAMES;

export interface CsvHeader {
  line: string;
  /** The index in the text at which `line` starts. */
  offset: number;
  delimiter: string;
  columnNames: string[];
}

/** "Time added (UTC)" becomes "timeadded". */
export function normalizeColumnName(cell: string): string {
  return foldText(cell).replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

export function getColumnIndexes({ columnNames }: CsvHeader, field: CsvField): number[] {
  return COLUMN_NAMES[field].map((name) => columnNames.indexOf(name)).filter((index) => index >= 0);
}

/** Zero unless the row can be a header. A lone "Link" or "Website" is the heading of a text list. */
function countKnownColumns(header: CsvHeader): number {
  const { columnNames } = header;
  const isHeader =
    columnNames.length > 1 ? getColumnIndexes(header, 'url').length > 0 : columnNames[0] === 'url';
  return isHeader ? columnNames.filter((name) => KNOWN_NAMES.has(name)).length : 0;
}

/** The row with a URL column and the most known column names. Titles and comments can precede it. */
export function findCsvHeader(text: string): CsvHeader | null {
  let bestHeader: CsvHeader | null = null;
  let bestCount = 0;
  for (const { 0: line, index: offset } of text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\n]+/g)) {
    if (line.includes('://')) continue;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const header = { line, offset, delimiter, columnNames: cells.map(normalizeColumnName) };
      const knownCount = countKnownColumns(header);
      if (knownCount > bestCount) [bestHeader, bestCount] = [header, knownCount];
    }
  }
  return bestHeader;
}
