// Every service of core/services.ts on a phone.
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Services } from '../core/services';
import { DeviceSupport } from '../modules/device-support';
import { createBackgroundService } from './background';
import { createExternalAppService } from './externalApps';
import { createFileService } from './files';
import { createHardwareService } from './hardware';
import { createImageService } from './images';
import { createNetworkService } from './network';
import { createPdfService } from './pdf';
import { createPickerService } from './pickers';
import { createMlKitRecognizer, createVisionRecognizer } from './recognizers';
import { createShareTargetService } from './shareTarget';
import { createSqliteService } from './sqlite';
import { createPreferenceStore, createSecretStore } from './stores';

export function createNativeServices(): Services {
  const files = createFileService();
  const shareTarget = createShareTargetService();
  const recognizer =
    Platform.OS === 'ios'
      ? createVisionRecognizer()
      : createMlKitRecognizer(Intl.DateTimeFormat().resolvedOptions().locale);
  if (Platform.OS === 'ios') {
    // Android's manifest turns cloud backup off; iOS needs a flag on each directory.
    for (const directory of [Paths.document.uri, shareTarget.inboxDirectory])
      if (directory !== null) DeviceSupport.excludeFromBackup(directory).catch(console.warn);
  }
  return {
    createUuid: randomUUID,
    files,
    shareTarget,
    sqlite: createSqliteService(files),
    images: createImageService(files, recognizer),
    pdf: createPdfService(files),
    network: createNetworkService(),
    secrets: createSecretStore(),
    preferences: createPreferenceStore(),
    pickers: createPickerService(),
    clipboard: {
      readText: () => getStringAsync(),
      writeText: async (text) => void (await setStringAsync(text)),
    },
    externalApps: createExternalAppService(),
    hardware: createHardwareService(),
    background: createBackgroundService(),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
