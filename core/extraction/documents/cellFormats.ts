// Writes a spreadsheet's stored numbers as the dates, times, percentages and codes that their styles show.
import { type Markup, parseMarkup } from '../markup/parseMarkup';
import { convertSerialDate } from './serialDates';

const MAX_DATE_SERIAL = 2_958_465;

/** Stand-ins for the built-in formats of ECMA-376 part 1, section 18.8.30, with their ids. */
const BUILT_IN_FORMATS = new Map(
  Object.entries({
    '0.00': [2, 4, 7, 8, 39, 40, 43, 44],
    '0%': [9],
    '0.00%': [10],
    'hh:mm': [18, 19, 20, 21, 32, 33],
    'yyyy-mm-dd': [14, 15, 16, 17, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58],
    'yyyy-mm-dd hh:mm': [22],
  }).flatMap(([format, formatIds]) => formatIds.map((formatId) => [String(formatId), format] as const)),
);

/** The number format of each cell style, without its literal text, colours and currency. */
export async function readCellFormats(stylesXml: Markup): Promise<string[]> {
  const formatsById = new Map<string | undefined, string>(BUILT_IN_FORMATS);
  const formats: string[] = [];
  await parseMarkup(stylesXml, 'xml', {
    isSkipped: (name) => name === 'cellStyleXfs' || name === 'dxfs',
    onOpen(name, { numFmtId, formatCode = '' }) {
      if (name === 'numFmt')
        formatsById.set(numFmtId, formatCode.replace(/"[^"]*"|\[[^[\]]*\]|[\\_*].|;.*/g, '').toLowerCase());
      if (name === 'xf') formats.push(formatsById.get(numFmtId) ?? '');
    },
  });
  return formats;
}

/** Fifteen digits is Excel's precision; the stored form of 1.1 can be 1.1000000000000001. */
const roundToPrecision = (value: number): number => Number(value.toPrecision(15));

/** Excel rounds the decimal value half away from zero: 1.005 shows as 1.01, where toFixed gives 1.00. */
function formatDecimal(value: number, format: string): string {
  const decimalCount = /\.(0{1,15})(?![0#e,])/.exec(format)?.[1]?.length;
  if (!decimalCount) return String(roundToPrecision(value));
  const scale = 10 ** decimalCount;
  return ((Math.sign(value) * Math.round(roundToPrecision(Math.abs(value) * scale))) / scale).toFixed(
    decimalCount,
  );
}

export function formatCellNumber(storedValue: string, format: string, isDate1904: boolean): string {
  const value = Number(storedValue);
  if (storedValue.trim() === '' || !Number.isFinite(value)) return storedValue;
  // Beside a digit placeholder, letters are an unquoted unit, as in "0.00 chf".
  const isNumeric = /[#0]/.test(format.replace(/s\.0+/, ''));
  const hasDate = /[dy]/.test(format);
  const hasTime = format.includes('h');
  if (!isNumeric && (hasDate || hasTime) && value >= 0 && value <= MAX_DATE_SERIAL) {
    const timestamp = new Date(convertSerialDate(value, isDate1904)).toISOString().replace('T', ' ');
    return timestamp.slice(hasDate ? 0 : 11, hasTime ? 16 : 10);
  }
  if (format.includes('%')) return `${formatDecimal(value * 100, format)}%`;
  if (/^\d+$/.test(storedValue) && !format.includes('.0'))
    return storedValue.padStart(/^0+$/.test(format) ? format.length : 0, '0');
  return formatDecimal(value, format);
}
