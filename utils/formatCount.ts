// Counts with their noun.

export function formatNumber(count: number): string {
  // The first use of Intl loads its locale data, for which a cold share should not wait.
  return count < 1000 ? String(count) : count.toLocaleString('en-US');
}

/** "1 item", "2,000 items". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}
