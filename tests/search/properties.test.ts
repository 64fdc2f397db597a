import fc from 'fast-check';
import { deleteItems } from '../../core/items/deleteItems';
import { SORT_ORDERS } from '../../core/models';
import * as queryPlan from '../../core/search/queryPlan';
import { highlightText } from '../../core/text/highlight';
import { getQueryTerms } from '../../core/text/terms';
import { closeTestCores } from '../support/testCore';
import { createScanChecker } from './bruteForce';
import { openSearchLibrary } from './searchLibrary';
import { createWasmSqlite } from './wasmSqlite';

const SEED = 4471;
const WORDS =
  `board boarding keyboard Boat pass passport Straße strand café Rechnung Stromrechnung tax taxi travel
  Wi-Fi INV4471 #004471 9988774471 myTicket c++ c# 酒店发票 한국어 счёт كتاب 🧾 AND NOT queued image t1`.split(
    /\s+/,
  );
const TAG_NAMES = ['travel', 'tax 2026', 'boats', 'gasrechnung', '酒店', 'queued'];
const SYNTAX_FRAGMENTS = [...'"\'*^:(){}[]-+#|%_?\\,; ', ' OR ', 'NEAR(', '\0', '\ud83d', '\u0301', '\u200d'];

const wordArbitrary = fc.constantFrom(...WORDS);
const createPhraseArbitrary = (word: fc.Arbitrary<string>, maxLength: number) =>
  fc.array(word, { maxLength }).map((words) => words.join(' '));
/** Gives `usualValue` three times out of four. */
const createRareArbitrary = <Value>(arbitrary: fc.Arbitrary<Value>, usualValue: Value) =>
  fc.oneof({ arbitrary: fc.constant(usualValue), weight: 3 }, arbitrary);

const noiseArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    wordArbitrary,
    fc.string({ unit: 'grapheme', maxLength: 2 }),
    fc.integer({ min: 0x80, max: 0x33ff }).map((code) => String.fromCharCode(code)),
  ),
  maxLength: 8,
});

const documentArbitrary = fc
  .record({
    title: createPhraseArbitrary(wordArbitrary, 3),
    note: createPhraseArbitrary(wordArbitrary, 2),
    body: fc.option(createPhraseArbitrary(wordArbitrary, 10), { nil: undefined }),
    barcode: createRareArbitrary(wordArbitrary, undefined),
    tags: fc.subarray(TAG_NAMES),
    kind: fc.constantFrom('image', 'pdf', 'text'),
    status: createRareArbitrary(fc.constant('queued'), 'library'),
    bundleTitle: createRareArbitrary(fc.constantFrom('Álbum', 'Pass', 'Zoo'), undefined),
  })
  .map((document) => ({
    ...document,
    bundleTitle: document.bundleTitle && `${document.bundleTitle} ${document.status}`,
  }));

const typedWordArbitrary = fc
  .tuple(wordArbitrary, fc.nat(5), fc.nat(3))
  .map(
    ([word, index, variant]) =>
      [word, word.slice(0, index + 1), word.slice(index), word.slice(0, index) + word.slice(index + 1)][
        variant
      ],
  );

const queryArbitrary = fc.record({
  text: fc.oneof({ arbitrary: createPhraseArbitrary(typedWordArbitrary, 3), weight: 6 }, noiseArbitrary),
  scope: fc.constantFrom('library', 'queued', 'all'),
  tagNames: createRareArbitrary(fc.subarray(TAG_NAMES, { maxLength: 2 }), []),
  excludedTagNames: createRareArbitrary(fc.subarray(TAG_NAMES, { maxLength: 2 }), []),
  isUntagged: createRareArbitrary(fc.boolean(), false),
  kinds: createRareArbitrary(fc.subarray(['image', 'pdf', 'link']), []),
  sortOrder: fc.constantFrom(...SORT_ORDERS),
  pageSize: fc.integer({ min: 1, max: 12 }),
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['better-sqlite3', () => ({})],
  ['SQLite 3.50', () => ({ sqlite: createWasmSqlite() })],
])('on %s', (_, createOverrides) => {
  test('every plan gives the rows and counts of a brute-force scan', async () => {
    const planQuery = jest.spyOn(queryPlan, 'planQuery');
    const plannedQueryArbitrary = fc.tuple(queryArbitrary, fc.nat(255), fc.integer({ min: 1, max: 50 }));
    let rowCount = 0;
    await fc.assert(
      fc
        .asyncProperty(
          fc.array(documentArbitrary, { maxLength: 40, size: 'max' }),
          fc.array(plannedQueryArbitrary, { maxLength: 60, size: 'max' }),
          async (documents, plannedQueries) => {
            const library = await openSearchLibrary(documents, createOverrides());
            const deletedIds = library.itemIds.filter((_, index) => index % 5 === 1);
            await deleteItems(library.context, deletedIds);
            const checkQuery = await createScanChecker(library, documents, deletedIds);
            for (const [query, probeMask, candidateLimit] of plannedQueries) {
              planQuery.mockImplementation(async (_, conditions) => ({
                probedConditions: conditions.filter((_, index) => probeMask & (1 << index)),
                mergedConditions: conditions.filter((_, index) => !(probeMask & (1 << index))),
                candidateLimit,
              }));
              rowCount += await checkQuery(query);
            }
          },
        )
        .afterEach(closeTestCores),
      { seed: SEED, numRuns: 12, endOnFailure: true },
    );
    expect(rowCount).toBeGreaterThan(300);
  });

  test('the planner gives the rows and counts of a brute-force scan on 2,000 items', async () => {
    const documents = fc.sample(documentArbitrary, { seed: SEED, numRuns: 2000 });
    const checkQuery = await createScanChecker(
      await openSearchLibrary(documents, createOverrides()),
      documents,
    );
    await fc.assert(
      fc.asyncProperty(
        queryArbitrary,
        async (query) => void (await checkQuery({ ...query, pageSize: 30 * query.pageSize })),
      ),
      { seed: SEED, numRuns: 25 },
    );
  });

  test('any text finds the item that holds it', async () => {
    // Stored text has no NUL or unpaired surrogate.
    const texts = fc
      .sample(noiseArbitrary, { seed: SEED, numRuns: 250 })
      .filter((text) => text.isWellFormed() && !text.includes('\0') && getQueryTerms(text).length > 0);
    const library = await openSearchLibrary(
      texts.map((body) => ({ body })),
      createOverrides(),
    );
    for (const [index, text] of texts.entries()) {
      const indexes = await library.findIndexes(text);
      // A full page can end before the item.
      expect({ text, isFound: indexes.includes(index) || indexes[49] < index }).toEqual({
        text,
        isFound: true,
      });
    }
  });
});

test('highlighted segments join to the text and split no surrogate pair', () => {
  fc.assert(
    fc.property(noiseArbitrary, noiseArbitrary, fc.boolean(), (first, second, isSubstring) => {
      const text = `${first} ${second}`.toWellFormed();
      const segments = highlightText(
        text,
        getQueryTerms(second).map((term) => ({ term, isSubstring })),
      );
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
      expect(segments.every((segment) => segment.text !== '' && segment.text.isWellFormed())).toBe(true);
    }),
    { seed: SEED, numRuns: 3000 },
  );
});
