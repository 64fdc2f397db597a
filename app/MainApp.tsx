// Everything but the capture overlay: the navigator, sheets, toasts and the work behind them.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { FrameProvider } from '../components/FrameProvider';
import { PortalHost } from '../components/Portal';
import { ToastBar } from '../components/ToastBar';
import { usePalette, useThemeName } from '../hooks/usePalette';
import { useRuntime } from '../hooks/useRuntime';
import { endSelection } from '../hooks/useSelection';
import { hideToast } from '../hooks/useToast';
import { useWorkspaceFilter } from '../hooks/useWorkspaceFilter';
import { startForegroundWork } from './backgroundWork';
import { RootNavigator } from './RootNavigator';

/** Counts "Delete all data", and returns the UI's state to first launch each time. */
function useResetCount(): number {
  const { events } = useRuntime().context;
  const [resetCount, setResetCount] = useState(0);
  useEffect(
    () =>
      events.subscribe(({ type }) => {
        if (type !== 'reset') return;
        useWorkspaceFilter.setState(useWorkspaceFilter.getInitialState());
        hideToast();
        setResetCount((count) => count + 1);
      }),
    [events],
  );
  return resetCount;
}

export function MainApp(): ReactElement {
  const runtime = useRuntime();
  const resetCount = useResetCount();
  const { screen } = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => startForegroundWork(runtime), [runtime]);
  // A new navigator starts on the Workspace, to which a selection made in the Queue must not apply.
  useEffect(() => endSelection, []);
  return (
    <View style={{ flex: 1, backgroundColor: screen }}>
      <StatusBar style="auto" />
      <FrameProvider>
        <NavigationContainer
          key={resetCount}
          theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: screen } }}
          documentTitle={{ enabled: false }}
        >
          <PortalHost>
            <RootNavigator />
          </PortalHost>
        </NavigationContainer>
        <ConfirmationSheet />
        <ToastBar />
      </FrameProvider>
    </View>
  );
}
