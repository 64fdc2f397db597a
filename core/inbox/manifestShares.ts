// Turns an inbox manifest into the shares that captureShare accepts.
import { parseSharedLinks } from '../capture/parseSharedText';
import { joinUri } from '../files/locations';
import { LIMITS, type Share, type SharedFile } from '../models';
import type { InboxManifest } from './inboxFormat';

function splitIntoBatches<Value>(values: readonly Value[]): Value[][] {
  const batchSize = LIMITS.entriesPerShare;
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Apps often attach a URL both on its own and inside their message; it is kept once. */
function joinTexts({ entries }: InboxManifest): string {
  const texts = [...new Set(entries.flatMap((entry) => ('text' in entry ? entry.text : [])))];
  const embeddedWords = new Set(texts.flatMap((text) => (/\s/.test(text) ? text.split(/\s+/) : [])));
  return texts.filter((text) => !embeddedWords.has(text)).join('\n');
}

export function listManifestFiles({ entries }: InboxManifest, captureDirectory: string): SharedFile[] {
  return entries
    .filter((entry) => 'file' in entry)
    .map(({ file, displayName, mimeType }) => ({
      uri: joinUri(captureDirectory, file),
      name: displayName ?? null,
      mimeType: mimeType ?? null,
      isTemporary: false,
    }));
}

/** The extension has already confirmed the capture, so one past the entry limit is split and not refused. */
export function createManifestShares(manifest: InboxManifest, files: SharedFile[]): Share[] {
  const { subject } = manifest;
  const text = joinTexts(manifest);
  const links = text === '' ? [] : parseSharedLinks(text);
  if (files.length + (links?.length ?? 1) <= LIMITS.entriesPerShare) return [{ text, subject, files }];
  const linkLines = links?.map(({ caption, url }) => `${caption} ${url}`);
  const texts = linkLines ? splitIntoBatches(linkLines).map((lines) => lines.join('\n')) : [text];
  return [
    ...splitIntoBatches(files).map((batch) => ({ files: batch })),
    ...texts.map((batch) => ({ text: batch })),
  ].map((share, index) => (index === 0 ? { ...share, subject } : share));
}
