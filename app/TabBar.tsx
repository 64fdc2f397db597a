// The three tabs. The batch actions take its place while rows are being selected.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useQueueCount } from '../hooks/useCounts';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsSelecting } from '../hooks/useSelection';
import { formatNumber } from '../utils/formatCount';

const TABS = [
  { name: 'Workspace', icon: 'pricetags' },
  { name: 'Queue', icon: 'file-tray' },
  { name: 'Settings', icon: 'settings' },
] as const;

function QueueBadge({ count }: { count: number }): ReactElement {
  return (
    <Row
      position="absolute"
      top={3}
      left="50%"
      marginLeft={8}
      minWidth={20}
      justifyContent="center"
      paddingHorizontal={5}
      borderRadius={12}
      borderWidth={1.5}
      borderColor="$bar"
      backgroundColor={count > 0 ? '$prominent' : '$input'}
    >
      <Text testID="queue-badge" variant="strong" fontSize={11} lineHeight={16} maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const queueCount = useQueueCount();
  const isSelecting = useIsSelecting();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isSelecting || isKeyboardVisible) return null;
  return (
    <Row
      role="tablist"
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
      backgroundColor="$bar"
      borderTopWidth={1}
      borderColor="$separator"
    >
      {TABS.map(({ name, icon }, index) => {
        const isActive = state.index === index;
        const badgeCount = name === 'Queue' ? queueCount : undefined;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={badgeCount === undefined ? name : `${name}, ${badgeCount}`}
            style={{ flex: 1 }}
            onPress={() => navigation.navigate(name)}
          >
            <Column alignItems="center" gap={1} paddingTop={8} paddingBottom={5}>
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={23}
                color={isActive ? 'accent' : 'secondaryText'}
              />
              <Text
                variant="chip"
                fontSize={11}
                lineHeight={15}
                maxFontSizeMultiplier={1.5}
                color={isActive ? '$accentText' : '$secondaryText'}
              >
                {name}
              </Text>
              {badgeCount !== undefined && <QueueBadge count={badgeCount} />}
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}
