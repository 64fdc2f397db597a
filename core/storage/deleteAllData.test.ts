import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { assertInvariants } from '../../tests/support/invariants';
import {
  createDeferred,
  createTemporaryDirectory,
  openTestCore,
  PNG_SIGNATURE,
} from '../../tests/support/testCore';
import { getAiSettings, saveAiSettings } from '../ai/aiSettings';
import { readApiKey } from '../ai/keyStore';
import { exportArchive } from '../archive/exportArchive';
import { runStartupMaintenance } from '../startupMaintenance';
import { getPreference } from '../preferences';
import { addTags } from '../tags/tagItems';
import { getDataCounts } from './dataCounts';
import { deleteAllData } from './deleteAllData';

test('removes rows, files, caches, the inbox, preferences and the key, and the app works at once', async () => {
  const inboxPath = createTemporaryDirectory();
  const core = await openTestCore({ shareTarget: { inboxDirectory: pathToFileURL(inboxPath).href } });
  const { context, dataDirectory } = core;
  await addTags(context, [(await core.captureFile('confidential.png', PNG_SIGNATURE)).id], ['confidential']);
  await core.runJobs();
  await exportArchive(context);
  await saveAiSettings(context, { provider: 'openai', apiKey: 'key' });
  mkdirSync(join(inboxPath, 'inbox'));
  writeFileSync(join(inboxPath, 'tags.json'), '[]');
  const listener = jest.fn();
  context.events.subscribe(listener);
  expect(await getDataCounts(context)).toEqual({ itemCount: 1, fileCount: 1, tagCount: 1, hasApiKey: true });

  await deleteAllData(context);

  expect(await getDataCounts(context)).toEqual({ itemCount: 0, fileCount: 0, tagCount: 0, hasApiKey: false });
  expect([...core.listStoredFiles(), ...readdirSync(inboxPath)]).toEqual([]);
  for (const name of readdirSync(dataDirectory).filter((entry) => entry.startsWith('tagnook.db')))
    expect(readFileSync(join(dataDirectory, name)).includes('confidential')).toBe(false);
  expect(await readApiKey(context.services.secrets)).toBeNull();
  expect(await getAiSettings(context)).toMatchObject({ provider: 'off' });
  expect(getPreference(context, 'lastExportAt')).toBeNull();
  expect(listener).toHaveBeenCalledWith({ type: 'reset' });
  await core.captureText('Fresh start');
  expect(await core.listTitles({ text: 'fresh' })).toEqual(['Fresh start']);
});

test('a job that is running leaves nothing behind', async () => {
  const core = await openTestCore();
  const [started, deleted] = [createDeferred(), createDeferred()];
  core.context.services.images.recognizeText = async () => {
    started.resolve();
    await deleted.promise;
    return 'boarding pass';
  };
  await core.captureFile('pass.png', PNG_SIGNATURE);
  const jobs = core.runJobs();
  await started.promise;

  await deleteAllData(core.context);
  await core.captureText('Fresh start');
  deleted.resolve();
  await jobs;

  expect(await core.listTitles({ text: 'boarding' })).toEqual([]);
  expect(core.listStoredFiles()).toEqual([]);
  await assertInvariants(core.context);
});

test('a key that cannot be deleted is reported, and does not keep the files', async () => {
  const core = await openTestCore();
  await core.captureFile('a.txt', 'content');
  jest
    .spyOn(core.context.services.secrets, 'deleteSecret')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(deleteAllData(core.context)).rejects.toThrow('Some data couldn’t be deleted');
  expect(core.listStoredFiles()).toEqual([]);
});

test('files that remain are reported, and removed at the next start', async () => {
  const core = await openTestCore();
  await core.captureFile('a.txt', 'content');
  const spy = jest.spyOn(core.context.services.files, 'deletePath').mockRejectedValue(new Error('EIO'));
  await expect(deleteAllData(core.context)).rejects.toThrow('Some data couldn’t be deleted');
  expect(core.listStoredFiles()).toContainEqual(expect.stringMatching(/original\.txt$/));
  spy.mockRestore();
  await runStartupMaintenance(core.context);
  expect(core.listStoredFiles()).toEqual([]);
});
