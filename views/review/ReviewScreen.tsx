// The queue, one entry at a time.
import { type ReactElement, useEffect } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PendingScreen } from '../../components/PendingScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, StackHeader } from '../../components/Screen';
import type { EntryReference } from '../../core/models';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntry, useQueueReferences } from '../../hooks/useEntries';
import { useItemActions } from '../../hooks/useItemActions';
import { useReviewSession } from '../../hooks/useReviewSession';
import { hideToast } from '../../hooks/useToast';
import { describeEntry } from '../../utils/describeEntry';
import { formatCount, formatNumber } from '../../utils/formatCount';
import { ReviewEntry } from './ReviewEntry';

function DeleteButton({ reference: { id, itemIds } }: { reference: EntryReference }): ReactElement {
  const { data: entry } = useEntry(id);
  const { confirmDeletion } = useItemActions();
  const title = entry ? describeEntry(entry).title : undefined;
  return (
    <IconButton
      label="Delete"
      icon="trash-outline"
      tone="destructive"
      onPress={() => confirmDeletion(itemIds, title)}
    />
  );
}

function ReviewSteps({ queue }: { queue: readonly EntryReference[] }): ReactElement {
  const navigation = useAppNavigation();
  const session = useReviewSession(queue);
  const { currentEntry, doneCount, totalCount } = session;
  return (
    <Screen>
      <StackHeader
        title={currentEntry ? `${formatNumber(doneCount + 1)} of ${formatNumber(totalCount)}` : 'Review'}
      >
        <IconButton
          label="Undo last step"
          icon="arrow-undo-outline"
          tone="neutral"
          disabled={!session.canUndo}
          onPress={session.undoLastStep}
        />
        {currentEntry && <DeleteButton reference={currentEntry} />}
      </StackHeader>
      <ProgressBar label="Review progress" fraction={totalCount === 0 ? 1 : doneCount / totalCount} />
      {currentEntry ? (
        <ReviewEntry key={currentEntry.id} reference={currentEntry} session={session} />
      ) : (
        <EmptyState
          icon="checkmark"
          title={queue.length === 0 ? 'Queue clear' : 'That’s all for now'}
          message={
            queue.length === 0
              ? 'Everything you kept is in your library.'
              : `${formatCount(queue.length, 'entry is', 'entries are')} still in the Queue.`
          }
        >
          <Button label="Done" tone="prominent" onPress={() => navigation.goBack()} />
          {queue.length > 0 && <Button label="Review the rest" onPress={session.restartSession} />}
        </EmptyState>
      )}
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  const query = useQueueReferences();
  // A toast from the previous screen would cover the tags.
  useEffect(() => hideToast(), []);
  return query.data ? <ReviewSteps queue={query.data} /> : <PendingScreen title="Review" query={query} />;
}
