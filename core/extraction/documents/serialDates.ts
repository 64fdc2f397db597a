// A spreadsheet stores a date as a count of days, with the time of day as the fraction.

const DAY_SECONDS = 86_400;

/** Epoch milliseconds. Rounding to whole seconds removes the error of the fraction. */
export function convertSerialDate(dayCount: number, isDate1904 = false): number {
  const epochMs = isDate1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return epochMs + Math.round(dayCount * DAY_SECONDS) * 1000;
}
