// Lays markup out as plain text: whitespace collapses, and elements add the separators that they show as.
import type { MarkupHandler } from './parseMarkup';

/** In ascending precedence. Of adjacent separators, only the highest is written. */
const SEPARATORS = ['', ' ', '\t', '\n'] as const;
export type Separator = (typeof SEPARATORS)[number];

export type AppendText = (text: string) => void;

export function createTextHandler(
  appendText: AppendText,
  getSeparator: (elementName: string) => Separator,
): Required<Omit<MarkupHandler, 'isSkipped'>> {
  let pendingSeparator: Separator = '\n';

  function addSeparator(separator: Separator): void {
    if (SEPARATORS.indexOf(separator) > SEPARATORS.indexOf(pendingSeparator)) pendingSeparator = separator;
  }

  return {
    onOpen: (name) => addSeparator(getSeparator(name)),
    onClose: (name) => addSeparator(getSeparator(name)),
    onText(text) {
      const collapsedText = text.replace(/\s+/g, ' ');
      if (collapsedText.startsWith(' ')) addSeparator(' ');
      if (collapsedText.trim() === '') return;
      appendText(pendingSeparator + collapsedText.trim());
      pendingSeparator = collapsedText.endsWith(' ') ? ' ' : '';
    },
  };
}
