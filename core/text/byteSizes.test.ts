import { formatBytes } from './byteSizes';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1023, '1 KB'],
  [1536, '1.5 KB'],
  [2 ** 20 - 1, '1 MB'],
  [50 * 2 ** 20, '50 MB'],
  [2.26 * 2 ** 30, '2.3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => expect(formatBytes(byteCount)).toBe(expected));
