// A pushed screen whose subject is not there: still loading, failed to load, or deleted, in which case it closes.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SCREEN_PADDING } from '../constants/layout';
import { useCloseWhenDeleted } from '../hooks/useAppNavigation';
import { LoadFailure } from './EmptyState';
import { Screen, StackHeader } from './Screen';
import { Card } from './Stack';

export function PendingScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult<unknown>;
}): ReactElement {
  useCloseWhenDeleted(query.data === null);
  return (
    <Screen>
      <StackHeader title={title} />
      {query.isError ? (
        <LoadFailure onRetry={query.refetch} />
      ) : (
        <Card role="progressbar" aria-label="Loading" height={220} margin={SCREEN_PADDING} />
      )}
    </Screen>
  );
}
