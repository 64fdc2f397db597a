// Runs one export or import at a time, and holds its progress and outcome. The archive code loads on first use.
import { useState } from 'react';
import type { ExportResult } from '../core/archive/exportArchive';
import type { ImportResult } from '../core/archive/importFile';
import type { TransferOptions } from '../core/archive/transfer';
import { describeError } from '../utils/describeError';
import { useRuntime } from './useRuntime';

export type TransferOperation = 'export' | 'import';

export type TransferOutcome =
  | { phase: 'exported'; result: ExportResult }
  | { phase: 'imported'; result: ImportResult }
  | { phase: 'cancelled' }
  | { phase: 'failed'; message: string };

export type TransferState = { operation: TransferOperation } & (
  TransferOutcome | { phase: 'running'; fraction: number; cancelTransfer: () => void }
);

interface DataTransfer {
  state: TransferState | null;
  exportData(): Promise<void>;
  shareExport(result: ExportResult): Promise<void>;
  importData(): Promise<void>;
}

export function useDataTransfer(): DataTransfer {
  const { context, services } = useRuntime();
  const [state, setState] = useState<TransferState | null>(null);

  async function runOperation(
    operation: TransferOperation,
    transferData: (options: TransferOptions) => Promise<TransferOutcome>,
  ): Promise<TransferOutcome> {
    const controller = new AbortController();
    const onProgress = (fraction: number): void =>
      setState({ operation, phase: 'running', fraction, cancelTransfer: () => controller.abort() });
    onProgress(0);
    const outcome = await transferData({ signal: controller.signal, onProgress }).catch(
      (error: unknown): TransferOutcome =>
        controller.signal.aborted
          ? { phase: 'cancelled' }
          : { phase: 'failed', message: describeError(error) },
    );
    setState({ operation, ...outcome });
    if (!controller.signal.aborted)
      services.hardware.playHaptic(outcome.phase === 'failed' ? 'warning' : 'success');
    return outcome;
  }

  const shareExport = ({ files }: ExportResult): Promise<void> =>
    services.externalApps.shareContent({ files, text: null });

  return {
    state,
    shareExport,
    async exportData() {
      const outcome = await runOperation('export', async (options) => {
        const { exportArchive } = await import('../core/archive/exportArchive');
        return { phase: 'exported', result: await exportArchive(context, options) };
      });
      if (outcome.phase === 'exported') await shareExport(outcome.result);
    },
    async importData() {
      const pickedFiles = await services.pickers.pickFiles();
      if (pickedFiles.length === 0) return;
      await runOperation('import', async (options) => {
        const { importFiles } = await import('../core/archive/importFile');
        return { phase: 'imported', result: await importFiles(context, pickedFiles, options) };
      });
    },
  };
}
