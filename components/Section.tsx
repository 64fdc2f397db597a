// A titled card of a settings or detail screen.
import type { PropsWithChildren, ReactElement } from 'react';
import { SCREEN_PADDING } from '../constants/layout';
import { Card, Column } from './Stack';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A sentence below the card. */
  footer?: string;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <Column gap={6}>
      <Text
        variant="chip"
        color="$secondaryText"
        role="heading"
        aria-level={2}
        paddingHorizontal={SCREEN_PADDING}
      >
        {title}
      </Text>
      <Card>{children}</Card>
      {footer !== undefined && (
        <Text variant="meta" paddingHorizontal={SCREEN_PADDING}>
          {footer}
        </Text>
      )}
    </Column>
  );
}
