// Dates as lists and details show them.
import dayjs from 'dayjs';

const RELATIVE_UNITS = [
  ['year', 'y'],
  ['month', 'mo'],
  ['day', 'd'],
  ['hour', 'h'],
  ['minute', 'm'],
] as const;

/** "now", "5m ago", "3d ago": short enough to leave a dense row to its title. */
export function formatRelativeDate(time: number, now = Date.now()): string {
  for (const [unit, suffix] of RELATIVE_UNITS) {
    const count = dayjs(now).diff(time, unit);
    if (count >= 1) return `${count}${suffix} ago`;
  }
  return 'now';
}

export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}
