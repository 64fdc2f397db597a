// Version 1 of the export format, declared once for writing and reading. See docs/data-formats.md.
import { z } from 'zod/v3';
import {
  BARCODE_FORMATS,
  EXTRACTION_REASONS,
  EXTRACTION_STATES,
  hasStoredFile,
  ITEM_KINDS,
  ITEM_STATUSES,
  LIMITS,
  TAG_COLORS,
  TAG_ORIGINS,
} from '../models';
import { sanitizeText, truncateText } from '../text/limits';
import { isTagNameTooLong, normalizeTagName } from '../text/tagNames';

export const ARCHIVE_FORMAT = 'tagnook-export';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const ITEMS_ENTRY_NAME = 'items.jsonl';
export const BOOKMARKS_ENTRY_NAME = 'bookmarks.html';

export function getFileEntryName(fileName: string): string {
  return `files/${fileName}`;
}

// An item id becomes a directory name, so it may hold no dot or separator.
const idSchema = z.string().regex(/^[0-9a-z-]{1,64}$/i);
// The range of Date.
const timeSchema = z.number().min(-8.64e15).max(8.64e15);
const textSchema = z.string().transform(sanitizeText);
const titleSchema = textSchema.transform((title) => truncateText(title, LIMITS.titleLength));
const tagNameSchema = z
  .string()
  .transform(normalizeTagName)
  .refine((name) => name !== '' && !isTagNameTooLong(name));

/** The fields that every version has. */
export const archiveHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.number().int().safe().positive(),
});

const tagRecordSchema = z.object({
  id: idSchema,
  name: tagNameSchema,
  color: z.enum(TAG_COLORS),
  createdAt: timeSchema,
  usedAt: timeSchema,
  isUnused: z.boolean(),
});

export const manifestSchema = archiveHeaderSchema.extend({
  /** Equal in all parts of one export. */
  exportedAt: timeSchema,
  partNumber: z.number().int().safe().positive(),
  partCount: z.number().int().safe().positive().max(10_000),
  /** The files that are too large for any part, and lie beside the parts. */
  externalFiles: z.array(z.object({ name: z.string(), sizeBytes: z.number().int().safe().nonnegative() })),
  tags: z.array(tagRecordSchema).refine((tags) => new Set(tags.map(({ id }) => id)).size === tags.length),
});

const fileRecordSchema = z.discriminatedUnion('location', [
  z.object({ location: z.literal('archive'), name: z.string() }),
  z.object({
    location: z.literal('external'),
    name: z.string(),
    sizeBytes: z.number().int().safe().nonnegative(),
    crc32: z.number().int().min(0).max(0xffffffff),
  }),
]);

export const itemRecordSchema = z
  .object({
    id: idSchema,
    /** The item's row id, which is its key in the newest and oldest orders. */
    sortKey: z
      .number()
      .int()
      .min(1)
      .max(2 ** 44),
    kind: z.enum(ITEM_KINDS),
    status: z.enum(ITEM_STATUSES),
    title: titleSchema,
    isTitleEdited: z.boolean(),
    note: textSchema.transform((note) => truncateText(note, LIMITS.noteLength)),
    url: textSchema.nullable(),
    /** Null for a link, for shared text and for a file that was missing. */
    file: fileRecordSchema.nullable(),
    fileExtension: z.string().nullable(),
    mimeType: textSchema.nullable(),
    sizeBytes: z.number().int().safe().nonnegative().nullable(),
    sourceApp: textSchema.nullable(),
    createdAt: timeSchema,
    reviewedAt: timeSchema.nullable(),
    bundle: z
      .object({
        id: idSchema,
        title: titleSchema,
        isTitleEdited: z.boolean(),
        status: z.enum(ITEM_STATUSES),
        createdAt: timeSchema,
      })
      .nullable(),
    tags: z
      .array(z.object({ name: tagNameSchema, origin: z.enum(TAG_ORIGINS) }))
      .transform((tags) => tags.slice(0, LIMITS.tagsPerItem)),
    suggestions: z.array(
      z.object({ name: tagNameSchema, confidence: z.number().finite(), isPending: z.boolean() }),
    ),
    extractionState: z.enum(EXTRACTION_STATES),
    extractionReason: z.enum(EXTRACTION_REASONS).nullable(),
    barcodes: z.array(
      z.object({ format: z.enum(BARCODE_FORMATS), payload: z.string(), isLossless: z.boolean() }),
    ),
    text: z.string().nullable(),
  })
  // Only the scheme is checked, so that a stricter URL parser in a later release cannot refuse an old export.
  .refine(({ kind, url }) => kind !== 'link' || /^https?:/i.test(url ?? ''))
  .refine(({ kind, file }) => hasStoredFile(kind) || file === null);

export type Manifest = z.infer<typeof manifestSchema>;
export type TagRecord = z.infer<typeof tagRecordSchema>;
export type FileRecord = z.infer<typeof fileRecordSchema>;
export type ItemRecord = z.infer<typeof itemRecordSchema>;
