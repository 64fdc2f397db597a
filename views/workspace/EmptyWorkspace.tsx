// An empty list explains itself: nothing saved yet, everything still in the queue, or nothing that matches.
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type FilterCounts, useExtractionBacklog } from '../../hooks/useCounts';
import { usePreference } from '../../hooks/usePreference';
import { clearFilters, countFilters } from '../../hooks/useWorkspaceFilter';
import { formatCount, formatNumber } from '../../utils/formatCount';

function NoMatches({
  text,
  filterCount,
  queuedCount,
}: {
  text: string;
  filterCount: number;
  queuedCount: number;
}): ReactElement {
  const [, setIncludeQueue] = usePreference('includeQueue');
  const { fileCount, linkCount } = useExtractionBacklog();
  const unreadCount = fileCount + linkCount;
  const conditions = [
    text && `“${text}”`,
    filterCount > 0 && `your ${formatCount(filterCount, 'active filter')}`,
  ];
  return (
    <EmptyState
      icon="search"
      title="No matches"
      message={`Nothing in your library matches ${conditions.filter(Boolean).join(' with ')}.`}
    >
      {queuedCount > 0 && (
        <Button
          label={`${formatNumber(queuedCount)} more in queue`}
          icon="file-tray-outline"
          tone="prominent"
          onPress={() => setIncludeQueue(true)}
        />
      )}
      {filterCount > 0 && (
        <Button label={text ? 'Search without filters' : 'Show everything'} onPress={clearFilters} />
      )}
      {text !== '' && unreadCount > 0 && (
        <Notice
          icon="hourglass-outline"
          message={`${formatCount(unreadCount, 'item is', 'items are')} still being read. Matches appear as soon as they are found.`}
        />
      )}
    </EmptyState>
  );
}

export function EmptyWorkspace({ counts }: { counts: FilterCounts | undefined }): ReactElement | null {
  const navigation = useAppNavigation();
  if (counts?.itemCount !== 0) return null;
  const { filter } = counts;
  const text = filter.text.trim();
  const filterCount = countFilters(filter);
  if (text !== '' || filterCount > 0)
    return <NoMatches text={text} filterCount={filterCount} queuedCount={counts.hiddenQueuedCount} />;
  if (counts.hiddenQueuedCount > 0) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="Your library is empty"
        message={`${formatCount(counts.hiddenQueuedCount, 'item is', 'items are')} waiting in the Queue. What you keep shows up here.`}
      >
        <Button label="Review the queue" tone="prominent" onPress={() => navigation.navigate('Review')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Nothing saved yet"
      message="Keep links, screenshots and files. Find them by any word inside."
    >
      <Card paddingVertical={6}>
        <ListRow
          icon="share-outline"
          iconFill="neutral"
          label="Tap Share in any app"
          description="Browser, photos or files"
        />
        <ListRow icon="pricetag-outline" label="Choose Tagnook" description="It saves in a second" />
        <ListRow
          icon="file-tray-outline"
          iconFill="confirm"
          label="Tag it later"
          description="It waits in the Queue"
        />
      </Card>
    </EmptyState>
  );
}
