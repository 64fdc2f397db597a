// Reads one date as exporters, spreadsheets and people spell it. Hermes's Date.parse accepts little beyond ISO 8601.
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { groupByKey } from '../collections';
import { convertSerialDate } from '../extraction/documents/serialDates';

dayjs.extend(customParseFormat);

/** Epoch milliseconds for each order of day and month; NaN where the text is no date in that order. */
export interface DateCandidates {
  dayFirst: number;
  monthFirst: number;
}

const MINUTE_MS = 60_000;
const CHROMIUM_EPOCH = Date.UTC(1601, 0, 1);

// These match the output of normalizeDay.
const UNAMBIGUOUS_FORMATS = [
  'YYYY M DD',
  'YYYY M D',
  ...['MMM', 'MMMM'].flatMap((month) => [
    `D ${month} YYYY`,
    `${month} D YYYY`,
    `D ${month} YY`,
    `${month} D YY`,
    `YYYY ${month} DD`,
    `YYYY ${month} D`,
  ]),
];
// dayjs is slow for each format that it tries, so it gets only those with the text's shape.
const FORMATS_BY_SHAPE = groupByKey(UNAMBIGUOUS_FORMATS, (format) => format.replace(/\b(DD?|M|YY)\b/g, '0'));
const DAY_FIRST_FORMATS = ['D M YYYY', 'D M YY'];
const MONTH_FIRST_FORMATS = ['M D YYYY', 'M D YY'];

// The zone names of RFC 2822, and those of Central Europe.
const ZONE_HOURS: Record<string, number> = {
  cet: 1,
  cest: 2,
  est: -5,
  edt: -4,
  cst: -6,
  cdt: -5,
  mst: -7,
  mdt: -6,
  pst: -8,
  pdt: -7,
};
const TIME_PATTERN =
  /(?:t|:|\s(?:at\s)?)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?(?!\d)(?:\s?([ap])\.?m\.?)?\s?(?:z|utc?|gmt|([ecmp][sd]t|ces?t))?(?:([+-])(\d\d?):?(\d\d)?(?:\s[a-z]{3,4}$)?)?(?:\s\(.*\))?/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?(\d\d)(\d\d)(\d\d)(z|[+-]\d+)?)?$/;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([,.' ’])\d{3}(\1\d{3})+(?!\d)/;

/** The unit follows from the magnitude: each range covers the years in which bookmarks have existed. */
function convertNumberToTime(value: number): number {
  if (value >= 1e17) return value / 1e6;
  if (value >= 1e16) return CHROMIUM_EPOCH + value / 1000;
  if (value >= 1e14) return value / 1000;
  if (value >= 1e11) return value;
  if (value >= 30_000 && value < 80_000) return convertSerialDate(value);
  return value * 1000;
}

/** "thu, 04th sept. 2021" becomes "4 Sep 2021". The last number keeps its leading zero, since it can be a year. */
function normalizeDay(text: string): string {
  return text
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b|[,./\-年月日년월일]/g, ' ')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\b0(?=\d )/g, '')
    .replace(/[a-z]/, (letter) => letter.toUpperCase());
}

/** "4 Sep 2021" has the shape "0 MMM YYYY". */
function getDayShape(dayText: string): string {
  return dayText
    .replace(/[a-z]+/i, (monthName) => (monthName.length === 3 ? 'MMM' : 'MMMM'))
    .replace(/\d+/g, (digits) => (digits.length === 4 ? 'YYYY' : '0'));
}

/** Milliseconds from midnight UTC, for a match of TIME_PATTERN. */
function getTimeOfDay(match: RegExpExecArray): number {
  const [, hours, minutes, seconds = '0', meridiem, zoneName = '', sign, zoneHours, zoneMinutes = '0'] =
    match;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const offsetMinutes = sign
    ? Number(sign + zoneHours) * 60 + Number(sign + zoneMinutes)
    : (ZONE_HOURS[zoneName] ?? 0) * 60;
  return (
    (hour * 60 + Number(minutes) - offsetMinutes) * MINUTE_MS +
    Math.round(Number(seconds.replace(',', '.')) * 1000)
  );
}

function parseCalendarDate(text: string): DateCandidates {
  const timeMatch = TIME_PATTERN.exec(text);
  const dayText = normalizeDay(text.replace(TIME_PATTERN, ' '));
  const parseFormats = (formats: string[]): number => {
    const day = dayjs(dayText, formats, true);
    // The services export UTC. A day without a time is local, so that the app shows the same day.
    return timeMatch
      ? Date.UTC(day.year(), day.month(), day.date()) + getTimeOfDay(timeMatch)
      : day.valueOf();
  };
  if (/^\d\d? \d\d? \d+$/.test(dayText)) {
    return { dayFirst: parseFormats(DAY_FIRST_FORMATS), monthFirst: parseFormats(MONTH_FIRST_FORMATS) };
  }
  return createUnambiguousDate(
    parseFormats(FORMATS_BY_SHAPE.get(getDayShape(dayText)) ?? UNAMBIGUOUS_FORMATS),
  );
}

function createUnambiguousDate(time: number): DateCandidates {
  return { dayFirst: time, monthFirst: time };
}

export function parseDate(dateText: string): DateCandidates {
  // Fast path for the output of toISOString, which Raindrop writes. The round trip rejects an impossible day.
  if (dateText.endsWith('Z') && new Date(dateText).toJSON() === dateText) {
    return createUnambiguousDate(Date.parse(dateText));
  }
  const text = dateText
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^[\s']+/, '')
    .trimEnd()
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3 $4:$5:$6$7')
    .replace(/ ::$/, '');
  const numberText = text
    .replace(GROUPED_NUMBER_PATTERN, (digits) => digits.replace(/\D/g, ''))
    .replace(',', '.');
  // Four digits are a year without a day.
  if (/^(?!\d{4}$)-?\d+(\.\d+)?$/.test(numberText)) {
    return createUnambiguousDate(Math.floor(convertNumberToTime(Number(numberText))));
  }
  const candidates = parseCalendarDate(text);
  // The locales that write 04.03.2021 put the day first.
  const isDotted = /^\d\d?\. ?\d/.test(text) && !Number.isNaN(candidates.dayFirst);
  return isDotted ? { ...candidates, monthFirst: NaN } : candidates;
}
