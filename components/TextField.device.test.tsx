import { useState } from 'react';
import { act, create } from 'react-test-renderer';
import { Portal, PortalHost } from './Portal';
import { Input } from './TextField';

const mockSetNativeText = jest.fn();

function mockNativeInput() {
  const Commands = { setTextAndSelection: (view, eventCount, text) => mockSetNativeText(text) };
  return { __esModule: true, default: 'NativeInput', Commands };
}

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent', () =>
  mockNativeInput(),
);
jest.mock('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent', () =>
  mockNativeInput(),
);
jest.mock('./Icon', () => ({}));
jest.mock('./Stack', () => ({}));
jest.mock('./Text', () => ({}));

function SheetWithInput() {
  const [text, setText] = useState('ab');
  return (
    <Portal>
      <Input value={text} onChangeText={(nextText) => setText(nextText.slice(0, 3))} />
    </Portal>
  );
}

test('an input in a sheet rewrites the native text only when its owner refuses the edit', async () => {
  const renderer = await act(async () =>
    create(
      <PortalHost>
        <SheetWithInput />
      </PortalHost>,
      { createNodeMock: () => ({}) },
    ),
  );
  const typeText = (text, eventCount) =>
    act(async () =>
      renderer.root.findByType('NativeInput').props.onChange({ nativeEvent: { text, eventCount } }),
    );
  await typeText('abc', 1);
  expect(mockSetNativeText).not.toHaveBeenCalled();
  await typeText('abcd', 2);
  expect(mockSetNativeText.mock.calls).toEqual([['abc']]);
  await act(async () => renderer.unmount());
});
