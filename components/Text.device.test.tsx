import { TamaguiProvider } from '@tamagui/core';
import { render, screen } from '@testing-library/react-native';
import { tamaguiConfig } from '../tamagui.config';
import { SELECTABLE_TEXT, Text } from './Text';

test('the selectable style reaches the native text view', () => {
  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <Text style={SELECTABLE_TEXT}>Gate 12</Text>
    </TamaguiProvider>,
  );
  expect(screen.getByText('Gate 12')).toHaveStyle({ userSelect: 'text' });
});
