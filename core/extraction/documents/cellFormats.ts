// Writes a spreadsheet's stored numbers as the dates, times, percentages and codes that their styles show.
import { type Markup, parseMarkup } from '../markup/parseMarkup';

const DAY_MS = 86_400_000;
const MAX_DATE_SERIAL = 2_958_465;

/** Stands for the built-in formats of ECMA-376 part 1, section 18.8.30. */
function getBuiltInFormat(formatId: number): string {
  if ([2, 4, 7, 8, 39, 40, 43, 44].includes(formatId)) return '0.00';
  if (formatId === 9 || formatId === 10) return '0%';
  if (formatId === 22) return 'yyyy-mm-dd hh:mm';
  if (formatId >= 18 && formatId <= 21) return 'hh:mm';
  return (formatId >= 14 && formatId <= 17) || (formatId >= 27 && formatId <= 31) ? 'yyyy-mm-dd' : '';
}

/** The number format of each cell style, without its literal text, colours and currency. */
export async function readCellFormats(stylesXml: Markup): Promise<string[]> {
  const customFormats = new Map<string | undefined, string>();
  const formats: string[] = [];
  await parseMarkup(stylesXml, 'xml', {
    isSkipped: (name) => name === 'cellStyleXfs' || name === 'dxfs',
    onOpen(name, { numFmtId, formatCode = '' }) {
      if (name === 'numFmt')
        customFormats.set(numFmtId, formatCode.replace(/"[^"]*"|\[[^[\]]*\]|[\\_*].|;.*/g, '').toLowerCase());
      if (name === 'xf') formats.push(customFormats.get(numFmtId) ?? getBuiltInFormat(Number(numFmtId)));
    },
  });
  return formats;
}

export function formatCellNumber(storedValue: string, format: string, isDate1904: boolean): string {
  const value = Number(storedValue);
  if (storedValue.trim() === '' || !Number.isFinite(value)) return storedValue;
  const hasDate = /[dy]/.test(format);
  const hasTime = format.includes('h');
  if ((hasDate || hasTime) && value >= 0 && value <= MAX_DATE_SERIAL) {
    const epochMs = isDate1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
    const timestamp = new Date(epochMs + Math.round(value * DAY_MS)).toISOString().replace('T', ' ');
    return timestamp.slice(hasDate ? 0 : 11, hasTime ? 16 : 10);
  }
  // Fifteen digits is Excel's precision; the stored form of 1.1 can be 1.1000000000000001.
  if (format.includes('%')) return `${Number((value * 100).toPrecision(15))}%`;
  const decimalCount = /\.(0{1,15})(?![0#e,])/.exec(format)?.[1]?.length;
  if (decimalCount) return value.toFixed(decimalCount);
  if (/^\d+$/.test(storedValue)) return storedValue.padStart(/^0+$/.test(format) ? format.length : 0, '0');
  return String(Number(value.toPrecision(15)));
}
