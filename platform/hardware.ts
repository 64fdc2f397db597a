// Haptics, display brightness and Android's Back button.
import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import { Mutex } from 'async-mutex';
import { BackHandler, Platform } from 'react-native';
import type { HapticEffect, HardwareService } from '../core/services';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createHardwareService(): HardwareService {
  const brightnessMutex = new Mutex();
  let userBrightness: number | null = null;

  async function raiseBrightness(): Promise<void> {
    userBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  // Android overrides the window's brightness only; iOS changes the system setting.
  async function restoreBrightness(): Promise<void> {
    if (userBrightness === null) return;
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(userBrightness);
    userBrightness = null;
  }

  return {
    // A phone without a vibrator rejects.
    playHaptic: (effect) => void HAPTIC_PLAYERS[effect]().catch(() => undefined),
    setFullBrightness: (isEnabled) =>
      brightnessMutex.runExclusive(isEnabled ? raiseBrightness : restoreBrightness),
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
  };
}
