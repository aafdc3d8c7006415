import { device, wipeDevice } from './device';

type Library = typeof import('@testing-library/react-native');
type Name = string | RegExp;

declare const endTimers: () => void;

const PATIENCE = { timeout: 30_000 };
let closeApp: (() => void) | undefined;

function quit() {
  closeApp?.();
  closeApp = undefined;
  device.listeners.url.clear();
  endTimers();
}

afterEach(() => {
  quit();
  wipeDevice();
});

/** Starts the app cold, with nothing in memory but what the phone stores. */
export function launch(url: string | null = null) {
  quit();
  device.launchUrl = url;
  jest.resetModules();
  Object.assign(globalThis, {
    XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
    FormData: require('react-native/Libraries/Network/FormData').default,
    // Answers come from a real server whenever they come, so React is left to run freely, as on a phone.
    IS_REACT_ACT_ENVIRONMENT: false,
  });
  const library: Library = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const screen = library.render(createElement(require('../../../app/App').App));
  closeApp = library.cleanup;

  const find = (role: string, name: Name) => screen.findByRole(role, { name }, PATIENCE);
  const phone = {
    screen,
    find,
    sees: async (text: Name) => (await screen.findAllByText(text, {}, PATIENCE))[0],
    until: <T>(check: () => T) => library.waitFor(check, PATIENCE),
    tap: async (name: Name, role = 'button') => library.fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENCE)),
    type: async (label: Name, text: string) => library.fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text),
    tapText: async (text: Name) => library.fireEvent.press(await phone.sees(text)),
    /** For a sheet's button that has the same name as the one that opened it. */
    tapLast: async (name: Name) => library.fireEvent.press((await screen.findAllByRole('button', { name }, PATIENCE)).at(-1)!),
    setConnected(connected: boolean) {
      device.connected = connected;
      const state = { type: connected ? 'wifi' : 'none', isConnected: connected };
      require('react-native').DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
      return phone.until(() => expect(require('@tanstack/react-query').onlineManager.isOnline()).toBe(connected));
    },
    openLink: (link: string) => library.act(() => device.listeners.url.forEach(listener => listener({ url: link }))),
    /** Android's Back button. */
    pressBack: () => library.act(() => void device.listeners.back.some(handler => handler())),
    async signUp() {
      await phone.tap(/18 or older/, 'checkbox');
      await phone.tap('Sign in or create account');
      await phone.tap('Skip');
    },
  };
  return phone;
}

/** Starts the app with `account` already in the keychain. */
export function launchAs(account: { token: string; id: string }, url?: string) {
  device.keychain.set('outgrown.session', JSON.stringify({ token: account.token, userId: account.id, needsOnboarding: false }));
  return launch(url);
}

export type Phone = ReturnType<typeof launch>;
