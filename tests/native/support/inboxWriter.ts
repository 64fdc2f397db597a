// Writes the files that targets/share/InboxWriter.swift writes.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** An entry's `content` becomes the file that its index names. Returns the capture id. */
export function writeInboxCapture(rootDirectory, entries, { createdAt = 1_790_000_000_000, subject } = {}) {
  const id = `${createdAt}-E621E1F8-C36C-495A-93FC-0C247A3E6E5F`;
  const directory = join(rootDirectory, 'inbox', id);
  mkdirSync(directory, { recursive: true });
  const manifestEntries = entries.map(({ content, ...entry }, index) => {
    if (content === undefined) return entry;
    writeFileSync(join(directory, String(index)), content);
    return { file: String(index), ...entry };
  });
  writeFileSync(
    join(directory, 'manifest.json'),
    JSON.stringify({ version: 1, id, createdAt, subject, entries: manifestEntries }),
  );
  return id;
}

export function writeTypedTags(rootDirectory, captureId, text) {
  writeFileSync(join(rootDirectory, 'inbox', `${captureId}.tags.json`), JSON.stringify({ text }));
}
