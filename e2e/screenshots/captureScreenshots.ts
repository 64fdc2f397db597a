// `npm run screenshots`: writes every screen at two sizes, light and dark, to .cache/screenshots, and the README's
// pictures to docs/screenshots.
import { mkdir } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../../dev/server/chromium';
import { buildApp, serveApp } from '../../dev/server/productionBuild';
import { createAppDriver } from '../support/appDriver';
import { visitEveryScreen } from '../support/screenTour';

const VIEWPORTS = [{ width: 320, height: 568 }, PHONE_CONTEXT_OPTIONS.viewport];
const README_PICTURES = ['overlay-light', 'review-light', 'workspace-light', 'search-dark', 'item-dark'];
const LAYOUT_DELAY_MS = 300;

async function captureScreenshots() {
  await buildApp();
  const server = await serveApp();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      baseURL: server.url,
      deviceScaleFactor: 2,
    });
    const app = createAppDriver(page);
    await app.openApp();
    await visitEveryScreen(page, app, async (name) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({ path: `.cache/screenshots/${viewport.width}/${name}-${colorScheme}.png` });
        }
      }
    });
  } finally {
    await browser.close();
    server.close();
  }
  await mkdir('docs/screenshots', { recursive: true });
  for (const name of README_PICTURES) {
    await sharp(`.cache/screenshots/390/${name}.png`)
      .png({ palette: true })
      .toFile(`docs/screenshots/${name}.png`);
  }
}

void captureScreenshots();
