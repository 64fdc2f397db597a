// Connectivity from NetInfo, and Expo's streaming fetch.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import type { NetworkService } from '../core/services';

/** An unknown state counts as online. `isInternetReachable` is always false on iOS without the probe. */
const isStateOnline = ({ isConnected }: NetInfoState): boolean => isConnected !== false;

/** Android's HTTP cache would keep a link's page after the item is deleted. */
function fetchWithoutCache(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const headers = new Headers(init?.headers);
  headers.set('Cache-Control', 'no-store');
  return (fetch as NetworkService['fetch'])(input, { ...init, headers });
}

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isStateOnline(await NetInfo.fetch()),
    subscribeToOnlineState: (listener) => NetInfo.addEventListener((state) => listener(isStateOnline(state))),
    fetch: fetchWithoutCache,
  };
}
