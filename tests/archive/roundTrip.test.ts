// Export, delete all and restore give back the same library.
import fc from 'fast-check';
import { acceptSuggestions, dismissSuggestion, writeSuggestions } from '../../core/ai/suggestions';
import { importFile, importFiles } from '../../core/archive/importFile';
import { removeFromBundle, renameBundle } from '../../core/bundles/editBundle';
import { captureShare } from '../../core/capture/captureShare';
import { findRowIds } from '../../core/db/rowIds';
import { deleteItems } from '../../core/items/deleteItems';
import { prepareItemText, writeItemTexts } from '../../core/items/itemText';
import { moveToLibrary } from '../../core/items/moveItems';
import { updateItem } from '../../core/items/updateItem';
import { BARCODE_FORMATS, EXTRACTION_REASONS, SORT_ORDERS, TAG_COLORS } from '../../core/models';
import { indexItemText } from '../../core/search/searchIndex';
import { deleteAllData } from '../../core/storage/deleteAllData';
import { setTagColor } from '../../core/tags/manageTags';
import { addTags } from '../../core/tags/tagItems';
import { listTags } from '../../core/tags/tagRows';
import { assertInvariants } from '../support/invariants';
import { closeTestCores, openTestCore, PNG_SIGNATURE, type TestCore } from '../support/testCore';
import { exportLibrary } from './archiveSupport';
import { readLibrarySnapshot } from './librarySnapshot';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 30 }),
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.constantFrom(
    'Receipt',
    'receipt',
    '../../x',
    'CON',
    '<b>"a" & b</b>',
    'a\r\nb\u2028',
    '\ufeffa',
    '__proto__',
  ),
);
const tagNameArbitrary = fc.constantFrom('travel', 'café', 'c++', '日本', 'to read', '2027', 'constructor');
const fileArbitrary = fc.record({
  name: fc.option(
    fc.tuple(textArbitrary, fc.constantFrom('', '.txt', '.PDF')).map((parts) => parts.join('')),
  ),
  signature: fc.constantFrom(
    Buffer.alloc(0),
    PNG_SIGNATURE,
    Buffer.from('%PDF-1.7'),
    Buffer.from('PK\x03\x04'),
  ),
  content: fc.uint8Array({ maxLength: 200 }),
  repeatCount: fc.constantFrom(1, 1, 20_000),
});
const editArbitrary = fc.record({
  title: fc.option(textArbitrary, { nil: undefined, freq: 2 }),
  note: fc.option(textArbitrary, { nil: undefined }),
  tagNames: fc.array(fc.oneof(tagNameArbitrary, textArbitrary), { maxLength: 4 }),
  suggestions: fc.array(
    fc.record({
      tag: tagNameArbitrary,
      confidence: fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
      decision: fc.constantFrom('pending', 'accept', 'dismiss'),
    }),
    { maxLength: 3 },
  ),
  extraction: fc.option(
    fc.record({
      state: fc.constantFrom('done', 'failed', 'n/a'),
      reason: fc.option(fc.constantFrom(...EXTRACTION_REASONS)),
      body: fc.option(textArbitrary),
      barcodes: fc.array(
        fc.record({
          format: fc.constantFrom(...BARCODE_FORMATS),
          payload: textArbitrary,
          isLossless: fc.boolean(),
        }),
        { maxLength: 2 },
      ),
    }),
  ),
  action: fc.constantFrom('none', 'none', 'none', 'move', 'ungroup', 'delete'),
});
const shareArbitrary = fc.record({
  text: fc.oneof(
    textArbitrary,
    fc.array(fc.webUrl({ withQueryParameters: true }), { maxLength: 2 }).map((urls) => urls.join('\n')),
  ),
  sourceApp: fc.option(textArbitrary),
  files: fc.array(fileArbitrary, { maxLength: 3 }),
  // Equal, backdated and future times make the list order differ from the order of creation times.
  createdAt: fc.oneof(fc.constant(1.7e12), fc.integer({ min: 0, max: 5e12 })),
  bundleTitle: fc.option(textArbitrary, { freq: 2 }),
  edits: fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
});

