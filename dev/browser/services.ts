// The phone's services, implemented for a browser.
import type { Services } from '../../core/services';
import { useDeviceSettings } from './deviceState';
import { createBrowserExternalApps } from './externalApps';
import { createBrowserFiles, prepareFileSystem } from './files';
import { createBrowserHardware } from './hardware';
import { createLocalPreferences, createLocalSecrets } from './localStores';
import { createBrowserNetwork } from './network';
import { createBrowserPickers } from './pickers';
import { createBrowserImages, createBrowserPdf } from './recognition';
import { type BrowserShareTarget, createBrowserShareTarget } from './shareTarget';
import { createBrowserSqlite } from './sqlite';

export interface BrowserServices extends Services {
  shareTarget: BrowserShareTarget;
}

export function createBrowserServices(): BrowserServices {
  const files = createBrowserFiles();
  return {
    createUuid: () => crypto.randomUUID(),
    sqlite: createBrowserSqlite(prepareFileSystem(files)),
    files,
    images: createBrowserImages(),
    pdf: createBrowserPdf(),
    network: createBrowserNetwork(),
    secrets: createLocalSecrets(),
    preferences: createLocalPreferences(),
    shareTarget: createBrowserShareTarget(files),
    pickers: createBrowserPickers(),
    clipboard: {
      // A phone also reports an empty clipboard when the user declines the paste.
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    externalApps: createBrowserExternalApps(),
    hardware: createBrowserHardware(),
    // A closed tab runs nothing.
    background: { registerTask: () => undefined },
    isScreenReaderEnabled: async () => useDeviceSettings.getState().isScreenReaderEnabled,
  };
}
