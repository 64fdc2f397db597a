// Maps a suggested name to a known one that differs only in case, accents or separators.
import { foldText } from '../text/terms';

// A leading separator is part of the name (".net"), and one between digits is part of the number ("1.5").
const SEPARATOR_PATTERN = /(?!^)[\s_./:'’·・\u2010-\u2015-]+/g;

function getSpellingKey(name: string): string {
  return foldText(name)
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(/(\d )(?=\d)| /g, '$1');
}

/** An exact match wins, then the first of `knownNames`. A name without a match becomes known itself. */
export function createTagNameMatcher(knownNames: readonly string[]): (name: string) => string {
  const exactNames = new Set(knownNames);
  const namesByKey = new Map([...knownNames].reverse().map((name) => [getSpellingKey(name), name]));
  return (name) => {
    if (exactNames.has(name)) return name;
    const key = getSpellingKey(name);
    const knownName = namesByKey.get(key) ?? name;
    namesByKey.set(key, knownName);
    return knownName;
  };
}
