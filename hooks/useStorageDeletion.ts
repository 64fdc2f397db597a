// "Delete all data", after a confirmation that gives the counts.
import { useMutation } from '@tanstack/react-query';
import { type DataCounts, getDataCounts } from '../core/storage/dataCounts';
import { deleteAllData } from '../core/storage/deleteAllData';
import { formatCount } from '../utils/formatCount';
import { requestConfirmation } from './useConfirmation';
import { useRuntime } from './useRuntime';
import { showToast } from './useToast';

function describeDeletion({ itemCount, fileCount, tagCount, hasApiKey }: DataCounts): string {
  const items =
    formatCount(itemCount, 'item') + (fileCount > 0 ? ` (with ${formatCount(fileCount, 'file')})` : '');
  const settings = hasApiKey ? ', your settings and your AI key' : ' and your settings';
  return `This removes ${items}, ${formatCount(tagCount, 'tag')}${settings} from this phone. Only an export that you saved elsewhere can bring your items back.`;
}

export function useStorageDeletion(): { isDeleting: boolean; confirmDeletion: () => Promise<void> } {
  const { context } = useRuntime();
  const { isPending, mutateAsync } = useMutation({ mutationFn: () => deleteAllData(context) });
  return {
    isDeleting: isPending,
    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: 'Delete all data?',
        message: describeDeletion(await getDataCounts(context)),
        confirmLabel: 'Delete all',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await mutateAsync();
      showToast('All data deleted');
    },
  };
}
