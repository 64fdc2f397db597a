// Shared steps of the export and restore tests.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportArchive, type ExportOptions } from '../../core/archive/exportArchive';
import type { SharedFile } from '../../core/models';
import { createTemporaryDirectory, type TestCore } from '../support/testCore';

/** Exports to a directory that "Delete all data" does not reach. `pickedFiles` is what a picker would return. */
export async function exportLibrary(core: TestCore, options: ExportOptions = {}) {
  const outputDirectory = pathToFileURL(createTemporaryDirectory()).href;
  const result = await exportArchive(core.context, { outputDirectory, ...options });
  const pickedFiles = result.files.map(({ uri, mimeType }) => ({
    uri,
    mimeType,
    name: basename(fileURLToPath(uri)),
    isTemporary: false,
  }));
  return { ...result, pickedFiles, archive: pickedFiles.at(-1) };
}

export const readFileBytes = ({ uri }: Pick<SharedFile, 'uri'>) => readFileSync(fileURLToPath(uri));

export const readEntries = (archive: SharedFile) => unzipSync(readFileBytes(archive));

export const parseRecords = (entries) =>
  strFromU8(entries['items.jsonl'])
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));

/** A deflated copy of `archive` with valid checksums. Each callback mutates its argument. */
export function rewriteArchive(
  core: TestCore,
  archive: SharedFile,
  { editManifest, editRecords, editEntries },
) {
  const entries = readEntries(archive);
  const manifest = JSON.parse(strFromU8(entries['manifest.json']));
  const records = parseRecords(entries);
  editManifest?.(manifest);
  editRecords?.(records);
  entries['manifest.json'] = strToU8(JSON.stringify(manifest));
  entries['items.jsonl'] = strToU8(records.map((record) => JSON.stringify(record)).join('\n'));
  editEntries?.(entries);
  return core.createSharedFile('backup.zip', zipSync(entries));
}

/** A copy of `archive` in which one byte of the first occurrence of `text` differs. */
export function corruptArchive(core: TestCore, archive: SharedFile, text: string) {
  const bytes = readFileBytes(archive);
  expect(bytes.includes(text)).toBe(true);
  bytes[bytes.indexOf(text)] ^= 1;
  return core.createSharedFile('backup.zip', bytes);
}

/** Makes writes fail with ENOSPC after `freeBytes`. Returns a function that removes the limit. */
export function limitDiskSpace({ context }: TestCore, freeBytes: number) {
  const { openWriter } = context.services.files;
  const spy = jest.spyOn(context.services.files, 'openWriter').mockImplementation(async (uri) => {
    const writer = await openWriter(uri);
    return {
      close: writer.close,
      async writeChunk(bytes) {
        if ((freeBytes -= bytes.length) < 0) throw new Error('ENOSPC: no space left on device');
        await writer.writeChunk(bytes);
      },
    };
  });
  return () => spy.mockRestore();
}
