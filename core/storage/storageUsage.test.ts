import { openTestCore, PNG_SIGNATURE } from '../../tests/support/testCore';
import { exportArchive } from '../archive/exportArchive';
import { addTags } from '../tags/tagItems';
import { getDataCounts } from './dataCounts';
import { measureStorageUsage } from './storageUsage';

test('measures each kind with its thumbnails, the index and the cache', async () => {
  const core = await openTestCore();
  await core.captureFile('photo.png', Buffer.concat([PNG_SIGNATURE], 1000));
  await core.captureFile('a.pdf', '%PDF-1.7'.padEnd(300));
  await core.captureFile('b.pdf', '%PDF-1.7'.padEnd(400));
  await core.runJobs();
  await addTags(core.context, await core.captureTexts('café', 'https://example.com/'), ['travel']);
  const [archive] = (await exportArchive(core.context)).files;
  const [databaseBytes] = await core.queryColumn(
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
  );

  expect(await measureStorageUsage(core.context)).toEqual({
    kinds: [
      // The test core's thumbnail is a copy of the image.
      { kind: 'image', itemCount: 1, sizeBytes: 2000 },
      { kind: 'pdf', itemCount: 2, sizeBytes: 700 },
      { kind: 'file', itemCount: 0, sizeBytes: 0 },
      { kind: 'link', itemCount: 1, sizeBytes: 40 },
      { kind: 'text', itemCount: 1, sizeBytes: 5 },
    ],
    indexBytes: databaseBytes - 45,
    cacheBytes: archive.sizeBytes,
    totalBytes: 2700 + databaseBytes + archive.sizeBytes,
  });
  expect(await getDataCounts(core.context)).toEqual({
    itemCount: 5,
    fileCount: 3,
    tagCount: 1,
    hasApiKey: false,
  });
});

test('stops when its signal is aborted', async () => {
  const core = await openTestCore();
  await core.captureText('note');
  await expect(measureStorageUsage(core.context, AbortSignal.abort())).rejects.toThrow('aborted');
});
