// Plain words for each state of reading an item's text.
import type { ExtractionReason, ItemDetail } from '../core/models';

const REASON_MESSAGES: Record<ExtractionReason, string> = {
  character_limit: 'This is very long, so only its first 1,000,000 characters are searchable.',
  ocr_page_limit: 'Only the first 50 scanned pages were read.',
  unzip_limit: 'This document unpacks to more than 200 MB, so only its first part was read.',
  file_too_large: 'Files over 50 MB aren’t read. You can still find this one by its title, note and tags.',
  unsupported_type:
    'Tagnook can’t read text from this kind of file. You can still find it by its title, note and tags.',
  empty_file: 'This file is empty.',
  locked: 'This file is locked with a password, so its text can’t be read.',
  page_fetch_off: 'This page wasn’t read, because reading pages was switched off.',
  imported_link:
    'Imported bookmarks aren’t fetched. You can find this one by its title, address, note and tags.',
  unreadable:
    'Some or all of the text couldn’t be read. The file may be damaged; it is kept exactly as you shared it.',
  file_missing: 'The text couldn’t be read, because the file is missing.',
  page_unavailable: 'The page couldn’t be read. The link itself is saved.',
};

type ExtractionFields = Pick<ItemDetail, 'kind' | 'extractionState' | 'extractionReason' | 'extractedText'>;

/** Null when all the text was read and there is some. */
export function describeExtraction({
  kind,
  extractionState,
  extractionReason,
  extractedText,
}: ExtractionFields): string | null {
  if (extractionState === 'pending') {
    return kind === 'link'
      ? 'Waiting to read the page. This needs a connection.'
      : 'Reading the text on your phone…';
  }
  if (extractionReason) return REASON_MESSAGES[extractionReason];
  if (extractionState === 'failed') return REASON_MESSAGES.unreadable;
  if (kind === 'file' && extractedText?.includes('\ufffd'))
    return 'Some letters couldn’t be read, because this file isn’t saved as UTF-8. The file itself is unchanged.';
  return extractedText?.trim() ? null : 'No text was found.';
}
