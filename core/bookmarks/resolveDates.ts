// Reads all dates of a file together, because one date such as 23/04/2021 settles the order for the others.
import { type BookmarkSource, createLineError, type RawBookmark } from './bookmarkSource';
import { type DateCandidates, parseDate } from './parseDate';

const MAX_DATE_LENGTH = 100;

/** Epoch milliseconds for each bookmark; null where the file gives no date. */
export async function resolveDates(
  source: BookmarkSource,
  bookmarks: readonly RawBookmark[],
): Promise<(number | null)[]> {
  const createDateError = ({ offset, dateText }: RawBookmark, problem: string): Error =>
    createLineError(
      source,
      offset,
      `${problem} Write it as year-month-day, such as 2024-12-31, or export the file again.`,
      dateText,
    );
  const dates: (DateCandidates | null)[] = [];
  let order: keyof DateCandidates | undefined;
  let firstAmbiguousBookmark: RawBookmark | undefined;
  for (const bookmark of bookmarks) {
    await source.yieldIfDue();
    const dateText = bookmark.dateText.trim().slice(0, MAX_DATE_LENGTH);
    // Text without a digit, such as "n/a", stands for a missing date.
    const date = /\p{Nd}/u.test(dateText) ? parseDate(dateText) : null;
    dates.push(date);
    if (!date || date.dayFirst === date.monthFirst) continue;
    const validOrders = (['dayFirst', 'monthFirst'] as const).filter((key) => !Number.isNaN(date[key]));
    if (validOrders.length === 0)
      throw createDateError(bookmark, 'isn’t a complete date that Tagnook can read.');
    if (order && !validOrders.includes(order)) {
      throw createDateError(bookmark, 'has its day and month in a different order from the dates above it.');
    }
    if (validOrders.length === 1) order = validOrders[0];
    else firstAmbiguousBookmark ??= bookmark;
  }
  if (firstAmbiguousBookmark && !order) {
    throw createDateError(firstAmbiguousBookmark, 'could have the day or the month first.');
  }
  // Browsers write zero or a negative number for an unknown date.
  return dates.map((date) => date?.[order ?? 'dayFirst'] ?? 0).map((time) => (time > 0 ? time : null));
}
