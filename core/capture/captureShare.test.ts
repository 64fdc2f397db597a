import { existsSync, readFileSync } from 'node:fs';
import { assertInvariants } from '../../tests/support/invariants';
import { createUrlList, openTestCore, PNG_SIGNATURE, type TestCore } from '../../tests/support/testCore';
import { UserFacingError } from '../errors';
import { setPreference } from '../preferences';
import { countQueueEntries } from '../search/resultCounts';
import { deleteAllData } from '../storage/deleteAllData';
import { captureShare } from './captureShare';

const PAGE_URL = 'https://example.com/recipes/17';
const MISSING_FILE = {
  uri: 'file:///missing/gone.pdf',
  name: 'gone.pdf',
  mimeType: null,
  isTemporary: false,
};

let core: TestCore;
beforeEach(async () => {
  core = await openTestCore();
});

const readStoredText = async (itemId) => readFileSync(new URL((await core.getItem(itemId)).fileUri), 'utf8');

describe('text', () => {
  test('queues a link under its URL, with the subject and the sentence in the note, and no request', async () => {
    const items = await core.captureItems({
      text: `Try this ${PAGE_URL}`,
      subject: 'Bean stew',
      sourceApp: 'Chrome',
    });
    expect(items).toMatchObject([
      {
        kind: 'link',
        uri: PAGE_URL,
        title: PAGE_URL,
        note: 'Bean stew\nTry this',
        sourceApp: 'Chrome',
        status: 'queued',
        bundleId: null,
        extractionState: 'pending',
      },
    ]);
    expect(await core.listTitles({ text: 'stew recipes' })).toEqual([PAGE_URL]);
    expect(core.network.requests).toEqual([]);
  });

  test.each([
    [{ text: `Bean stew ${PAGE_URL}`, subject: 'Bean stew' }, 'Bean stew'],
    [{ text: PAGE_URL, subject: PAGE_URL }, ''],
    [{ text: ' ', subject: PAGE_URL }, ''],
  ])('does not repeat the subject of %j', async (share, note) => {
    expect(await core.captureItems(share)).toMatchObject([{ uri: PAGE_URL, note }]);
  });

  test('keeps a subject that is too long for a note as a text item', async () => {
    const subject = 'word '.repeat(500).trim();
    const [, textItem] = await core.captureItems({ text: PAGE_URL, subject });
    expect(await core.getItem(textItem.id)).toMatchObject({ kind: 'text', extractedText: subject });
  });

  test('keeps a long URL whole and cuts only its title', async () => {
    const uri = `${PAGE_URL}?token=${'a'.repeat(3000)}`;
    expect(await core.captureText(uri)).toMatchObject({ uri, title: uri.slice(0, 200) });
  });

  test('keeps prose whole, titled with its first line and searchable at once', async () => {
    const text = `\n  Packing list\r\n${'socks and shirts\n'.repeat(5000)}passport ${PAGE_URL}\n`;
    const { id } = await core.captureText(text);
    expect(await core.getItem(id)).toMatchObject({
      kind: 'text',
      extractedText: text,
      extractionState: 'done',
    });
    expect(await core.listTitles({ text: 'passport' })).toEqual(['Packing list']);
  });

  test.each(['007', '1e3', 'null', '{"a": [1]}', `'); DROP TABLE item; --`])(
    'stores the title %s as text',
    async (text) => {
      expect((await core.captureText(text)).title).toBe(text);
    },
  );

  test('keeps the text after a NUL or an unpaired surrogate', async () => {
    const { id } = await core.captureText('door\0 code\ud83d 4821 😀');
    expect((await core.getItem(id)).extractedText).toBe('door code 4821 😀');
  });

  test.each([{}, { text: ' \n', subject: '', files: [] }])('saves nothing for %j', async (share) => {
    expect(await captureShare(core.context, share)).toEqual({ items: [], failures: [] });
  });

  test('enqueues no page job while page titles are off', async () => {
    setPreference(core.context, 'fetchPageTitles', false);
    expect(await core.captureText(PAGE_URL)).toMatchObject({
      extractionState: 'n/a',
      extractionReason: 'page_fetch_off',
    });
    expect(await core.queryColumn('SELECT type FROM job')).toEqual([]);
  });
});

