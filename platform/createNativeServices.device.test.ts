import {
  deviceDirectory,
  expoModules,
  isAndroid,
  runBackgroundTask,
  sendShareIntent,
  writeCacheFile,
} from '../tests/native/support/fakeDevice';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fetch as expoFetch } from 'expo/fetch';
import { DeviceEventEmitter, NativeModules, Share } from 'react-native';
import { captureShare } from '../core/capture/captureShare';
import { openCore } from '../core/context';
import { UserFacingError } from '../core/errors';
import { joinUri } from '../core/files/locations';
import { deleteAllData } from '../core/storage/deleteAllData';
import { createNativeServices } from './createNativeServices';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const { DeviceSupport } = expoModules;
const services = createNativeServices();
const backupExclusions = DeviceSupport.excludeFromBackup?.mock.calls.flat();
const { files } = services;

beforeEach(() => jest.clearAllMocks());

describe('files', () => {
  test.each(['plain.txt', 'Reçu #7 (100%) [a&b]?.pdf', '東京 🎫.png'])(
    'writes, copies, moves and lists "%s"',
    async (name) => {
      const directory = joinUri(files.cacheDirectory, services.createUuid(), 'nested');
      const [source, copy, target] = ['source', 'copy', name].map((segment) => joinUri(directory, segment));
      await files.createDirectory(directory);
      await files.createDirectory(directory);
      for (const uri of [source, copy, target]) writeFileSync(fileURLToPath(uri), 'earlier content');
      const writer = await files.openWriter(source);
      await writer.writeChunk(Uint8Array.of(1, 2));
      await writer.writeChunk(Uint8Array.of(3));
      await writer.close();
      await files.copyFile(source, copy);
      await files.moveFile(copy, target);
      await files.deletePath(source);

      expect(DeviceSupport.syncFile.mock.calls).toEqual([[source], [copy]]);
      expect(await files.listDirectory(directory)).toEqual([
        { name, isDirectory: false, modifiedAt: expect.any(Number) },
      ]);
      expect([await files.getFileSize(target), await files.readBytes(target)]).toEqual([
        3,
        Uint8Array.of(1, 2, 3),
      ]);
      const reader = await files.openReader(target);
      expect([reader.sizeBytes, await reader.readRange(1, 9), await reader.readRange(0, 1)]).toEqual([
        3,
        Uint8Array.of(2, 3),
        Uint8Array.of(1),
      ]);
      await reader.close();
    },
  );

  test('an absent path has no size and no entries, can be deleted, and cannot be copied', async () => {
    const uri = joinUri(files.cacheDirectory, 'absent');
    expect([
      await files.getFileSize(uri),
      await files.listDirectory(uri),
      await files.deletePath(uri),
    ]).toEqual([null, [], undefined]);
    await expect(files.copyFile(uri, `${uri}2`)).rejects.toThrow();
  });

  test('rejects a copy that is silently empty', async () => {
    jest
      .spyOn(expoModules.FileSystem.FileSystemFile.prototype, 'copy')
      .mockImplementationOnce(async (target) => target.create({}));
    await expect(
      files.copyFile(writeCacheFile('pipe', 'bytes'), joinUri(files.cacheDirectory, 'empty')),
    ).rejects.toThrow('size=0');
  });
});

describe('storage', () => {
  test('"Delete all data" leaves an empty database that works', async () => {
    const context = await openCore(services);
    const countItems = () => context.database.runRead((sql) => sql.queryNumber('SELECT count(*) FROM item'));
    const file = {
      uri: writeCacheFile('note', 'hello'),
      name: 'Note.txt',
      mimeType: null,
      isTemporary: true,
    };
    await captureShare(context, { text: 'https://example.com', files: [file] });
    expect(await countItems()).toBe(2);
    await deleteAllData(context);
    expect([
      await countItems(),
      await files.listDirectory(joinUri(files.documentDirectory, 'items')),
    ]).toEqual([0, []]);
    await context.database.close();
    await services.sqlite.deleteDatabase();
    expect(readdirSync(join(deviceDirectory, 'documents'))).toEqual(['library']);
  });

  test('a secret is readable after the first unlock, on this device only', async () => {
    await services.secrets.setSecret('name', 'value');
    expect(expoModules.ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('value', 'name', {
      keychainAccessible: 1,
    });
    expect(await services.secrets.getSecret('name')).toBe('value');
    await services.secrets.deleteSecret('name');
    expect(await services.secrets.getSecret('name')).toBeNull();
  });

  test('a cleared preference is null', () => {
    services.preferences.setValue('sortOrder', '"title"');
    expect(services.preferences.getValue('sortOrder')).toBe('"title"');
    services.preferences.clearValues();
    expect(services.preferences.getValue('sortOrder')).toBeNull();
  });
});

test('follows the connection state without a request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  expect(await services.network.isOnline()).toBe(false);
  const listener = jest.fn();
  const unsubscribe = services.network.subscribeToOnlineState(listener);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetchSpy).not.toHaveBeenCalled();
  unsubscribe();
});

