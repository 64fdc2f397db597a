// The text that was read from an item: its state in plain words, and the passage with the first search match.
import { type ReactElement, useMemo } from 'react';
import { Button } from '../../components/Button';
import { HighlightedText } from '../../components/HighlightedText';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { SELECTABLE_TEXT, Text } from '../../components/Text';
import { FLEX_FILL, SCREEN_PADDING } from '../../constants/layout';
import type { ItemDetail } from '../../core/models';
import { type HighlightTerm, highlightText } from '../../core/text/highlight';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useItemActions } from '../../hooks/useItemActions';
import { usePreference } from '../../hooks/usePreference';
import { describeExtraction } from '../../utils/describeExtraction';
import { splitTextBlocks } from '../../utils/splitTextBlocks';

export function ExtractedTextSection({
  item,
  terms,
}: {
  item: ItemDetail;
  terms: readonly HighlightTerm[];
}): ReactElement {
  const navigation = useAppNavigation();
  const { copyText, retryExtraction } = useItemActions();
  const [canFetchPages] = usePreference('fetchPageTitles');
  const text = item.extractedText ?? '';
  const { blocks, firstMatchIndex } = useMemo(() => splitTextBlocks(text, terms), [text, terms]);
  const passage = blocks[firstMatchIndex]?.trim();
  const message = describeExtraction(item);
  const canRetry =
    (item.extractionState === 'failed' || item.extractionReason === 'page_fetch_off') &&
    (item.kind !== 'link' || canFetchPages);
  // The preview of shared text already shows its start.
  const showsPassage = item.kind !== 'text' || firstMatchIndex > 0;
  return (
    <Section title={item.kind === 'text' ? 'Text' : 'Text inside'}>
      <Column gap={10} padding={SCREEN_PADDING}>
        {message !== null && <Text color="$secondaryText">{message}</Text>}
        {canRetry && <Button label="Try again" icon="refresh" onPress={() => retryExtraction(item.id)} />}
        {passage !== undefined && showsPassage && (
          <Text
            testID="extracted-text"
            fontSize={14}
            lineHeight={20}
            style={SELECTABLE_TEXT}
            numberOfLines={terms.length > 0 ? undefined : 10}
          >
            <HighlightedText
              segments={highlightText(
                `${firstMatchIndex > 0 ? '… ' : ''}${passage}${firstMatchIndex < blocks.length - 1 ? ' …' : ''}`,
                terms,
              )}
            />
          </Text>
        )}
        {passage !== undefined && (
          <Row gap={8}>
            <Button
              label="Copy text"
              icon="copy-outline"
              tone="input"
              style={FLEX_FILL}
              onPress={() => copyText(text)}
            />
            <Button
              label="Read all"
              icon="expand-outline"
              tone="input"
              style={FLEX_FILL}
              onPress={() => navigation.navigate('ItemText', { itemId: item.id, terms })}
            />
          </Row>
        )}
      </Column>
    </Section>
  );
}
