// What a screen shows in place of content: nothing yet, still loading, or failed.
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SHORT_SCREEN_HEIGHT } from '../constants/layout';
import { Button } from './Button';
import type { IconName } from './Icon';
import { LuggageTag } from './LuggageTag';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  message: string;
}

/** The children say or offer what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { height } = useSafeAreaFrame();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 20,
        paddingBottom: 84,
      }}
    >
      <Column width="100%" maxWidth={320} alignSelf="center" alignItems="center" gap={6}>
        <LuggageTag size={height < SHORT_SCREEN_HEIGHT ? 64 : 120} icon={icon} />
        <Text variant="title" role="heading" aria-level={2} textAlign="center" marginTop={8}>
          {title}
        </Text>
        <Text color="$secondaryText" textAlign="center" maxWidth="100%">
          {message}
        </Text>
        <Column alignSelf="stretch" gap={8} marginTop={12}>
          {children}
        </Column>
      </Column>
    </ScrollView>
  );
}

export function LoadFailure({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState icon="alert" title="This couldn’t be loaded" message="Nothing you saved has changed.">
      <Button label="Try again" tone="prominent" onPress={onRetry} />
    </EmptyState>
  );
}