test('a request keeps its options and bypasses the HTTP cache', async () => {
  const options = { redirect: 'manual', credentials: 'omit' };
  await services.network.fetch('https://example.com/', { ...options, headers: { Accept: 'text/html' } });
  expect(expoFetch).toHaveBeenCalledWith('https://example.com/', expect.objectContaining(options));
  expect(Object.fromEntries(expoFetch.mock.calls[0][1].headers)).toEqual({
    accept: 'text/html',
    'cache-control': 'no-store',
  });
});

describe('PDFs', () => {
  const { PdfExtractor } = expoModules;

  test('reads a 1-based page and renders a 0-based page', async () => {
    PdfExtractor.getPageCount.mockResolvedValueOnce(2);
    PdfExtractor.extractTextFromPage.mockImplementationOnce(async (_, pageNumber) => `Page ${pageNumber}`);
    NativeModules.PdfThumbnail.generate.mockImplementationOnce(async (_, pageIndex) => ({
      uri: writeCacheFile('rendered.jpg', Uint8Array.of(pageIndex)),
    }));
    const pdfDocument = await services.pdf.openDocument('file:///original.pdf');
    const targetUri = joinUri(files.cacheDirectory, 'page.jpg');
    await pdfDocument.renderPage(0, targetUri);
    expect([
      pdfDocument.pageCount,
      await pdfDocument.readPageText(0),
      await files.readBytes(targetUri),
    ]).toEqual([2, 'Page 1', Uint8Array.of(0)]);
  });

  test('closing releases the document that Android keeps open', async () => {
    const pdfDocument = await services.pdf.openDocument('file:///original.pdf');
    await expect(pdfDocument.close()).resolves.toBeUndefined();
    expect(PdfExtractor.closeDocument?.mock.calls).toEqual(isAndroid ? [[]] : undefined);
  });

  test('reports a locked file', async () => {
    PdfExtractor.isPasswordProtected.mockResolvedValueOnce(true);
    expect(await services.pdf.openDocument('file:///original.pdf')).toBe('locked');
  });
});

describe('images', () => {
  const recognize = isAndroid ? NativeModules.TextRecognition.recognize : DeviceSupport.recognizeText;

  test('recognizes text in an opaque copy, and removes the copy after a failure too', async () => {
    DeviceSupport.writeOpaqueImage.mockImplementation(async (_, targetUri) =>
      writeFileSync(fileURLToPath(targetUri), ''),
    );
    recognize
      .mockResolvedValueOnce(isAndroid ? { text: 'Gate 12', blocks: [] } : 'Gate 12')
      .mockRejectedValueOnce(new Error('Failed'));
    expect(await services.images.recognizeText('file:///original.png')).toBe('Gate 12');
    await expect(services.images.recognizeText('file:///original.png')).rejects.toThrow('Failed');
    const copyUris = DeviceSupport.writeOpaqueImage.mock.calls.map(([, targetUri]) => targetUri);
    expect(recognize.mock.calls.map(([uri]) => uri)).toEqual(copyUris);
    expect(copyUris.filter((uri) => existsSync(fileURLToPath(uri)))).toEqual([]);
  });

  test.each([
    [
      'a URL',
      [256, 'https://example.com'],
      ['QR', 'https://example.com', false],
      ['qr', 'https://example.com', true],
    ],
    ['UPC-A', [512, '036000291452'], ['EAN13', '0036000291452', true], ['upc_a', '036000291452', true]],
    ['EAN-13', [32, '9780201379624'], ['EAN13', '9780201379624', true], ['ean13', '9780201379624', true]],
    ['GS1-128', [1, ']C10109501101'], ['Code128', '0109501101', true], ['code128', '0109501101', false]],
    ['an unknown charset', [256, '東京'], ['QR', '東京', false], ['qr', '東京', false]],
    ['binary data', [4096, null], ['Aztec', '', false], ['aztec', '', false]],
    ['an unknown format', [-1, '42'], ['MicroQR', '42', false], ['other', '42', true]],
  ])('decodes a barcode with %s', async (_, mlKitResult, visionResult, [format, payload, isLossless]) => {
    NativeModules.BarcodeScanning?.scan.mockResolvedValueOnce([
      { format: mlKitResult[0], value: mlKitResult[1] },
    ]);
    DeviceSupport.detectBarcodes?.mockResolvedValueOnce([
      { symbology: `VNBarcodeSymbology${visionResult[0]}`, payload: visionResult[1], isGs1: visionResult[2] },
    ]);
    expect(await services.images.decodeBarcodes('file:///original.png')).toEqual([
      { format, payload, isLossless },
    ]);
  });
});