describe('files', () => {
  test('bundles the entries of one share in their order', async () => {
    const files = [
      core.createSharedFile('Ticket.pdf', '%PDF-1.7'),
      core.createSharedFile('Map.png', PNG_SIGNATURE),
    ];
    const items = await core.captureItems({ files, text: PAGE_URL });
    expect(items.map(({ kind }) => kind)).toEqual(['pdf', 'image', 'link']);
    expect(await core.listTitles({ scope: 'queued' })).toEqual(['Ticket.pdf +2']);
    expect(await countQueueEntries(core.context)).toBe(1);
    await assertInvariants(core.context);
  });

  test('stores two files of the same name apart', async () => {
    const items = await core.captureItems({
      files: ['first', 'second'].map((content) => core.createSharedFile('PHOTO.jpg', content)),
    });
    expect(items.map(({ title }) => title)).toEqual(['PHOTO.jpg', 'PHOTO.jpg']);
    expect(await Promise.all(items.map(({ id }) => readStoredText(id)))).toEqual(['first', 'second']);
  });

  test.each([
    [null, 'Image.png'],
    ['  ', 'Image.png'],
    ['Übergabe Zähler.png'.normalize('NFD'), 'Übergabe Zähler.png'],
    ['../../tagnook.db', '../../tagnook.db'],
    ['100% #1?.png', '100% #1?.png'],
    ['two\nlines.png', 'two lines.png'],
  ])('titles a file named %j as %j, and never uses the name as a path', async (name, title) => {
    const item = await core.captureFile(name, PNG_SIGNATURE);
    expect(item).toMatchObject({ kind: 'image', title, sizeBytes: 8, uri: `items/${item.id}/original.png` });
    expect(core.listStoredFiles()).toEqual([`documents/${item.uri}`]);
  });

  test('keeps a name that is too long for a title in the note', async () => {
    const name = `${'a'.repeat(240)}.txt`;
    expect(await core.captureFile(name, '')).toMatchObject({
      title: 'a'.repeat(200),
      note: name,
      sizeBytes: 0,
    });
  });

  test('removes a temporary copy and leaves the sender’s file', async () => {
    const files = [
      core.createSharedFile('a.txt', 'a'),
      { ...core.createSharedFile('b.txt', 'b'), isTemporary: true },
    ];
    await core.captureItems({ files });
    expect(files.map(({ uri }) => existsSync(new URL(uri)))).toEqual([true, false]);
  });
});

describe('failures and limits', () => {
  test('saves the readable entries and names the others', async () => {
    const { items, failures } = await captureShare(core.context, {
      files: [MISSING_FILE, core.createSharedFile('a.txt', 'a')],
      unreadableNames: [null],
    });
    expect(items).toMatchObject([{ title: 'a.txt', bundleId: null }]);
    expect(failures).toEqual([
      { name: null, reason: 'unreadable' },
      { name: 'gone.pdf', reason: 'unreadable' },
    ]);
    await assertInvariants(core.context);
  });

  test('leaves nothing when every entry fails', async () => {
    expect(await captureShare(core.context, { files: [MISSING_FILE] })).toMatchObject({
      items: [],
      failures: [{ name: 'gone.pdf' }],
    });
    await assertInvariants(core.context);
  });

  test('removes the copy that filled the disk before it commits the other entries', async () => {
    core.fillDiskDuringNextCopy();
    const result = await captureShare(
      core.context,
      { files: [core.createSharedFile('film.mp4', 'video')], text: PAGE_URL },
      { onInsert: async () => expect(core.listStoredFiles()).toEqual([]) },
    );
    expect(result).toMatchObject({
      items: [{ uri: PAGE_URL }],
      failures: [{ name: 'film.mp4', reason: 'disk_full' }],
    });
  });

  test('reports a full disk at the commit, and keeps no row or file', async () => {
    const capture = captureShare(
      core.context,
      { files: [core.createSharedFile('a.txt', 'a')] },
      { onInsert: () => Promise.reject(new Error('database or disk is full')) },
    );
    await expect(capture).rejects.toThrow('Your phone is out of storage. Nothing was saved.');
    expect(await core.listTitles()).toEqual([]);
    await assertInvariants(core.context);
  });

  test('commits no row when all data is deleted after its file was stored', async () => {
    const { files } = core.context.services;
    const { moveFile } = files;
    jest.spyOn(files, 'moveFile').mockImplementation(async (sourceUri, targetUri) => {
      await moveFile(sourceUri, targetUri);
      await deleteAllData(core.context);
    });
    await expect(core.captureFile('a.txt', 'a')).rejects.toThrow('reservedCount=0');
    expect(await core.listTitles()).toEqual([]);
  });

  test('takes 500 entries and refuses 501 with the count', async () => {
    const text = createUrlList(500);
    const refusal = core.captureItems({ text, files: [core.createSharedFile('a.txt', 'a')] });
    await expect(refusal).rejects.toThrow(UserFacingError);
    await expect(refusal).rejects.toThrow('501 items');
    expect(core.listStoredFiles()).toEqual([]);
    await core.captureItems({ text });
    expect(await core.listTitles()).toEqual(['https://example.com/0 +499']);
  });

  test('keeps concurrent shares apart', async () => {
    const captureBundle = (name) =>
      core.captureItems({ files: [1, 2].map((index) => core.createSharedFile(`${name}${index}`, name)) });
    await Promise.all(['a', 'b', 'c'].map(captureBundle));
    expect(await core.listTitles({}, 'title')).toEqual(['a1 +1', 'b1 +1', 'c1 +1']);
    await assertInvariants(core.context);
  });

  test('lists the latest capture first after the clock was set back', async () => {
    await captureShare(core.context, { text: 'first' }, { createdAt: Date.UTC(2030, 0) });
    await captureShare(core.context, { text: 'second' }, { createdAt: Date.UTC(2020, 0) });
    expect(await core.listTitles({}, 'newest')).toEqual(['second', 'first']);
  });
});
