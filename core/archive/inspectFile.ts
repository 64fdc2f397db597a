// Tells a part of an export from other zips and other files, by content.
import type { SharedFile } from '../models';
import type { RangeReader } from '../services';
import { openZip, type ZipArchive, ZipError } from '../zip/zipReader';
import { type Archive, openArchive } from './openArchive';
import { createRefusal } from './refusals';

// A local file header, or the end record of a zip without entries.
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

/** A picked file that is not a part of an export. */
export interface InputFile extends SharedFile {
  sizeBytes: number;
  /** Null for a file that is no zip; the refusal for a zip that cannot be read. */
  zip: ZipArchive | Error | null;
}

/** `reader` must stay open while the result is used. */
export async function inspectFile(file: SharedFile, reader: RangeReader): Promise<Archive | InputFile> {
  const inputFile = { ...file, sizeBytes: reader.sizeBytes };
  const signature = String.fromCharCode(...(await reader.readRange(0, 4)));
  const isTruncatedZip = signature.length < 4 && /\.zip$/i.test(file.name ?? '');
  if (!ZIP_SIGNATURES.includes(signature) && !isTruncatedZip) return { ...inputFile, zip: null };
  try {
    const zip = await openZip(reader);
    return (await openArchive(zip, inputFile.name)) ?? { ...inputFile, zip };
  } catch (error) {
    if (!(error instanceof ZipError)) throw error;
    const cause = error.reason === 'size_limit' ? 'foreign' : error.reason;
    return { ...inputFile, zip: createRefusal(inputFile.name, cause) };
  }
}
