// The files that the iOS share extension writes. targets/share/InboxFormat.swift declares the same keys.
import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod/v3';
import type { FileService } from '../services';

export const STAGING_DIRECTORY_NAME = 'staging';
export const COMMITTED_DIRECTORY_NAME = 'inbox';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const TYPED_TAGS_SUFFIX = '.tags.json';
export const TAG_SNAPSHOT_FILE_NAME = 'tags.json';

export const manifestSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  createdAt: z.number().int().safe().nonnegative(),
  subject: z.string().optional(),
  entries: z.array(
    z.union([
      z.object({ text: z.string() }),
      z.object({
        // The entry's index, so that it cannot name a path outside the capture.
        file: z.string().regex(/^\d+$/),
        displayName: z.string().optional(),
        mimeType: z.string().optional(),
      }),
      z.object({ error: z.string(), displayName: z.string().optional() }),
    ]),
  ),
});
export type InboxManifest = z.infer<typeof manifestSchema>;

export const typedTagsSchema = z.object({ text: z.string() });

export async function readJsonFile<Value>(
  files: FileService,
  uri: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  return schema.parse(JSON.parse(utf8toString(await files.readBytes(uri))));
}
