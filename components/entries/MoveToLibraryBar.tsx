// The bottom bar of a queued item's or bundle's detail screen. The move closes the screen.
import type { ReactElement } from 'react';
import { FLEX_FILL } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useItemActions } from '../../hooks/useItemActions';
import { useUndo } from '../../hooks/useUndo';
import { Button } from '../Button';
import { BottomBar } from '../Screen';

export function MoveToLibraryBar({
  itemIds,
  label,
}: {
  itemIds: readonly string[];
  label: string;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { moveToLibrary } = useItemActions();
  const { offerUndo } = useUndo();
  if (useIsKeyboardVisible()) return null;

  async function moveAndClose(): Promise<void> {
    offerUndo(await moveToLibrary(itemIds));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <BottomBar>
      <Button label={label} icon="checkmark" tone="confirm" style={FLEX_FILL} onPress={moveAndClose} />
    </BottomBar>
  );
}
