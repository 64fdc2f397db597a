// Turns text into search terms: case and accents folded, codes split, unspaced scripts as bigrams.

/** Increment when the same text would give other index terms; the index is then rebuilt at start. */
export const NORMALIZER_VERSION = 1;

/** Letters that have no Unicode decomposition, with what people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '\u0649': '\u064a',
  '\u0629': '\u0647',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Latin, Hebrew and Arabic marks, the nukta, and invisible formatting characters.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\ufe00-\ufe0f\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
/** Thai, Lao, Burmese, Khmer, Hangul, kana and Han. */
export const UNSPACED_RUN_PATTERN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u1100-\u11ff\u3005\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3]+)/;
// "c#" and "c++" are words of their own, but "order#" is "order".
const WORD_PATTERN =
  /[a-z]#(?![\p{L}\p{N}])|[\p{L}\p{N}\p{M}]+(?:\+\+(?!\p{L}))?|\p{Regional_Indicator}{2}|\p{Extended_Pictographic}/gu;
const DIGIT_OR_LETTER_RUN_PATTERN = /\d+|[^\d+#]\D*/g;
const CAMEL_BOUNDARY_PATTERN = /\p{Ll}\p{M}*(?=\p{Lu})|\p{Lu}\p{M}*(?=\p{Lu}\p{M}*\p{Ll})/gu;
export const JOINER_PATTERN = /[-\u2010\u2011_'’]/g;
// Most chunks of Latin text: one word, with at most sentence punctuation after it.
const PLAIN_WORD_PATTERN = /^([A-Za-z][a-z]*)[.,:;!?]?$/;

export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/и\u0306/g, 'й')
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) & 15))
    .normalize('NFC');
}

function splitTerms(text: string, purpose: 'index' | 'query'): string[] {
  const terms: string[] = [];
  for (const [runIndex, run] of foldText(text).split(UNSPACED_RUN_PATTERN).entries()) {
    if (runIndex % 2 === 0) {
      for (const word of run.match(WORD_PATTERN) ?? []) {
        for (const term of word.match(DIGIT_OR_LETTER_RUN_PATTERN) ?? []) terms.push(term);
      }
      continue;
    }
    // The index also holds a run's last character alone, so that every character starts a term.
    const termCount = purpose === 'index' ? run.length : Math.max(1, run.length - 1);
    // NFD lets a partly typed Hangul syllable match as a prefix.
    for (let index = 0; index < termCount; index++) terms.push(run.slice(index, index + 2).normalize('NFD'));
  }
  return terms;
}

export function getQueryTerms(query: string): string[] {
  return [...new Set(splitTerms(query, 'query'))];
}

/**
 * The terms of text without whitespace: as written, split at camelCase boundaries, without joiners, and without
 * leading zeros. A term can occur twice.
 */
export function getChunkTerms(chunk: string): string[] {
  const plainWord = PLAIN_WORD_PATTERN.exec(chunk)?.[1];
  if (plainWord) return [plainWord.toLowerCase()];
  const spellings = [chunk, chunk.replace(CAMEL_BOUNDARY_PATTERN, '$& '), chunk.replace(JOINER_PATTERN, '')];
  return splitTerms([...new Set(spellings)].join(' '), 'index').flatMap((term) =>
    term.startsWith('0') ? [term, term.replace(/^0+(?=\d)/, '')] : term,
  );
}

export function getIndexTerms(text: string): string[] {
  return [...new Set([...new Set(text.match(/\S+/g))].flatMap(getChunkTerms))];
}

/** Makes the words of a URL readable. Escapes that are not UTF-8 stay as they are. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}
