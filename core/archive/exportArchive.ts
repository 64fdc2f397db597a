// Exports every item, tag and file as one or more zips. Settings and the API key are never part of it.
import dayjs from 'dayjs';
import type { CoreContext } from '../context';
import { isDiskFullError, UserFacingError } from '../errors';
import { getOutgoingDirectory, joinUri } from '../files/locations';
import { setPreference } from '../preferences';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION, type Manifest } from './archiveFormat';
import { createExportOutput, type ExportedFile, type ExportOutput } from './exportOutput';
import { assertFreeSpace } from './freeSpace';
import { PART_LIMITS, type PartLimits, planExport } from './planExport';
import { readTagRecords } from './readRecords';
import { runTransfer, type Transfer, type TransferOptions } from './transfer';
import { type PartSummary, writePart } from './writePart';

export interface ExportOptions extends TransferOptions {
  /** A directory URI. By default the export goes to the cache, where it replaces the previous one. */
  outputDirectory?: string;
  partLimits?: PartLimits;
}

export interface ExportResult extends PartSummary {
  /** The parts, and the files that are too large for a part. */
  files: ExportedFile[];
}

function getArchiveName({ exportedAt, partNumber, partCount }: Manifest): string {
  const suffix = partCount > 1 ? `-part-${partNumber}-of-${partCount}` : '';
  return `tagnook-${dayjs(exportedAt).format('YYYY-MM-DD-HHmmss')}${suffix}.zip`;
}

async function writeParts(
  context: CoreContext,
  partLimits: PartLimits,
  output: ExportOutput,
  transfer: Transfer,
): Promise<ExportResult> {
  const { parts, sizeBytes } = await planExport(context, partLimits, transfer);
  await assertFreeSpace(context.services.files, sizeBytes, 'export');
  transfer.addTotalBytes(sizeBytes);
  const exportedAt = Date.now();
  const externalFiles = parts
    .flatMap(({ files }) => files.filter(({ isExternal }) => isExternal))
    .map((file) => ({ name: file.name, sizeBytes: file.sizeBytes }));
  const result: ExportResult = { files: output.writtenFiles, itemCount: 0, missingTitles: [] };
  for (const [index, part] of parts.entries()) {
    const manifest: Manifest = {
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      exportedAt,
      partNumber: index + 1,
      partCount: parts.length,
      externalFiles,
      tags: await context.database.runRead(readTagRecords),
    };
    const request = { part, manifest, archiveName: getArchiveName(manifest) };
    const { itemCount, missingTitles } = await writePart(context, request, output, transfer);
    result.itemCount += itemCount;
    result.missingTitles = result.missingTitles.concat(missingTitles);
  }
  await transfer.checkCancellation();
  setPreference(context, 'lastExportAt', exportedAt);
  context.events.emitEvent({ type: 'changed' });
  return result;
}

/** Rejects with TransferCancelledError after an abort. A rejection leaves no file behind. */
export async function exportArchive(
  context: CoreContext,
  options: ExportOptions = {},
): Promise<ExportResult> {
  const { files } = context.services;
  const cachedExportsDirectory = joinUri(getOutgoingDirectory(files), 'export');
  if (options.outputDirectory === undefined) await files.deletePath(cachedExportsDirectory);
  const output = createExportOutput(
    context.services,
    options.outputDirectory ?? joinUri(cachedExportsDirectory, String(Date.now())),
  );
  try {
    return await runTransfer(context, options, (transfer) =>
      writeParts(context, options.partLimits ?? PART_LIMITS, output, transfer),
    );
  } catch (error) {
    await output.deleteWrittenFiles();
    throw isDiskFullError(error)
      ? new UserFacingError(
          'Your phone ran out of storage, so nothing was exported. Free up some space and try again.',
        )
      : error;
  }
}
