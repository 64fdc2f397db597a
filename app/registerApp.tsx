// Starts the app on a set of services. Both entries, the phone's and the browser's, end here.
import { registerRootComponent } from 'expo';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import type { Services } from '../core/services';
import { startCapture, useCaptures } from '../hooks/useCaptures';
import { AppRoot } from './AppRoot';
import { getRuntime } from './runtime';

/** `Frame` wraps the whole app. */
export function registerApp(services: Services, Frame: ComponentType<PropsWithChildren> = Fragment): void {
  useCaptures.setState({ isAppHidden: services.shareTarget.hasLaunchShare() });
  services.shareTarget.subscribeToShares((share) => void startCapture(getRuntime(services), share, 'share'));
  // Until the overlay is mounted, Back would finish the activity and end its access to the files being copied.
  services.hardware.subscribeToBackButton(() =>
    useCaptures.getState().sessions.some(({ outcome }) => outcome.type === 'saving'),
  );
  services.background.registerTask(async (signal) => {
    const { runBackgroundTask } = await import('./backgroundWork');
    await runBackgroundTask(await getRuntime(services), signal);
  });
  registerRootComponent(function Tagnook() {
    return (
      <Frame>
        <AppRoot services={services} />
      </Frame>
    );
  });
}
