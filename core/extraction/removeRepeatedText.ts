// OCR of a PDF page reads its text layer a second time. This keeps only what the layer lacks.
import { matchWithinOneEdit } from '../search/editDistance';
import { createYieldPoint } from '../scheduling';
import { foldText } from '../text/terms';

const MIN_NEW_WORD_RATIO = 1 / 3;
// A shorter word, or a number, that differs by one character is usually another word and not a misreading.
const MISREADABLE_WORD_PATTERN = /^\D{5,}$/;

const getComparisonKey = (word: string): string => foldText(word).replace(/[^\p{L}\p{N}]/gu, '');
const splitWords = (text: string): string[] => text.match(/\S+/g) ?? [];

/** Returns the lines of `recognizedText` that are largely new, and the new words of its other lines. */
export async function removeRepeatedText(recognizedText: string, layerText: string): Promise<string> {
  const layerWords = splitWords(layerText).map(getComparisonKey);
  const joinedLayer = layerWords.join('');
  if (joinedLayer === '') return recognizedText;
  const layerKeys = new Set(layerWords);

  function isNewWord(word: string): boolean {
    const key = getComparisonKey(word);
    if (key === '' || layerKeys.has(key)) return false;
    // The two sources can disagree on where the spaces are.
    if (key.length >= 5 && joinedLayer.includes(key)) return false;
    return (
      !MISREADABLE_WORD_PATTERN.test(key) ||
      !layerWords.some((other) => matchWithinOneEdit(key, other) === 'word')
    );
  }

  const yieldIfDue = createYieldPoint();
  const lines: string[] = [];
  for (const line of recognizedText.split('\n')) {
    const words = splitWords(line);
    const newWords = joinedLayer.includes(getComparisonKey(line)) ? [] : words.filter(isNewWord);
    if (newWords.length > 0)
      lines.push(
        newWords.length > words.length * MIN_NEW_WORD_RATIO && newWords.length > 1
          ? line
          : newWords.join(' '),
      );
    await yieldIfDue();
  }
  return lines.join('\n');
}
