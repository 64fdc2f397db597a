// Copies a library that was prepared in Node into a browser's storage.
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import type { Page } from '@playwright/test';
import { FILE_ROOT_NAME, STAGED_DATABASE_NAME } from '../browser/opfs';

const FILES_PER_BATCH = 200;

/** A file input hands the database over without serializing it. */
async function stageDatabase(page: Page, databasePath: string): Promise<void> {
  await page.locator('input').setInputFiles(databasePath);
  await page.locator('input').evaluate(async (input: HTMLInputElement, name) => {
    const handle = await (await navigator.storage.getDirectory()).getFileHandle(name, { create: true });
    await input.files?.[0]?.stream().pipeTo(await handle.createWritable());
  }, STAGED_DATABASE_NAME);
}

async function stageFiles(page: Page, dataDirectory: string, paths: string[]): Promise<void> {
  const encodedFiles = await Promise.all(
    paths.map(async (path) => ({
      segments: [FILE_ROOT_NAME, ...relative(dataDirectory, path).split(sep)],
      base64: await readFile(path, 'base64'),
    })),
  );
  await page.evaluate(
    (files) =>
      Promise.all(
        files.map(async ({ segments, base64 }) => {
          let directory = await navigator.storage.getDirectory();
          for (const name of segments.slice(0, -1))
            directory = await directory.getDirectoryHandle(name, { create: true });
          const handle = await directory.getFileHandle(segments.at(-1) ?? '', { create: true });
          const stream = await handle.createWritable();
          await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
          await stream.close();
        }),
      ),
    encodedFiles,
  );
}

/**
 * `dataDirectory` holds a closed tagnook.db and, optionally, documents/. The app uses them from the next
 * `page.goto(appUrl)` on.
 */
export async function stageDataDirectory(page: Page, appUrl: string, dataDirectory: string): Promise<void> {
  await page.goto(new URL('/staging.html', appUrl).href);
  await stageDatabase(page, join(dataDirectory, 'tagnook.db'));
  const documentDirectory = join(dataDirectory, 'documents');
  if (!existsSync(documentDirectory)) return;
  const entries = await readdir(documentDirectory, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  while (paths.length > 0) await stageFiles(page, dataDirectory, paths.splice(0, FILES_PER_BATCH));
}
