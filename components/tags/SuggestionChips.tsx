// The tags that AI suggests, as dashed chips: tap one to accept it, dismiss it, or accept all.
import type { ReactElement } from 'react';
import type { TagSuggestion } from '../../core/models';
import { useSuggestions } from '../../hooks/useSuggestions';
import type { UndoableChange } from '../../hooks/useUndo';
import { Row } from '../Stack';
import { Chip, CHIP_GAP } from './Chip';

interface SuggestionChipsProps {
  itemIds: readonly string[];
  suggestions: readonly TagSuggestion[];
  onChange: (change: UndoableChange) => void;
}

export function SuggestionChips({
  itemIds,
  suggestions,
  onChange,
}: SuggestionChipsProps): ReactElement | null {
  const { acceptNames, dismissName } = useSuggestions(itemIds, onChange);
  const names = suggestions.map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Row flexWrap="wrap" columnGap={CHIP_GAP}>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          appearance="suggested"
          aria-label={`Accept suggested tag ${name}`}
          onPress={() => acceptNames([name])}
          removal={{ label: `Dismiss suggested tag ${name}`, onPress: () => dismissName(name) }}
        />
      ))}
      {names.length > 1 && (
        <Chip
          label="Accept all"
          appearance="action"
          icon="sparkles-outline"
          onPress={() => acceptNames(names)}
        />
      )}
    </Row>
  );
}
