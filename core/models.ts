// The product's types and limits. Ids are UUIDs and times are epoch milliseconds.

const MEGABYTE = 1024 * 1024;

/** Lengths count Unicode code points. */
export const LIMITS = {
  titleLength: 200,
  noteLength: 2000,
  queryLength: 200,
  tagNameLength: 40,
  tagsPerItem: 20,
  suggestionsPerItem: 5,
  entriesPerShare: 500,
  jobAttempts: 3,
  extractionFileBytes: 50 * MEGABYTE,
  extractedTextLength: 1_000_000,
  ocrPages: 50,
  unzippedDocumentBytes: 200 * MEGABYTE,
  bookmarkFileBytes: 100 * MEGABYTE,
} as const;

export const ITEM_KINDS = ['image', 'pdf', 'file', 'link', 'text'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const ITEM_STATUSES = ['queued', 'library'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const EXTRACTION_STATES = ['pending', 'done', 'failed', 'n/a'] as const;
export type ExtractionState = (typeof EXTRACTION_STATES)[number];

/** Why an item has no text, or only part of it. */
export const EXTRACTION_REASONS = [
  // With state "done": the text so far was kept.
  'character_limit',
  'ocr_page_limit',
  'unzip_limit',
  // With state "n/a".
  'file_too_large',
  'unsupported_type',
  'empty_file',
  'locked',
  'page_fetch_off',
  'imported_link',
  // With state "failed".
  'unreadable',
  'file_missing',
  'page_unavailable',
] as const;
export type ExtractionReason = (typeof EXTRACTION_REASONS)[number];

export const TAG_COLORS = ['peach', 'yellow', 'green', 'teal', 'blue', 'purple', 'pink', 'gray'] as const;
export type TagColor = (typeof TAG_COLORS)[number];

export const TAG_ORIGINS = ['user', 'ai'] as const;
export type TagOrigin = (typeof TAG_ORIGINS)[number];

export const SORT_ORDERS = ['newest', 'oldest', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const AI_PROVIDERS = ['off', 'openai', 'anthropic', 'gemini', 'custom'] as const;
export type AiProvider = (typeof AI_PROVIDERS)[number];

export const BARCODE_FORMATS = [
  'qr',
  'aztec',
  'pdf417',
  'data_matrix',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'code93',
  'itf',
  'codabar',
  'other',
] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export interface Barcode {
  format: BarcodeFormat;
  payload: string;
  /** False when the symbol holds more than `payload` as UTF-8: binary data, another charset or GS1 markers. */
  isLossless: boolean;
}

export interface Tag {
  id: string;
  name: string;
  color: TagColor;
  createdAt: number;
}

export interface CountedTag extends Tag {
  itemCount: number;
}

/** An accepted tag of an item. */
export interface ItemTag extends Tag {
  origin: TagOrigin;
}

/** An item tag with origin "ai" that is not accepted yet. It has no Tag until it is accepted. */
export interface TagSuggestion {
  name: string;
  confidence: number;
}

export interface Item {
  id: string;
  kind: ItemKind;
  title: string;
  sourceApp: string | null;
  /** A link's URL, a file's path relative to the document directory, or empty for shared text. */
  uri: string;
  mimeType: string | null;
  sizeBytes: number | null;
  note: string;
  extractionState: ExtractionState;
  extractionReason: ExtractionReason | null;
  status: ItemStatus;
  bundleId: string | null;
  bundleTitle: string | null;
  createdAt: number;
  reviewedAt: number | null;
  hasThumbnail: boolean;
  tags: ItemTag[];
  suggestions: TagSuggestion[];
  /** The item with the same content that a merge would keep. */
  duplicateOfId: string | null;
}

export interface ItemDetail extends Item {
  /** For kind "text", the shared text itself. */
  extractedText: string | null;
  barcodes: Barcode[];
  /** Null for links and shared text. */
  fileUri: string | null;
  /** A full-size picture: the image itself, or a PDF's rendered first page. */
  previewUri: string | null;
  isFileMissing: boolean;
}

export interface Bundle {
  id: string;
  title: string;
  status: ItemStatus;
  createdAt: number;
  memberIds: string[];
  /** The first three members, for the stacked tile. */
  previewMembers: Item[];
  /** The tags that every member has. */
  sharedTags: Tag[];
  /** The five pending suggestions that most members have. */
  suggestions: TagSuggestion[];
  /** The members that duplicate another item. */
  duplicateMemberIds: string[];
}

/** Identifies one list row. `itemIds` are the items that an action on the row applies to. */
export interface EntryReference {
  id: string;
  itemIds: string[];
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** One list row: an item, or a whole bundle. */
export type Entry = EntryReference &
  ({ type: 'item'; item: Item; snippet: TextSegment[] | null } | { type: 'bundle'; bundle: Bundle });

export interface SharedFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
  /** True for a copy that a share or picker library made in the app's cache; it is removed after use. */
  isTemporary: boolean;
}

/** One share action, or one in-app add. */
export interface Share {
  text?: string | null;
  subject?: string | null;
  sourceApp?: string | null;
  files?: SharedFile[];
  /** Entries that the receiver could not read; null where the sender gave no name. */
  unreadableNames?: (string | null)[];
  /** Entries that the receiver had no space to copy. */
  diskFullNames?: (string | null)[];
}

export function hasStoredFile(kind: ItemKind): boolean {
  return kind !== 'link' && kind !== 'text';
}

/** What a list shows. Every condition must hold. */
export interface EntryFilter {
  text: string;
  scope: ItemStatus | 'all';
  tagIds: readonly string[];
  excludedTagIds: readonly string[];
  isUntagged: boolean;
  /** Any of these kinds; empty for all. */
  kinds: readonly ItemKind[];
}

export const LIBRARY_FILTER: EntryFilter = {
  text: '',
  scope: 'library',
  tagIds: [],
  excludedTagIds: [],
  isUntagged: false,
  kinds: [],
};

export const QUEUE_FILTER: EntryFilter = { ...LIBRARY_FILTER, scope: 'queued' };
