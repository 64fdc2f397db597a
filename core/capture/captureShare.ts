// Saves one share to the queue: files first, then all rows in one transaction. It resolves after the commit.
import { Semaphore } from 'async-mutex';
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { isDiskFullError, UserFacingError } from '../errors';
import { discardItemFiles, reserveItemFiles } from '../files/journal';
import { type Item, LIMITS, type Share } from '../models';
import { countCodePoints, normalizeLine, sanitizeText } from '../text/limits';
import { insertCapture } from './insertCapture';
import {
  type CaptureFailure,
  createFileDraft,
  createLinkDraft,
  createTextDraft,
  type ItemDraft,
} from './itemDrafts';
import { parseSharedLinks } from './parseSharedText';

const CONCURRENT_COPY_COUNT = 4;

interface CaptureOptions {
  /** When the user shared, if that was earlier than now. */
  createdAt?: number;
  /** Runs in the capture's transaction, after the items are inserted. */
  onInsert?: (sql: SqlSession, items: readonly Item[]) => Promise<void>;
}

/** Both lists are empty for a share with nothing in it. More than one item form a bundle. */
export interface CaptureResult {
  items: Item[];
  failures: CaptureFailure[];
}

/** Puts the subject in the first item's note or, when it does not fit there, in a text item of its own. */
async function addSubject(context: CoreContext, drafts: ItemDraft[], subject: string): Promise<ItemDraft[]> {
  const [first, ...others] = drafts;
  if (!first || subject === '') return drafts;
  const subjectLine = normalizeLine(subject);
  if (first.note.includes(subject) || drafts.some(({ title, uri }) => [title, uri].includes(subjectLine)))
    return drafts;
  const note = `${subject}\n${first.note}`.trim();
  if (countCodePoints(note) <= LIMITS.noteLength) return [{ ...first, note }, ...others];
  return [...drafts, await createTextDraft(context.services.createUuid(), subject)];
}

async function saveShare(
  context: CoreContext,
  share: Share,
  options: CaptureOptions,
): Promise<CaptureResult> {
  const { files, createUuid } = context.services;
  const sharedFiles = (share.files ?? []).map((file) => ({ file, id: createUuid() }));
  const failures = [
    ...(share.unreadableNames ?? []).map((name): CaptureFailure => ({ name, reason: 'unreadable' })),
    ...(share.diskFullNames ?? []).map((name): CaptureFailure => ({ name, reason: 'disk_full' })),
  ];
  const fileCount = sharedFiles.length + failures.length;
  let subject = sanitizeText(share.subject ?? '').trim();
  let text = sanitizeText(share.text ?? '');
  if (fileCount === 0 && text.trim() === '') [text, subject] = [subject, ''];

  const hasText = text.trim() !== '';
  const links = hasText ? parseSharedLinks(text) : [];
  const entryCount = fileCount + (links?.length ?? 1);
  if (entryCount > LIMITS.entriesPerShare) {
    throw new UserFacingError(
      `That’s ${entryCount} items, and Tagnook takes up to ${LIMITS.entriesPerShare} at a time. Nothing was saved.`,
    );
  }

  const fileIds = sharedFiles.map(({ id }) => id);
  let items: Item[] = [];
  await reserveItemFiles(context, fileIds);
  try {
    const semaphore = new Semaphore(CONCURRENT_COPY_COUNT);
    const copies = sharedFiles.map(({ id, file }) =>
      semaphore.runExclusive(() => createFileDraft(files, id, file)),
    );
    const drafts: ItemDraft[] = [];
    for (const result of await Promise.all(copies)) {
      if ('reason' in result) failures.push(result);
      else drafts.push(result);
    }
    drafts.push(
      ...(links?.map((link) => createLinkDraft(createUuid(), link)) ?? [
        await createTextDraft(createUuid(), text),
      ]),
    );
    if (drafts.length === 0) return { items, failures };

    const capture = {
      drafts: await addSubject(context, drafts, subject),
      sourceApp: normalizeLine(share.sourceApp ?? '') || null,
      createdAt: options.createdAt ?? Date.now(),
    };
    items = await commitChange(context, async (sql) => {
      const insertedItems = await insertCapture(context, sql, capture);
      await options.onInsert?.(sql, insertedItems);
      return insertedItems;
    });
    return { items, failures };
  } finally {
    const savedIds = new Set(items.map(({ id }) => id));
    await discardItemFiles(
      context,
      fileIds.filter((id) => !savedIds.has(id)),
    );
  }
}

export async function captureShare(
  context: CoreContext,
  share: Share,
  options: CaptureOptions = {},
): Promise<CaptureResult> {
  const { files } = context.services;
  try {
    return await saveShare(context, share, options);
  } catch (error) {
    throw isDiskFullError(error)
      ? new UserFacingError('Your phone is out of storage. Nothing was saved.')
      : error;
  } finally {
    // A cached copy that cannot be removed must not turn a committed capture into a failure.
    const temporaryFiles = (share.files ?? []).filter(({ isTemporary }) => isTemporary);
    await Promise.allSettled(temporaryFiles.map(({ uri }) => files.deletePath(uri)));
  }
}