async function applyEdit({ context }: TestCore, item, edit) {
  const { extraction, suggestions, action } = edit;
  await updateItem(context, item.id, edit);
  await addTags(context, [item.id], edit.tagNames);
  await context.database.runWrite(async (sql) => {
    const [rowId] = await findRowIds(sql, 'item', [item.id]);
    await writeSuggestions(sql, rowId, suggestions);
    if (!extraction || item.kind === 'text') return;
    await writeItemTexts(sql, [{ rowId, text: await prepareItemText(extraction) }]);
    const statement = 'UPDATE item SET extraction_state = ?, extraction_reason = ? WHERE id = ?';
    await sql.runStatement(statement, extraction.state, extraction.reason, rowId);
    await indexItemText(sql, [rowId]);
  });
  for (const { tag, decision } of suggestions) {
    if (decision === 'accept') await acceptSuggestions(context, [item.id], [tag]);
    if (decision === 'dismiss') await dismissSuggestion(context, [item.id], tag);
  }
  await { move: moveToLibrary, ungroup: removeFromBundle, delete: deleteItems }[action]?.(context, [item.id]);
}

async function createLibrary(core: TestCore, shares, colors) {
  for (const { text, sourceApp, createdAt, bundleTitle, edits, ...share } of shares) {
    const files = share.files.map(({ name, signature, content, repeatCount }) =>
      core.createSharedFile(name, Buffer.concat([signature, ...Array(repeatCount).fill(content)])),
    );
    const { items } = await captureShare(core.context, { text, sourceApp, files }, { createdAt });
    if (items[0]?.bundleId && bundleTitle) await renameBundle(core.context, items[0].bundleId, bundleTitle);
    for (const [index, item] of items.slice(0, edits.length).entries())
      await applyEdit(core, item, edits[index]);
  }
  for (const [index, { id }] of (await listTags(core.context)).slice(0, colors.length).entries())
    await setTagColor(core.context, id, colors[index]);
}

async function readState(core: TestCore) {
  return {
    ...(await readLibrarySnapshot(core.context)),
    titlesBySortOrder: await Promise.all(SORT_ORDERS.map((sortOrder) => core.listTitles({}, sortOrder))),
  };
}

test('export, delete all and restore give back the same library, and a second restore changes nothing', async () => {
  const property = fc.asyncProperty(
    fc.array(shareArbitrary, { maxLength: 5 }),
    fc.array(fc.constantFrom(...TAG_COLORS)),
    fc.option(fc.constant({ maxBytes: 30_000, maxFileCount: 2 }), { nil: undefined, freq: 2 }),
    fc.boolean(),
    async (shares, colors, partLimits, isRestoredAtOnce) => {
      const core = await openTestCore();
      await createLibrary(core, shares, colors);
      const expected = await readState(core);
      const { pickedFiles, itemCount } = await exportLibrary(core, { partLimits });
      const parts = pickedFiles.filter(({ mimeType }) => mimeType !== null).reverse();
      const externalFiles = pickedFiles.filter(({ mimeType }) => mimeType === null);
      expect(itemCount).toBe(expected.items.length);

      await deleteAllData(core.context);
      expect(await core.listTitles()).toEqual([]);
      if (isRestoredAtOnce) await importFiles(core.context, [...parts, ...externalFiles]);
      else for (const part of parts) await importFiles(core.context, [part, ...externalFiles]);
      expect(await readState(core)).toEqual(expected);
      await assertInvariants(core.context);

      for (const part of parts)
        expect(await importFile(core.context, part)).toMatchObject({ importedCount: 0, missingTitles: [] });
      expect(await readState(core)).toEqual(expected);
    },
  );
  await fc.assert(property.afterEach(closeTestCores), {
    seed: Number(process.env.PROPERTY_SEED ?? 7),
    numRuns: Number(process.env.PROPERTY_RUNS ?? 20),
    endOnFailure: true,
  });
});
