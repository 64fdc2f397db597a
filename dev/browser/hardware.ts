// The hardware service. The Escape key stands in for Android's Back button.
import type { HardwareService } from '../../core/services';
import { useDeviceActivity } from './deviceState';

export function createBrowserHardware(): HardwareService {
  const backListeners = new Set<() => boolean>();
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== 'Escape') return;
    const { systemSheet } = useDeviceActivity.getState();
    if (systemSheet) systemSheet.close();
    else [...backListeners].reverse().some((listener) => listener());
  };
  // A text input stops the event from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return {
    playHaptic: () => undefined,
    setFullBrightness: async (isFullBrightness) => useDeviceActivity.setState({ isFullBrightness }),
    subscribeToBackButton(listener) {
      backListeners.add(listener);
      return () => void backListeners.delete(listener);
    },
  };
}
