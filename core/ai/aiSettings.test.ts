import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FAKE_AI_KEY } from '../../dev/fakeAi';
import { openAiTestCore } from '../../tests/ai/aiTestCore';
import { runStartupMaintenance } from '../startupMaintenance';
import { deleteAllData } from '../storage/deleteAllData';
import { getAiSettings, saveAiSettings } from './aiSettings';
import { deleteApiKey, readApiKey, writeApiKey } from './keyStore';
import { testAiKey } from './testAiKey';

const CUSTOM_SETTINGS = { provider: 'custom', baseUrl: 'https://one.example/v1', model: 'local-model' };

let core;
let context;
beforeEach(async () => {
  core = await openAiTestCore();
  context = core.context;
});

async function expectNoConnection() {
  expect(await testAiKey(context)).toMatchObject({ outcome: 'not_configured' });
  expect(core.network.requests).toEqual([]);
}

test('AI is off at first launch', async () => {
  expect(await getAiSettings(context)).toMatchObject({
    provider: 'off',
    autoSort: false,
    keyState: 'missing',
  });
  await expectNoConnection();
});

test('the key is in no file, preference or settings object', async () => {
  const preferenceSpy = jest.spyOn(context.services.preferences, 'setValue');
  await core.enableAi({ apiKey: ` ${FAKE_AI_KEY}\n` });
  expect(await testAiKey(context)).toMatchObject({ outcome: 'suggestions' });
  const fileContents = readdirSync(core.dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join();
  expect([fileContents.includes('openai'), fileContents.includes(FAKE_AI_KEY)]).toEqual([true, false]);
  expect(JSON.stringify([preferenceSpy.mock.calls, await getAiSettings(context)])).not.toContain(FAKE_AI_KEY);
});

test.each([
  ['provider', {}, [{ provider: 'anthropic' }]],
  ['provider, by way of off', {}, [{ provider: 'off' }, { provider: 'gemini' }]],
  ['provider to custom', {}, [CUSTOM_SETTINGS]],
  ['custom host', CUSTOM_SETTINGS, [{ provider: 'custom', baseUrl: 'https://two.example/v1' }]],
  ['custom port', CUSTOM_SETTINGS, [{ provider: 'custom', baseUrl: 'https://one.example:8443/v1' }]],
  ['key to an empty one', {}, [{ provider: 'openai', apiKey: '' }]],
])('a change of %s removes the key', async (_, initialSettings, changes) => {
  await core.enableAi({ ...initialSettings, autoSort: true });
  for (const change of changes) await saveAiSettings(context, change);
  expect(await getAiSettings(context)).toMatchObject({ keyState: 'missing', autoSort: false });
  expect(await readApiKey(context.services.secrets)).toBeNull();
  await expectNoConnection();
});

test('a change of path keeps a custom key', async () => {
  await core.enableAi(CUSTOM_SETTINGS);
  await saveAiSettings(context, { provider: 'custom', baseUrl: 'https://one.example/api' });
  expect(await testAiKey(context)).toMatchObject({ outcome: 'suggestions' });
});

test('switching off and on keeps the key and the model; another provider gets its default model', async () => {
  await core.enableAi({ model: ' larger-model ' });
  await saveAiSettings(context, { provider: 'off' });
  await expectNoConnection();
  await saveAiSettings(context, { provider: 'openai' });
  expect(await getAiSettings(context)).toMatchObject({ keyState: 'present', model: 'larger-model' });
  await saveAiSettings(context, { provider: 'anthropic' });
  expect(await getAiSettings(context)).toMatchObject({ model: '', defaultModel: 'claude-haiku-5-5' });
});

test.each([
  [{ baseUrl: 'http://one.example' }, 'https://'],
  [{ baseUrl: '' }, 'Enter the base URL first.'],
])('custom settings with %j are refused and change nothing', async (fields, message) => {
  await core.enableAi();
  await expect(core.enableAi({ ...CUSTOM_SETTINGS, ...fields })).rejects.toThrow(message);
  expect(await getAiSettings(context)).toMatchObject({ provider: 'openai', keyProvider: 'openai' });
});

test('a custom provider without a model sends nothing', async () => {
  await core.enableAi({ ...CUSTOM_SETTINGS, model: '' });
  await core.captureText('Hotel booking');
  await core.runJobs();
  await expectNoConnection();
});

test('a failed write to the secure store changes nothing', async () => {
  jest.spyOn(context.services.secrets, 'setSecret').mockRejectedValue(new Error('Keystore unavailable'));
  await expect(core.enableAi()).rejects.toThrow('Keystore unavailable');
  expect(await getAiSettings(context)).toMatchObject({ provider: 'off', keyState: 'missing' });
});

test('a key of another scope, as left by a kill during a save, is not sent and is removed', async () => {
  await core.enableAi();
  await writeApiKey(context.services.secrets, { scope: 'anthropic', apiKey: FAKE_AI_KEY });
  await expectNoConnection();
  await runStartupMaintenance(context);
  expect(await getAiSettings(context)).toMatchObject({ keyState: 'missing' });
});

test('a key that outlived an uninstall is removed at start', async () => {
  await writeApiKey(context.services.secrets, { scope: 'openai', apiKey: FAKE_AI_KEY });
  await runStartupMaintenance(context);
  expect(await readApiKey(context.services.secrets)).toBeNull();
});

test('a key that outlived an uninstall is not adopted when its provider is chosen', async () => {
  await writeApiKey(context.services.secrets, { scope: 'openai', apiKey: FAKE_AI_KEY });
  await saveAiSettings(context, { provider: 'openai' });
  await expectNoConnection();
});

test('a start keeps a saved key, and records one that a device transfer left behind', async () => {
  await core.enableAi({ autoSort: true });
  await saveAiSettings(context, { provider: 'off' });
  await runStartupMaintenance(context);
  expect(await getAiSettings(context)).toMatchObject({ keyState: 'present', keyProvider: 'openai' });
  await deleteApiKey(context.services.secrets);
  await runStartupMaintenance(context);
  expect(await getAiSettings(context)).toMatchObject({ keyState: 'missing', autoSort: false });
});

test('"Delete all data" removes the key and the settings', async () => {
  await core.enableAi();
  await deleteAllData(context);
  expect(await readApiKey(context.services.secrets)).toBeNull();
  expect(await getAiSettings(context)).toMatchObject({ provider: 'off' });
});

describe('a rejected key', () => {
  beforeEach(async () => {
    await core.enableAi({ autoSort: true });
    core.fakeAi.setMode('refuse');
    await testAiKey(context);
  });

  test('stays rejected, with auto-sort off, when it is saved again', async () => {
    await saveAiSettings(context, { provider: 'off' });
    await core.enableAi({ autoSort: true });
    expect(await getAiSettings(context)).toMatchObject({ keyState: 'rejected', autoSort: false });
  });

  test('stays rejected after a test without a connection', async () => {
    core.fakeAi.setMode('offline');
    await testAiKey(context);
    expect(await getAiSettings(context)).toMatchObject({ keyState: 'rejected' });
  });

  test('is usable again once it passes its test', async () => {
    core.fakeAi.setMode('answer');
    await testAiKey(context);
    expect(await getAiSettings(context)).toMatchObject({ keyState: 'present', autoSort: false });
  });

  test('is replaced by a new key, which a late rejection of the old one does not affect', async () => {
    core.runDuringRequest(
      () => core.enableAi({ apiKey: 'new-key' }),
      () => new Response('', { status: 401 }),
    );
    await testAiKey(context);
    expect(await getAiSettings(context)).toMatchObject({ keyState: 'present' });
  });
});
