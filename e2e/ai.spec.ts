// AI tagging through the screens, with the real adapters and the fake provider.
import type { Page } from '@playwright/test';
import { FAKE_AI_KEY } from '../dev/fakeAi';
import { createPdfFile, expect, getButton, openTab, test } from './support';

const BACKLOG = [{ text: 'Hotel in Porto' }, { text: 'Sourdough recipe' }, { text: 'Unclear thought' }];

const getAutoSortSwitch = (page: Page) => page.getByRole('switch', { name: 'Auto-sort new items' });

async function selectProvider(page: Page, name: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'AI provider' }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

async function enableAi(page: Page, providerName = 'OpenAI') {
  await selectProvider(page, providerName);
  await page.getByLabel('API key').fill(` ${FAKE_AI_KEY} `);
  await getButton(page, 'Test key').click();
  await expect(page.getByText('Key works')).toBeVisible();
}

test('acceptance check 9: AI suggest', async ({ app, page }) => {
  await enableAi(page, 'Anthropic');
  await app.shareFiles(createPdfFile('march.pdf', 'Electricity invoice 4471'));
  await openTab(page, 'Queue');
  const suggestedChips = page.getByTestId('chip-suggested');
  await expect(suggestedChips).toHaveCount(3, { timeout: 120_000 });
  await expect(suggestedChips.first()).toHaveCSS('border-top-style', 'dashed');
  const rowTag = page.getByRole('button', { name: 'march.pdf' }).getByText('invoice', { exact: true });
  await expect(rowTag).toBeHidden();

  await getButton(page, 'Accept suggested tag invoice').click();
  await expect(suggestedChips).toHaveCount(2);
  await expect(rowTag).toBeVisible();
  await expect(rowTag).not.toHaveCSS('border-top-style', 'dashed');

  await getButton(page, 'Dismiss suggested tag home').click();
  await expect(suggestedChips).toHaveCount(1);
  await app.openApp();
  await openTab(page, 'Queue');
  await expect(getButton(page, 'Accept suggested tag finance')).toBeVisible();
  await expect(suggestedChips).toHaveCount(1);
});

test('acceptance check 10: Bad key', async ({ app, page }) => {
  await selectProvider(page, 'OpenAI');
  await expect(page.getByLabel('API key')).toHaveAttribute('type', 'password');
  await page.getByLabel('API key').fill('invalid-key');
  await getAutoSortSwitch(page).click();
  await expect(getAutoSortSwitch(page)).toBeChecked();

  await getButton(page, 'Test key').click();
  await expect(page.getByText('Key rejected')).toBeVisible();
  await expect(getAutoSortSwitch(page)).not.toBeChecked();
  await expect(getAutoSortSwitch(page)).toBeDisabled();

  await app.seedItems(BACKLOG);
  await app.waitForJobs();
  expect(await app.listRequests()).toHaveLength(1);
  await openTab(page, 'Queue');
  await expect(page.getByText('Key rejected. AI tagging is paused.')).toBeVisible();
  await expect(getButton(page, 'Auto-sort')).toBeHidden();

  await getButton(page, 'Settings').click();
  await page.getByLabel('API key').fill(FAKE_AI_KEY);
  await openTab(page, 'Queue');
  await expect(getButton(page, 'Auto-sort')).toBeVisible();
});

test('auto-sort states its count, moves the confident items and can be undone', async ({ app, page }) => {
  await app.seedItems(BACKLOG);
  await openTab(page, 'Queue');
  await expect(getButton(page, 'Review')).toBeVisible();
  await expect(getButton(page, 'Auto-sort')).toBeHidden();
  await enableAi(page, 'Gemini');
  await openTab(page, 'Queue');
  await getButton(page, 'Auto-sort').click();
  await expect(page.getByText('This sends 3 items to Gemini.')).toBeVisible();
  expect(await app.listRequests()).toHaveLength(1);

  await getButton(page, 'Send and sort').click();
  await expect(page.getByText('2 moved to library, 1 stayed.')).toBeVisible();
  await expect(page.getByTestId('queue-badge')).toHaveText('1');
  expect(await app.listRequests()).toHaveLength(4);

  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('queue-badge')).toHaveText('3');
  await expect(getButton(page, 'Accept suggested tag travel')).toBeVisible();
});

