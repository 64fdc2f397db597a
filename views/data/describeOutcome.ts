// The outcome of an export or import in the user's words.
import type { ExportResult } from '../../core/archive/exportArchive';
import type { ImportResult } from '../../core/archive/importFile';
import { formatBytes } from '../../core/text/byteSizes';
import type { TransferOutcome } from '../../hooks/useDataTransfer';
import { formatCount, formatNumber } from '../../utils/formatCount';
import { quoteNames } from '../../utils/quoteNames';

interface OutcomeMessage {
  severity: 'success' | 'info' | 'warning' | 'error';
  text: string;
}

function describeExport({ files, itemCount, missingTitles }: ExportResult): OutcomeMessage[] {
  const size = formatBytes(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const ending = files.length > 1 ? ` in ${files.length} files. Keep them together.` : '.';
  const messages: OutcomeMessage[] = [
    { severity: 'success', text: `Exported ${formatCount(itemCount, 'item')} (${size})${ending}` },
  ];
  if (missingTitles.length > 0) {
    const text = `No file was found for ${quoteNames(missingTitles)}. Titles, tags and notes are in the export.`;
    messages.push({ severity: 'warning', text });
  }
  return messages;
}

function describeImportCounts(result: ImportResult): OutcomeMessage {
  const { importedCount, skippedCount, shortenedCount, repairedCount, isCancelled } = result;
  const skipReason = result.hasBookmarks ? 'already saved or not a web link' : 'already here';
  const sentences = [
    isCancelled && 'Stopped.',
    importedCount > 0 ? `Added ${formatCount(importedCount, 'item')}.` : 'No items were added.',
    skippedCount > 0 && `Skipped ${formatNumber(skippedCount)} (${skipReason}).`,
    shortenedCount > 0 && `Shortened the title, note or tags of ${formatNumber(shortenedCount)}.`,
    repairedCount > 0 && `Brought back ${formatCount(repairedCount, 'missing file')}.`,
    isCancelled && 'Pick the same files to continue.',
  ];
  const isSuccess = !isCancelled && importedCount + repairedCount > 0;
  return { severity: isSuccess ? 'success' : 'info', text: sentences.filter(Boolean).join(' ') };
}

function describeImport(result: ImportResult): OutcomeMessage[] {
  const { missingTitles, omittedPartNumbers, refusedFiles } = result;
  const messages = [describeImportCounts(result)];
  if (omittedPartNumbers.length > 0) {
    const parts = `${omittedPartNumbers.length > 1 ? 'parts' : 'part'} ${omittedPartNumbers.join(', ')}`;
    messages.push({
      severity: 'info',
      text: `This export has several parts. If you haven’t yet, restore ${parts} too.`,
    });
  }
  if (missingTitles.length > 0) {
    const text = `The file is missing or damaged for ${quoteNames(missingTitles)}. If a large file came beside the zip, pick both together.`;
    messages.push({ severity: 'warning', text });
  }
  for (const { name, message } of refusedFiles)
    messages.push({ severity: 'error', text: name === null ? message : `${quoteNames([name])}: ${message}` });
  return messages;
}

export function describeOutcome(outcome: TransferOutcome): OutcomeMessage[] {
  if (outcome.phase === 'exported') return describeExport(outcome.result);
  if (outcome.phase === 'imported') return describeImport(outcome.result);
  return [
    outcome.phase === 'failed'
      ? { severity: 'error', text: outcome.message }
      : { severity: 'info', text: 'Cancelled.' },
  ];
}
