// The layout primitives.
import { styled, View } from '@tamagui/core';
import { CARD_RADIUS } from '../constants/layout';

export const Column = styled(View, { name: 'Column' });

export const Row = styled(View, { name: 'Row', flexDirection: 'row', alignItems: 'center' });

export const Card = styled(View, {
  name: 'Card',
  backgroundColor: '$card',
  borderRadius: CARD_RADIUS,
  overflow: 'hidden',
});

export const Separator = styled(View, { name: 'Separator', height: 1, backgroundColor: '$separator' });
