import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState, Platform } from 'react-native';
import { serverUrl } from './serverUrl';

const RETRY_MS = 2000;
const PATIENCE_MS = 10_000;

let latestCheck = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

/** "Online" means that our own server answers. Until it does, this keeps asking. */
export function recheckConnection(): void {
  const check = ++latestCheck;
  clearTimeout(retry);
  const settle = (online: boolean): void => {
    if (check !== latestCheck) return;
    onlineManager.setOnline(online);
    if (!online) retry = setTimeout(recheckConnection, RETRY_MS);
  };
  axios.get(`${serverUrl}/health`, { timeout: PATIENCE_MS }).then(
    () => settle(true),
    () => settle(false)
  );
}

/** Tells the query client when the server can be reached and when the app is in front. Returns how to stop. */
export function watchConnection(): () => void {
  // NetInfo says when the network changes, but not whether we are online: its own probe would go to a third party,
  // and on Android it reports the system's view of the internet, which is wrong for a server on the home network.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(recheckConnection));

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
