// Estimates how many chips fit one line, so that a row needs no second layout pass.

const CHIP_SPACING = 18;
const OVERFLOW_LABEL_WIDTH = 26;

/** The width of 13-point Inter, slightly overestimated. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[ .,:'ijlft1r-]/.test(character)) width += 4.6;
    else width += character > '\u10ff' || /[mwMW]/.test(character) ? 13 : 8;
  }
  return width;
}

/** At least one chip is shown; it is truncated if it must be. */
export function countFittingChips(names: readonly string[], availableWidth: number): number {
  let usedWidth = 0;
  for (const [index, name] of names.entries()) {
    usedWidth += estimateTextWidth(name) + CHIP_SPACING;
    const reservedWidth = index < names.length - 1 ? OVERFLOW_LABEL_WIDTH : 0;
    if (usedWidth + reservedWidth > availableWidth) return Math.max(1, index);
  }
  return names.length;
}
