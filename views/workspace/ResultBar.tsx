// The lines above the list: how many items match, "Include queue", and how the search was read.
import type { ReactElement } from 'react';
import { BacklogLabel } from '../../components/entries/BacklogLabel';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toggle, ToggleTrack } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { SCREEN_PADDING } from '../../constants/layout';
import type { SearchTerm } from '../../core/search/listEntries';
import type { FilterCounts } from '../../hooks/useCounts';
import { usePreference } from '../../hooks/usePreference';
import { countFilters } from '../../hooks/useWorkspaceFilter';
import { describeFallback } from '../../utils/describeFallback';
import { formatCount, formatNumber } from '../../utils/formatCount';

export function ResultBar({
  counts,
  terms,
}: {
  counts: FilterCounts | undefined;
  terms: readonly SearchTerm[];
}): ReactElement {
  const [includeQueue, setIncludeQueue] = usePreference('includeQueue');
  const isNarrowed =
    counts !== undefined && (countFilters(counts.filter) > 0 || counts.filter.text.trim() !== '');
  // An empty result offers the queue in its own words.
  const hiddenQueuedCount =
    isNarrowed && !includeQueue && counts.itemCount > 0 ? counts.hiddenQueuedCount : 0;
  const fallbackMessage = describeFallback(terms);
  return (
    <Column paddingHorizontal={SCREEN_PADDING}>
      <Row gap={12}>
        {/* It shares this line so that rows do not move under the finger when the count arrives. */}
        {hiddenQueuedCount > 0 ? (
          <Touchable style={{ flex: 1 }} onPress={() => setIncludeQueue(true)}>
            <Row gap={5}>
              <Icon name="file-tray-outline" size={15} color="accentText" />
              <Text variant="chip" color="$accentText" numberOfLines={1} flexShrink={1}>
                {`${formatNumber(hiddenQueuedCount)} more in queue`}
              </Text>
            </Row>
          </Touchable>
        ) : (
          <BacklogLabel prefix={counts ? formatCount(counts.itemCount, 'item') : ''} />
        )}
        <Toggle label="Include queue" isOn={includeQueue} onChange={setIncludeQueue}>
          <Row gap={6}>
            <Text variant="meta">Include queue</Text>
            <ToggleTrack isOn={includeQueue} height={18} />
          </Row>
        </Toggle>
      </Row>
      {fallbackMessage !== null && (
        <Text variant="meta" color="$text" role="status" marginBottom={4}>
          {fallbackMessage}
        </Text>
      )}
    </Column>
  );
}
