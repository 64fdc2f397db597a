// Boots index.ts with only the native modules faked, and takes shares to the Queue.
import {
  deviceDirectory,
  expoModules,
  isAndroid,
  runBackgroundTask,
  sendShareIntent,
  writeCacheFile,
} from './support/fakeDevice';
import './support/fakeViews';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { writeInboxCapture, writeTypedTags } from './support/inboxWriter';

// With a cold cache, Babel compiles every screen inside one wait.
configure({ asyncUtilTimeout: 500_000 });
jest.setTimeout(900_000);

// The app is never shut down, so its cache and job timers would keep the Jest process alive.
const startTimer = globalThis.setTimeout;
const timers = [];
globalThis.setTimeout = (...parameters) => {
  timers.push(startTimer(...parameters));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

/** Evaluates the entry and returns the component that it registers. */
function loadEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

if (isAndroid) {
  test('a cold share shows only the overlay, and a later one leaves the app as it was', async () => {
    const { moveTaskToBack } = expoModules.DeviceSupport;
    const fileUri = writeCacheFile('expo-share-intent/1', 'Passport, charger');
    sendShareIntent({ files: [{ fileUri, fileName: 'Packing list.txt', mimeType: 'text/plain' }] });
    const App = loadEntry();
    render(<App />);
    await screen.findByText('Saved to queue');
    expect(screen.queryByTestId('queue-badge', { includeHiddenElements: true })).toBeNull();
    await waitFor(() => expect(moveTaskToBack).toHaveBeenCalledTimes(1));
    expect(readdirSync(join(deviceDirectory, 'cache/expo-share-intent'))).toEqual([]);

    fireEvent.press(await screen.findByLabelText('Queue, 1'));
    await screen.findByText('Packing list.txt');

    act(() => sendShareIntent({ text: 'https://example.com/soup', sourceApp: 'Chrome' }));
    expect(screen.queryByText('Packing list.txt')).toBeNull();
    await screen.findByLabelText('Queue, 2');
    expect(moveTaskToBack).toHaveBeenCalledTimes(2);
    await screen.findByText('https://example.com/soup');
  });
} else {
  test('inbox captures reach the Queue in the background, at launch and on returning to the app', async () => {
    const root = join(deviceDirectory, 'group/capture');
    writeInboxCapture(root, [{ text: 'Call the dentist' }], { createdAt: Date.now() - 2000 });
    const App = loadEntry();
    expect(await runBackgroundTask()).toBe(1);
    expect(readdirSync(join(root, 'inbox'))).toEqual([]);

    const entries = [{ content: 'Passport, charger', displayName: 'Packing list.txt' }];
    writeTypedTags(root, writeInboxCapture(root, entries, { createdAt: Date.now() - 1000 }), 'Travel');
    render(<App />);
    fireEvent.press(await screen.findByLabelText('Queue, 2'));
    await screen.findByText('Packing list.txt');
    await waitFor(() =>
      expect(JSON.parse(readFileSync(join(root, 'tags.json'), 'utf8')).tags).toEqual(['travel']),
    );

    writeInboxCapture(root, [{ text: 'https://example.com/soup' }], { createdAt: Date.now() });
    act(() =>
      AppState.addEventListener.mock.calls.forEach(
        ([name, listener]) => name === 'change' && listener('active'),
      ),
    );
    await screen.findByText('https://example.com/soup');
  });
}
