// Shown when the database cannot be opened or a screen fails to render. It changes no data.
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Column } from '../components/Stack';
import { SELECTABLE_TEXT, Text } from '../components/Text';
import { isDiskFullError, NewerDatabaseError, UserFacingError } from '../core/errors';
import { useCaptures } from '../hooks/useCaptures';
import { describeError } from '../utils/describeError';

interface FaultScreenProps {
  stage: 'startup' | 'render';
  error: unknown;
  onRetry: () => void;
}

function describeFault({ stage, error }: FaultScreenProps): {
  title: string;
  message: string;
  detail?: string;
} {
  if (stage === 'render') {
    return {
      title: 'Something went wrong',
      message: 'This screen couldn’t be shown. Everything you saved is safe.',
      detail: String(error),
    };
  }
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update Tagnook',
      message:
        'Your library was saved by a newer version of Tagnook. Install the latest version to open it. Nothing was changed.',
    };
  }
  const title = 'Your library couldn’t be opened';
  if (error instanceof UserFacingError || isDiskFullError(error))
    return { title, message: describeError(error) };
  return {
    title,
    message:
      'Nothing was changed or deleted. Try again, or restart your phone. Keep Tagnook installed: removing it erases your files.',
    detail: String(error),
  };
}

export function FaultScreen(props: FaultScreenProps): ReactElement {
  const { title, message, detail } = describeFault(props);
  const hasUnsavedShare = useCaptures(({ sessions }) => props.stage === 'startup' && sessions.length > 0);
  return (
    <Column flex={1} paddingTop={useSafeAreaInsets().top} backgroundColor="$surface">
      <EmptyState icon="alert" title={title} message={message}>
        {hasUnsavedShare && (
          <Notice
            icon="alert-circle-outline"
            tone="destructive"
            message="What you just shared was not saved."
          />
        )}
        <Button label="Try again" tone="prominent" onPress={props.onRetry} />
        {detail !== undefined && (
          <Text variant="meta" textAlign="center" numberOfLines={4} marginTop={8} style={SELECTABLE_TEXT}>
            {detail}
          </Text>
        )}
      </EmptyState>
    </Column>
  );
}
