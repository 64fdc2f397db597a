// The storage that the app uses: the total, a bar divided by kind, and its legend.
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_PADDING } from '../../constants/layout';
import { CHART_COLORS } from '../../constants/theme';
import type { ItemKind, TagColor } from '../../core/models';
import type { StorageUsage } from '../../core/storage/storageUsage';
import { formatBytes } from '../../core/text/byteSizes';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { formatNumber } from '../../utils/formatCount';

interface Segment {
  label: string;
  color: TagColor;
  sizeBytes: number;
  itemCount?: number;
}

const KIND_STYLES: Record<ItemKind, Pick<Segment, 'label' | 'color'>> = {
  image: { label: 'Images', color: 'peach' },
  pdf: { label: 'PDFs', color: 'blue' },
  file: { label: 'Other files', color: 'green' },
  link: { label: 'Links', color: 'purple' },
  text: { label: 'Text', color: 'yellow' },
};

function getSegments({ kinds, indexBytes, cacheBytes }: StorageUsage): Segment[] {
  const segments: Segment[] = [
    ...kinds.map(({ kind, ...usage }) => ({ ...KIND_STYLES[kind], ...usage })),
    { label: 'Search index', color: 'gray', sizeBytes: indexBytes },
    { label: 'Temporary copies', color: 'teal', sizeBytes: cacheBytes },
  ];
  return segments.filter(({ sizeBytes, itemCount }) => sizeBytes > 0 || Boolean(itemCount));
}

export function StorageChart(): ReactElement {
  const { data: usage, isError, refetch } = useStorageUsage();
  const segments = usage ? getSegments(usage) : [];
  if (isError) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return (
      <Column padding={SCREEN_PADDING}>
        <Notice icon="alert-circle-outline" tone="chip" message="Couldn’t measure storage." action={action} />
      </Column>
    );
  }
  return (
    <Column gap={10} padding={SCREEN_PADDING}>
      <Text variant="label">{usage ? `${formatBytes(usage.totalBytes)} used` : 'Measuring…'}</Text>
      <Row
        aria-hidden
        height={10}
        gap={2}
        borderRadius={5}
        overflow="hidden"
        backgroundColor={usage ? undefined : '$input'}
      >
        {usage &&
          segments.map(({ label, color, sizeBytes }) => (
            <Column
              key={label}
              height={10}
              minWidth={3}
              flexGrow={Math.round((1000 * sizeBytes) / usage.totalBytes)}
              backgroundColor={CHART_COLORS[color]}
            />
          ))}
      </Row>
      {usage && (
        <Column role="list" aria-label="Storage by kind" gap={6}>
          {segments.map(({ label, color, sizeBytes, itemCount }) => (
            <Row key={label} role="listitem" gap={8}>
              <Column width={10} height={10} borderRadius={5} backgroundColor={CHART_COLORS[color]} />
              <Text variant="meta" color="$text" flex={1}>
                {label}
                {itemCount !== undefined && <Text variant="meta"> · {formatNumber(itemCount)}</Text>}
              </Text>
              <Text variant="meta">{formatBytes(sizeBytes)}</Text>
            </Row>
          ))}
        </Column>
      )}
    </Column>
  );
}