describe('pickers', () => {
  const { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } = expoModules.ExponentImagePicker;

  test('picked images are temporary copies; only iOS asks for access', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: 'file:///a.png', fileName: null }],
    });
    expect(await services.pickers.pickImages()).toEqual([
      { uri: 'file:///a.png', name: null, mimeType: null, isTemporary: true },
    ]);
    expect(requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  test('picked files keep their names, and a cancelled picker returns none', async () => {
    const asset = { uri: 'file:///1.pdf', name: 'Lease.pdf', mimeType: 'application/pdf' };
    expoModules.ExpoDocumentPicker.getDocumentAsync
      .mockResolvedValueOnce({ canceled: false, assets: [asset] })
      .mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await services.pickers.pickFiles()).toEqual([{ ...asset, isTemporary: true }]);
    expect(await services.pickers.pickFiles()).toEqual([]);
  });
});

describe('other apps', () => {
  const file = { uri: 'file:///cache/Lease%202026.pdf', mimeType: 'application/pdf' };

  test('shares text, one file, and a file with text, each through the library that can', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({});
    await services.externalApps.shareContent({ files: [], text: 'https://example.com' });
    await services.externalApps.shareContent({ files: [file], text: null });
    await services.externalApps.shareContent({ files: [file], text: 'Signed' });
    expect(Share.share.mock.calls).toEqual([[{ message: 'https://example.com' }]]);
    expect(expoModules.ExpoSharing.shareAsync.mock.calls).toEqual([[file.uri, { mimeType: file.mimeType }]]);
    expect(NativeModules.RNShare.open.mock.calls).toEqual([
      [{ urls: [file.uri], message: 'Signed', failOnCancel: false }],
    ]);
  });

  test('opens a file in a viewer and a link in the browser', async () => {
    await services.externalApps.openFile(file);
    await services.externalApps.openUrl('https://example.com');
    const viewIntent = {
      data: expect.stringMatching(/^content:.*Lease%202026\.pdf$/),
      type: file.mimeType,
      flags: 1,
    };
    expect((DeviceSupport.previewFile ?? expoModules.ExpoIntentLauncher.startActivity).mock.calls).toEqual([
      isAndroid ? ['android.intent.action.VIEW', viewIntent] : [file.uri],
    ]);
    expect(expoModules.ExpoWebBrowser.openBrowserAsync).toHaveBeenCalledWith(
      'https://example.com',
      expect.anything(),
    );
  });

  test('reads and writes the clipboard', async () => {
    expoModules.ExpoClipboard.getStringAsync.mockResolvedValueOnce('pasted');
    expect(await services.clipboard.readText()).toBe('pasted');
    await services.clipboard.writeText('copied');
    expect(expoModules.ExpoClipboard.setStringAsync).toHaveBeenCalledWith('copied', {});
  });
});

test('restores the brightness from before the first of overlapping calls', async () => {
  const { getBrightnessAsync, setBrightnessAsync, restoreSystemBrightnessAsync } = expoModules.ExpoBrightness;
  let brightness = 0.3;
  getBrightnessAsync.mockImplementation(async () => brightness);
  setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
  restoreSystemBrightnessAsync.mockImplementation(async () => (brightness = 'system'));
  await Promise.all([true, true, false].map(services.hardware.setFullBrightness));
  expect(setBrightnessAsync).toHaveBeenCalledWith(1);
  expect(brightness).toBe(isAndroid ? 'system' : 0.3);
});

