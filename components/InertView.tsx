// A view whose content can be taken out of reach of touch, the keyboard and screen readers.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function InertView({ isInert, style, ...props }: ViewProps & { isInert: boolean }): ReactElement {
  // React Native ignores `inert`; in a browser it also removes the content from the tab order.
  const inertProps = { inert: isInert, 'aria-hidden': isInert };
  return (
    <View
      collapsable={false}
      {...props}
      {...inertProps}
      style={[style, isInert && { pointerEvents: 'none' }]}
    />
  );
}
