// Keeps an edited text within a length limit by shortening what was inserted, never what was already there.
import { countCodePoints, truncateText } from '../core/text/limits';

export function limitTextEdit(previousText: string, editedText: string, maxLength: number): string {
  if (countCodePoints(editedText) <= maxLength) return editedText;
  const previous = [...previousText];
  const edited = [...editedText];
  let prefixLength = 0;
  while (prefixLength < previous.length && previous[prefixLength] === edited[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < previous.length &&
    previous.at(-1 - suffixLength) === edited.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  const suffixIndex = edited.length - suffixLength;
  return (
    truncateText(edited.slice(0, suffixIndex).join(''), maxLength - suffixLength) +
    edited.slice(suffixIndex).join('')
  );
}
