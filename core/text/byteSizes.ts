// Formats a byte count for people, in the binary units that LIMITS uses.

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  for (; value >= 999.5 && unitIndex < UNITS.length - 1; unitIndex++) value /= 1024;
  return `${Number(value.toFixed(value < 10 && unitIndex > 0 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
