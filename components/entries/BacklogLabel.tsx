// A count of items, followed by quiet progress while files wait to be read.
import type { ReactElement } from 'react';
import { useExtractionBacklog } from '../../hooks/useCounts';
import { formatCount } from '../../utils/formatCount';
import { Text } from '../Text';

export function BacklogLabel({ prefix }: { prefix: string }): ReactElement {
  const { fileCount } = useExtractionBacklog();
  return (
    <Text variant="meta" flex={1} numberOfLines={1}>
      {fileCount > 0 ? `${prefix} · Reading ${formatCount(fileCount, 'file')}…` : prefix}
    </Text>
  );
}
