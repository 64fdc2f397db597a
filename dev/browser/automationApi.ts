// `window.tagnook`: the stand-ins and the open core, for the dev panel, browser tests, scripts and the console.
import { getRuntime } from '../../app/runtime';
import { SAMPLE_PAGES } from '../samples/pages';
import { useDeviceActivity, useDeviceSettings } from './deviceState';
import { type Seed, seedItems } from './seedItems';
import type { BrowserServices } from './services';
import { importVendorModule } from './vendorModules';

interface AutomationApi {
  services: BrowserServices;
  deviceSettings: typeof useDeviceSettings;
  deviceActivity: typeof useDeviceActivity;
  getRuntime(): ReturnType<typeof getRuntime>;
  /** Returns the ids of the saved items. */
  seedItems(seeds: readonly Seed[]): Promise<string[]>;
  /** Returns false, and adds nothing, when the samples are already there. */
  loadSampleLibrary(): Promise<boolean>;
}

declare global {
  interface Window {
    tagnook: AutomationApi;
  }
}

export function createAutomationApi(services: BrowserServices): AutomationApi {
  const api: AutomationApi = {
    services,
    deviceSettings: useDeviceSettings,
    deviceActivity: useDeviceActivity,
    getRuntime: () => getRuntime(services),
    seedItems: async (seeds) => seedItems((await getRuntime(services)).context, seeds),
    async loadSampleLibrary() {
      const { context } = await getRuntime(services);
      const isLoaded = await context.database.runRead((sql) =>
        sql.queryNumber('SELECT 1 FROM item WHERE uri = ?', SAMPLE_PAGES.coastWalk.url),
      );
      if (isLoaded) return false;
      const { createSampleSeeds } = await importVendorModule('createSampleSeeds');
      await api.seedItems(await createSampleSeeds());
      return true;
    },
  };
  return api;
}