test('auto-sort shows progress, can be cancelled, and reports an unreachable provider', async ({
  app,
  page,
}) => {
  await app.seedItems(BACKLOG);
  await enableAi(page);
  await app.setDeviceSettings({ aiMode: 'slow' });
  await openTab(page, 'Queue');
  await getButton(page, 'Auto-sort').click();
  await getButton(page, 'Send and sort').click();
  await expect(page.getByRole('progressbar', { name: 'Auto-sort' })).toBeVisible();
  await getButton(page, 'Cancel auto-sort').click();
  await expect(page.getByText('0 moved to library, 3 stayed.')).toBeVisible();

  await app.setDeviceSettings({ aiMode: 'offline' });
  await getButton(page, 'Auto-sort').click();
  await getButton(page, 'Send and sort').click();
  await expect(page.getByText('Can’t reach the provider')).toBeVisible();
  await getButton(page, 'Dismiss result').click();
  await expect(page.getByText('3 stayed')).toBeHidden();
  expect(await app.queryRows('SELECT name FROM tag_suggestion')).toEqual([]);
});

test('with the switch on, a new capture is sorted and its weaker suggestions wait in Item detail', async ({
  app,
  page,
}) => {
  await enableAi(page);
  await getAutoSortSwitch(page).click();
  await expect(getAutoSortSwitch(page)).toBeChecked();
  await app.openApp();
  await app.shareText('Electricity invoice');
  await page.getByRole('button', { name: 'Electricity invoice' }).click();
  await getButton(page, 'Accept all').click();
  await expect(page.getByTestId('chip-suggested')).toHaveCount(0);
  expect(await app.queryRows('SELECT name FROM tag JOIN item_tag ON tag_id = id ORDER BY name')).toEqual(
    ['finance', 'home', 'invoice'].map((name) => ({ name })),
  );
});

test('a custom provider needs https, and its key does not follow it to another host', async ({
  app,
  page,
}) => {
  await selectProvider(page, 'Custom');
  await page.getByLabel('Base URL').fill('http://one.example/v1');
  await page.getByLabel('API key').fill(FAKE_AI_KEY);
  await expect(page.getByText('Use an https:// address.')).toBeVisible();
  await page.getByLabel('Base URL').fill(' https://one.example/v1/ ');
  await getButton(page, 'Test key').click();
  await expect(page.getByText('Enter a model name.')).toBeVisible();
  await page.getByLabel('Model').fill('local-model');
  await getButton(page, 'Test key').click();
  await expect(page.getByText('Key works')).toBeVisible();

  await page.getByLabel('Base URL').fill('https://two.example/v1');
  await page.keyboard.press('Enter');
  await expect(page.getByText('The address changed.')).toBeVisible();
  await getButton(page, 'Test key').click();
  await expect(page.getByText('Enter your API key.')).toBeVisible();
  expect(await app.listRequests()).toMatchObject([{ url: 'https://one.example/v1/chat/completions' }]);
});

test('Off keeps the key; another provider or "Remove key" removes it after a question', async ({
  app,
  page,
}) => {
  await enableAi(page);
  await selectProvider(page, 'Off');
  await expect(page.getByLabel('API key')).toBeHidden();
  await selectProvider(page, 'OpenAI');
  await expect(getButton(page, 'Remove key')).toBeVisible();

  await selectProvider(page, 'Gemini');
  await expect(page.getByText('Your key for OpenAI will be removed')).toBeVisible();
  await getButton(page, 'Switch').click();
  await page.getByPlaceholder('Paste your key').fill(FAKE_AI_KEY);
  await page.keyboard.press('Enter');
  await getButton(page, 'Remove key').click();
  await getButton(page, 'Remove').click();
  await openTab(page, 'Queue');
  await expect(page.getByText('Add your API key')).toBeVisible();
  expect(await app.listRequests()).toHaveLength(1);
});
