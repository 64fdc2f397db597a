// The files of one export. Each gets its name only when it is complete.
import { joinUri } from '../files/locations';
import type { CoreServices, OutgoingFile } from '../services';
import { type ChunkSource, writeSourceToFile } from './chunkSources';

export interface ExportedFile extends OutgoingFile {
  sizeBytes: number;
}

export interface ExportOutput {
  writtenFiles: ExportedFile[];
  /** Returns the size in bytes. A failure leaves no partial file. */
  writeFile(name: string, mimeType: string | null, source: ChunkSource): Promise<number>;
  deleteWrittenFiles(): Promise<void>;
}

export function createExportOutput({ files, createUuid }: CoreServices, directory: string): ExportOutput {
  const writtenFiles: ExportedFile[] = [];
  const partialUri = joinUri(directory, `${createUuid()}.partial`);
  return {
    writtenFiles,
    async writeFile(name, mimeType, source) {
      const uri = joinUri(directory, name);
      try {
        await files.createDirectory(directory);
        await writeSourceToFile(files, source, partialUri);
        const sizeBytes = (await files.getFileSize(partialUri)) ?? 0;
        await files.moveFile(partialUri, uri);
        writtenFiles.push({ uri, mimeType, sizeBytes });
        return sizeBytes;
      } finally {
        await files.deletePath(partialUri);
      }
    },
    async deleteWrittenFiles() {
      await Promise.allSettled(writtenFiles.map(({ uri }) => files.deletePath(uri)));
    },
  };
}
