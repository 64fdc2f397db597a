import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test } from './support';
import { visitEveryScreen } from './support/screenTour';

function listSeriousViolations(page: Page, options: axe.RunOptions) {
  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run({ ...runOptions, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
      );
  }, options);
}

function listSmallTargets(page: Page) {
  const controls = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'textbox', 'searchbox']
    .map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator));
  return controls.evaluateAll((elements) =>
    elements
      .filter(
        ({ isConnected, offsetWidth, offsetHeight }) =>
          isConnected && Math.min(offsetWidth, offsetHeight) < 44,
      )
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

test('every screen has 44-point targets and no serious axe violation, in light and dark', async ({
  app,
  page,
}) => {
  test.slow();
  await page.evaluate(axe.source);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  async function switchTheme(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await page.locator(`body.t_${colorScheme}`).waitFor();
  }
  await visitEveryScreen(page, app, async (name) => {
    expect.soft(await listSmallTargets(page), `small targets on ${name}`).toEqual([]);
    expect.soft(await listSeriousViolations(page, {}), `${name} in light`).toEqual([]);
    await switchTheme('dark');
    expect
      .soft(await listSeriousViolations(page, { runOnly: ['color-contrast'] }), `${name} in dark`)
      .toEqual([]);
    await switchTheme('light');
  });
});