test('the background task reports success and failure', async () => {
  services.background.registerTask(
    jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Failed')),
  );
  expect([await runBackgroundTask(), await runBackgroundTask()]).toEqual([1, 2]);
  await new Promise(setImmediate);
  expect(expoModules.ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith('process-queue', {
    minimumInterval: 15,
  });
});

if (isAndroid) {
  describe('share intents', () => {
    const createFile = (fileUri, fileName, mimeType = null) => ({ fileUri, fileName, mimeType });

    function receiveShare(payload) {
      const listener = jest.fn();
      sendShareIntent(payload);
      services.shareTarget.subscribeToShares(listener)();
      return listener.mock.calls[0][0];
    }

    test('a browser sends a URL with the page title', async () => {
      const payload = { text: 'https://example.com/a', subject: 'Example', sourceApp: 'Chrome' };
      expect(await receiveShare(payload)).toEqual({
        ...payload,
        files: [],
        unreadableNames: [],
        diskFullNames: [],
      });
      expect(expoModules.ExpoShareIntentModule.readShare).toHaveBeenCalledWith(expect.any(String), 500);
    });

    test('keeps a caption, same-name files and a file without metadata, and names the unreadable ones', async () => {
      const sharedFiles = [
        createFile('file:///cache/1', 'image.jpg', 'image/jpeg'),
        createFile(null, 'Offline.pdf', 'application/pdf'),
        createFile('file:///cache/2', 'image.jpg', 'image/jpeg'),
        createFile('file:///cache/3', null),
        createFile(null, null),
      ];
      expect(await receiveShare({ text: 'Holiday', files: sharedFiles })).toMatchObject({
        text: 'Holiday',
        files: [
          { uri: 'file:///cache/1', name: 'image.jpg', mimeType: 'image/jpeg', isTemporary: true },
          { uri: 'file:///cache/2', name: 'image.jpg' },
          { uri: 'file:///cache/3', name: null, mimeType: null },
        ],
        unreadableNames: ['Offline.pdf', null],
      });
    });

    test('a copy that fills the disk is reported as that, and the other entries are saved', async () => {
      const share = await receiveShare({
        text: 'Holiday',
        files: [
          {
            ...createFile(null, 'Film.mp4'),
            copyError: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
          },
          {
            ...createFile(null, 'Gone.pdf'),
            copyError: 'java.io.FileNotFoundException: No content provider',
          },
        ],
      });
      const context = await openCore(services);
      const { items, failures } = await captureShare(context, share).finally(() => context.database.close());
      expect(items).toMatchObject([{ title: 'Holiday' }]);
      expect(failures).toEqual([
        { name: 'Gone.pdf', reason: 'unreadable' },
        { name: 'Film.mp4', reason: 'disk_full' },
      ]);
    });

    test('delivers each share once, on arrival, while an earlier one is still being copied', async () => {
      const { shareTarget } = services;
      const listener = jest.fn();
      expect([shareTarget.hasLaunchShare(), shareTarget.inboxDirectory]).toEqual([false, null]);
      sendShareIntent(new Promise(() => undefined));
      expect(shareTarget.hasLaunchShare()).toBe(true);
      const unsubscribe = shareTarget.subscribeToShares(listener);
      sendShareIntent({ text: 'Second' });
      unsubscribe();
      shareTarget.subscribeToShares(listener)();
      expect(listener).toHaveBeenCalledTimes(2);
      expect(await listener.mock.calls[1][0]).toMatchObject({ text: 'Second' });
      expect(shareTarget.hasLaunchShare()).toBe(false);
    });
  });

  test('says so when no app opens a file', async () => {
    expoModules.ExpoIntentLauncher.startActivity.mockRejectedValueOnce(
      new Error('android.content.ActivityNotFoundException: No Activity found to handle Intent'),
    );
    await expect(
      services.externalApps.openFile({ uri: 'file:///cache/a.xyz', mimeType: null }),
    ).rejects.toThrow(UserFacingError);
  });
} else {
  test('the inbox is in the App Group, and neither it nor the library is backed up', () => {
    expect(fileURLToPath(services.shareTarget.inboxDirectory)).toBe(
      join(deviceDirectory, 'group', 'capture'),
    );
    expect(backupExclusions).toEqual([
      expoModules.FileSystem.documentDirectory,
      services.shareTarget.inboxDirectory,
    ]);
    expect(services.shareTarget.hasLaunchShare()).toBe(false);
  });

  test('denied photo access opens no picker', async () => {
    expoModules.ExponentImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({
      granted: false,
    });
    expect(await services.pickers.pickImages()).toBe('denied');
    expect(expoModules.ExponentImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });
}

test('the background task is aborted before the system would stop it', async () => {
  jest.useFakeTimers();
  services.background.registerTask(
    (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)),
  );
  const result = runBackgroundTask();
  await jest.advanceTimersByTimeAsync(3 * 60 * 1000);
  jest.useRealTimers();
  expect(await result).toBe(1);
});
