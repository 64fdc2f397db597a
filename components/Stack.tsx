// The layout primitives.
import { styled, View } from '@tamagui/core';
import { CARD_RADIUS } from '../constants/layout';

// React Native positions every view relatively; in a browser Tamagui does not.
export const Column = styled(View, { name: 'Column', position: 'relative' });

export const Row = styled(Column, { name: 'Row', flexDirection: 'row', alignItems: 'center' });

export const Card = styled(Column, {
  name: 'Card',
  backgroundColor: '$card',
  borderRadius: CARD_RADIUS,
  overflow: 'hidden',
});

export const Separator = styled(View, { name: 'Separator', height: 1, backgroundColor: '$separator' });
