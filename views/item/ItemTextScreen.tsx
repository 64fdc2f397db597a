// An item's whole text, opened at the first search match.
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { HighlightedText } from '../../components/HighlightedText';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen, StackHeader } from '../../components/Screen';
import { SELECTABLE_TEXT, Text } from '../../components/Text';
import type { ScreenProps } from '../../constants/routes';
import { highlightText } from '../../core/text/highlight';
import { useItem } from '../../hooks/useItem';
import { useItemActions } from '../../hooks/useItemActions';
import { splitTextBlocks } from '../../utils/splitTextBlocks';

export function ItemTextScreen({ route }: ScreenProps<'ItemText'>): ReactElement {
  const { itemId, terms } = route.params;
  const query = useItem(itemId);
  const { copyText } = useItemActions();
  const { bottom } = useSafeAreaInsets();
  const text = query.data?.extractedText ?? '';
  const { blocks, firstMatchIndex } = useMemo(() => splitTextBlocks(text, terms), [text, terms]);
  if (!query.data) return <PendingScreen title="Text" query={query} />;
  return (
    <Screen background="surface">
      <StackHeader title={query.data.title}>
        <IconButton label="Copy text" icon="copy-outline" tone="neutral" onPress={() => copyText(text)} />
      </StackHeader>
      <FlashList
        data={blocks}
        tabIndex={0}
        initialScrollIndex={firstMatchIndex || undefined}
        contentContainerStyle={{ padding: 16, paddingBottom: bottom + 32 }}
        renderItem={({ item: block }) => (
          <Text lineHeight={23} style={SELECTABLE_TEXT}>
            <HighlightedText segments={highlightText(block.replace(/\r?\n$/, ''), terms)} />
          </Text>
        )}
      />
    </Screen>
  );
}
