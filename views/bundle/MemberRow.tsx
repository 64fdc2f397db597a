// One member of a bundle, with the button that takes it out.
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { EntryRow } from '../../components/entries/EntryRow';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { CARD_RADIUS, CONTROL_HEIGHT, FLEX_FILL, SCREEN_PADDING } from '../../constants/layout';
import type { Entry } from '../../core/models';
import { useOpenEntry } from '../../hooks/useAppNavigation';
import { useItemActions } from '../../hooks/useItemActions';
import { describeEntry } from '../../utils/describeEntry';

export function MemberRow({
  entry,
  isFirst,
  isLast,
}: {
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  const openEntry = useOpenEntry();
  const { confirmUngrouping } = useItemActions();
  const { width } = useSafeAreaFrame();
  const topRadius = isFirst ? CARD_RADIUS : 0;
  const bottomRadius = isLast ? CARD_RADIUS : 0;
  return (
    <Row
      paddingRight={4}
      backgroundColor="$card"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      <Touchable testID="member-row" style={FLEX_FILL} onPress={() => openEntry(entry)}>
        <EntryRow entry={entry} width={width - 2 * SCREEN_PADDING - CONTROL_HEIGHT} />
      </Touchable>
      <IconButton
        label={`Remove ${describeEntry(entry).title} from bundle`}
        icon="remove"
        tone="input"
        onPress={() => confirmUngrouping(entry.itemIds)}
      />
    </Row>
  );
}
