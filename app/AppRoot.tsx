// The providers that everything needs, and the choice between the app and a fault screen. During a share the root
// is transparent, so that the source app shows behind the capture overlay.
import { TamaguiProvider } from '@tamagui/core';
import { useFonts } from 'expo-font';
import { lazy, type PropsWithChildren, type ReactElement, Suspense, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_ASSETS } from '../components/Icon';
import { FONT_ASSETS } from '../constants/fonts';
import { FLEX_FILL } from '../constants/layout';
import type { Services } from '../core/services';
import { useCaptures } from '../hooks/useCaptures';
import { usePalette, useThemeName } from '../hooks/usePalette';
import type { Runtime } from '../hooks/useRuntime';
import { tamaguiConfig } from '../tamagui.config';
import { AppLayers } from './AppLayers';
import { ErrorBoundary } from './ErrorBoundary';
import { getRuntime } from './runtime';

const FaultScreen = lazy(async () => ({ default: (await import('../views/FaultScreen')).FaultScreen }));

/** The window is edge-to-edge on both platforms, so neither resizes it for the keyboard. */
function AppWindow({ children }: PropsWithChildren): ReactElement {
  const { screen } = usePalette();
  const isAppHidden = useCaptures((state) => state.isAppHidden);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: isAppHidden ? undefined : screen }}
    >
      <View style={FLEX_FILL}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [startup, setStartup] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);
  useEffect(() => {
    if (startup !== null) return;
    getRuntime(services).then(
      (runtime) => setStartup({ runtime }),
      (error: unknown) => setStartup({ error }),
    );
  }, [services, startup]);
  useEffect(() => {
    // The screens load while the database opens. AppLayers imports them again, and reports a failure.
    if (!useCaptures.getState().isAppHidden) import('./MainApp').catch(() => undefined);
  }, []);

  function renderContent(): ReactElement | null {
    if (startup === null || !(areFontsLoaded || fontError)) return null;
    if ('error' in startup)
      return <FaultScreen stage="startup" error={startup.error} onRetry={() => setStartup(null)} />;
    return (
      <ErrorBoundary
        renderFallback={(error, onRetry) => <FaultScreen stage="render" error={error} onRetry={onRetry} />}
      >
        <AppLayers runtime={startup.runtime} />
      </ErrorBoundary>
    );
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={useThemeName()}>
        <AppWindow>
          <Suspense>{renderContent()}</Suspense>
        </AppWindow>
      </TamaguiProvider>
    </SafeAreaProvider>
  );
}
