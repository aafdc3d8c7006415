import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { serverUrl } from './serverUrl';

export const recheckConnection = (): void => void NetInfo.refresh();

/** Tells the query client when the server can be reached and when the app is in front. Returns how to stop. */
export function watchConnection(): () => void {
  // "Online" means that our own server answers. The defaults would ask a third party, and expect a 204.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      else if (isInternetReachable !== null) setOnline(isInternetReachable);
    })
  );

  const foreground = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckConnection();
  });
  // In Chromium NetInfo listens only for a change of connection type, and misses these.
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  browserEvents.forEach(event => window.addEventListener(event, recheckConnection));

  return () => {
    foreground.remove();
    browserEvents.forEach(event => window.removeEventListener(event, recheckConnection));
  };
}
