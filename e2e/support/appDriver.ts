// Controls what surrounds the app (other apps, device settings) and reads what it stored and sent.
import { expect, type Page } from '@playwright/test';
import type { Share } from '../../core/models';
import type { SqlValue } from '../../core/services';
import type { DeviceSettings } from '../../dev/browser/deviceState';
import type { Seed } from '../../dev/browser/seedItems';
import type { TestFile } from './files';

const JOB_TIMEOUT_MS = 120_000;

type TestFiles = (TestFile | Promise<TestFile>)[];
type WithTestFiles<Value> = Omit<Value, 'files'> & { files?: TestFiles };

export function createAppDriver(page: Page) {
  async function uploadFiles<Value>({ files = [], ...fields }: WithTestFiles<Value>) {
    const sharedFiles = [];
    for (const { name, mimeType, buffer } of await Promise.all(files)) {
      const uri = await page.evaluate(
        async (base64) => URL.createObjectURL(await (await fetch(`data:;base64,${base64}`)).blob()),
        buffer.toString('base64'),
      );
      sharedFiles.push({ uri, name, mimeType, isTemporary: false });
    }
    return { ...fields, files: sharedFiles };
  }

  const waitForRuntime = () => page.evaluate(async () => void (await window.tagnook.getRuntime()));

  /** Resolves on delivery, before the overlay confirms. */
  async function sendShare(share: WithTestFiles<Share>) {
    await page.evaluate(
      (value) => window.tagnook.services.shareTarget.deliverShare(value),
      await uploadFiles(share),
    );
  }

  const queryRows = <Row = Record<string, SqlValue>>(statement: string, ...parameters: SqlValue[]) =>
    page.evaluate(
      async (query) => {
        const { context } = await window.tagnook.getRuntime();
        return context.database.runRead((sql) => sql.queryRows<Row>(query.statement, ...query.parameters));
      },
      { statement, parameters },
    );

  return {
    /** Starts or restarts the app. Stored data stays. */
    async openApp() {
      await page.goto('/');
      await waitForRuntime();
    },
    sendShare,
    shareText: (text: string) => sendShare({ text }),
    shareFiles: (...files: TestFiles) => sendShare({ files }),
    /** A cold start. */
    async launchWithShare(share: WithTestFiles<Share>) {
      const uploadedShare = await uploadFiles(share);
      const loadEvent = page.waitForEvent('load');
      await page.evaluate(
        (value) => void setTimeout(() => window.tagnook.services.shareTarget.restartWithShare(value)),
        uploadedShare,
      );
      await loadEvent;
    },
    /** Saves without the overlay and returns the item ids. */
    async seedItems(seeds: WithTestFiles<Seed>[]) {
      return page.evaluate(
        (values) => window.tagnook.seedItems(values),
        await Promise.all(seeds.map(uploadFiles)),
      );
    },
    loadSampleLibrary: () => page.evaluate(() => window.tagnook.loadSampleLibrary()),
    setDeviceSettings: (settings: Partial<DeviceSettings>) =>
      page.evaluate((value) => window.tagnook.deviceSettings.setState(value), settings),
    /** Waits until the app itself has emptied the job table. A job that waits for the network stays in it. */
    waitForJobs: () =>
      expect.poll(() => queryRows('SELECT type FROM job'), { timeout: JOB_TIMEOUT_MS }).toEqual([]),
    /** Runs every job that can run now, without retry delays. */
    runJobs: () =>
      page.evaluate(async () =>
        (await window.tagnook.getRuntime()).jobRunner.drainJobs({ skipRetryDelays: true }),
      ),
    queryRows,
    /** The requests since the last start. */
    listRequests: () => page.evaluate(() => window.tagnook.deviceActivity.getState().requests),
    getDeviceActivity: () =>
      page.evaluate(() => {
        const { returnCount, isFullBrightness } = window.tagnook.deviceActivity.getState();
        return { returnCount, isFullBrightness };
      }),
    /** Sorted paths such as "documents/items/<id>/original.png" and "cache/…". */
    listStoredFiles: () =>
      page.evaluate(async () => {
        const { files } = window.tagnook.services;
        const directories = ['documents', 'cache'];
        const paths: string[] = [];
        for (const directory of directories) {
          for (const { name, isDirectory } of await files.listDirectory(
            new URL(directory, files.documentDirectory).href,
          ))
            (isDirectory ? directories : paths).push(`${directory}/${encodeURIComponent(name)}`);
        }
        return paths.sort();
      }),
    /** `path` is as `listStoredFiles` returns it. */
    deleteStoredFile: (path: string) =>
      page.evaluate((value) => {
        const { files } = window.tagnook.services;
        return files.deletePath(new URL(value, files.documentDirectory).href);
      }, path),
    /** Downloads an attachment of the open share sheet or file viewer. */
    async downloadAttachment(index = 0): Promise<TestFile> {
      const downloadEvent = page.waitForEvent('download');
      await page.getByRole('button', { name: 'Download', exact: true }).nth(index).click();
      const download = await downloadEvent;
      const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
      return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
    },
    /** Answers the picker that `openPicker` opens. */
    async pickFiles(openPicker: () => Promise<unknown>, ...files: TestFiles) {
      const chooserEvent = page.waitForEvent('filechooser');
      await openPicker();
      await (await chooserEvent).setFiles(await Promise.all(files));
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
