// The fake network, routed to the fake AI and the fake pages as the device settings say.
import type { NetworkService } from '../../core/services';
import { createFakeAi, isAiRequest } from '../fakeAi';
import { createFakeNetwork } from '../fakeNetwork';
import { serveFakePage } from '../fakePages';
import { type DeviceSettings, useDeviceActivity, useDeviceSettings } from './deviceState';

export function createBrowserNetwork(): NetworkService {
  const network = createFakeNetwork();
  const fakeAi = createFakeAi();

  function applySettings({ aiMode, isOffline }: DeviceSettings, previousSettings?: DeviceSettings): void {
    fakeAi.setMode(aiMode);
    if (isOffline !== previousSettings?.isOffline) network.setOnline(!isOffline);
  }

  applySettings(useDeviceSettings.getState());
  useDeviceSettings.subscribe(applySettings);
  network.setHandler((request) => {
    useDeviceActivity.setState({ requests: [...network.requests] });
    return isAiRequest(request)
      ? fakeAi.handleRequest(request)
      : serveFakePage(request.url, useDeviceSettings.getState().pageMode);
  });
  return network;
}
