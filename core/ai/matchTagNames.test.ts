import { createTagNameMatcher } from './matchTagNames';

test.each([
  ['cafe', 'café'],
  ['résumé', 'resume'],
  ['road trip', 'road-trip'],
  ['roadtrip', 'road_trip'],
  ['to–do', 'todo'],
  ['nodejs', 'node.js'],
  ['ui ux', 'ui/ux'],
  ['tax-2026', 'tax 2026'],
  ['2026/27', '2026-27'],
  ['strasse', 'straße'],
])('%j becomes the existing tag %j', (name, existingName) => {
  expect(createTagNameMatcher(['other', existingName])(name)).toBe(existingName);
});

test.each([
  ['c', 'c++'],
  ['c#', 'c'],
  ['net', '.net'],
  ['ios 15', 'ios 1.5'],
  ['🍕', '🍔'],
  ['がき', 'かき'],
])('%j stays distinct from %j', (name, existingName) => {
  expect(createTagNameMatcher([existingName])(name)).toBe(name);
});

test('an exact match wins, and then the first known name', () => {
  const matchTagName = createTagNameMatcher(['to-do', 'todo']);
  expect(['todo', 'to do'].map(matchTagName)).toEqual(['todo', 'to-do']);
});

test('two spellings of a new name become the first one', () => {
  expect(['e-mail', 'email'].map(createTagNameMatcher([]))).toEqual(['e-mail', 'e-mail']);
});
