import { openTestCore, PNG_SIGNATURE } from '../../tests/support/testCore';
import { getExtractionBacklog, retryExtraction } from './jobQueue';

test('jobs survive a restart, and the backlog counts files and links apart', async () => {
  const earlierCore = await openTestCore();
  await earlierCore.captureTexts('plain text', 'https://example.com');
  await earlierCore.captureFile('a.txt', 'warranty');
  await earlierCore.context.database.close();

  const core = await openTestCore({}, earlierCore.dataDirectory);
  expect(await getExtractionBacklog(core.context)).toEqual({ fileCount: 1, linkCount: 1 });
  core.network.setOnline(false);
  await core.runJobs();
  expect(await getExtractionBacklog(core.context)).toEqual({ fileCount: 0, linkCount: 1 });
  expect(await core.listTitles({ text: 'warranty' })).toEqual(['a.txt']);
});

test('"Try again" gives a failed item new attempts, and leaves a finished one alone', async () => {
  const core = await openTestCore();
  const recognizeText = jest.spyOn(core.context.services.images, 'recognizeText');
  recognizeText.mockRejectedValue(new Error('Injected failure'));
  const { id } = await core.captureFile('a.png', PNG_SIGNATURE);
  await core.runJobs();
  expect(await core.getItem(id)).toMatchObject({ extractionState: 'failed' });

  recognizeText.mockResolvedValue('boarding');
  await retryExtraction(core.context, id);
  expect(await core.getItem(id)).toMatchObject({ extractionState: 'pending', extractionReason: null });
  await core.runJobs();
  await retryExtraction(core.context, id);
  expect(await core.getItem(id)).toMatchObject({ extractionState: 'done', extractedText: 'boarding' });
});
