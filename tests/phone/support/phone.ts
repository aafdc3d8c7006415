import { device, SCREEN, wipeDevice } from './device';

type Library = typeof import('@testing-library/react-native');
type Name = string | RegExp;

declare const endTimers: () => void;

let closeApp: (() => void) | undefined;

function quit() {
  closeApp?.();
  closeApp = undefined;
  device.listeners.url.clear();
  endTimers();
}

// With a cold cache Babel needs minutes for the app, which must not count against a wait for a screen.
beforeAll(() => {
  for (const file of ['App', 'navigation/laterScreens', 'screens/WelcomeScreen', 'screens/listing/SlidingPhotos'])
    require(`../../../app/${file}`);
}, 900_000);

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

  // The library's own report is the whole tree, which runs to thousands of lines.
  const until = <T>(check: () => T) =>
    library.waitFor(check, { timeout: 60_000 }).catch((error: Error) => {
      const words = screen.queryAllByText(/\w/).map(({ props }) => String(props.children));
      throw new Error(`${error.message.split('\n\n[')[0].slice(0, 400)}\nOn screen: ${words.join(' | ')}`);
    });
  const { press, changeText } = library.fireEvent;
  const { AccessibilityInfo, AppState, DeviceEventEmitter, KeyboardAvoidingView, Platform } = require('react-native');

  const phone = {
    screen,
    until,
    find: (role: string, name: Name) => until(() => screen.getByRole(role, { name })),
    sees: (text: Name) => until(() => screen.getAllByText(text)[0]),
    /** Of several with one name it takes the last, which is the one in an open sheet. */
    tap: async (name: Name, role = 'button') => press(await until(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)!)),
    tapText: async (text: Name) => press(await phone.sees(text)),
    type: async (label: Name, text: string) => changeText(await until(() => screen.getByLabelText(label)), text),
    setConnected(connected: boolean) {
      device.connected = connected;
      const state = { type: connected ? 'wifi' : 'none', isConnected: connected };
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    },
    openLink: (link: string) => library.act(() => device.listeners.url.forEach(listener => listener({ url: link }))),
    modals: () => screen.UNSAFE_root.findAll(({ type }: { type: unknown }) => type === 'Modal'),
    /** Android's Back button, which goes to the modal in front if there is one. On iOS, the Close or Back button. */
    async goBack() {
      if (Platform.OS === 'ios') return phone.tap(phone.modals().length > 0 ? 'Close' : 'Back');
      const modal = phone.modals().at(-1);
      library.act(() => void (modal ? modal.props.onRequestClose() : device.listeners.back.some(handler => handler())));
    },
    /** Nothing is laid out here, so this also tells each keyboard-avoiding view that it fills the screen. */
    async showKeyboard(height: number) {
      const layout = { persist() {}, nativeEvent: { layout: SCREEN } };
      for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) await view.children[0].props.onLayout(layout);
      const endCoordinates = { screenX: 0, screenY: SCREEN.height - height, width: SCREEN.width, height };
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates });
    },
    setInFront(inFront: boolean) {
      for (const [event, listener] of AppState.addEventListener.mock.calls)
        if (event === 'change') listener(inFront ? 'active' : 'background');
    },
    tapBanner: () => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', (device.tappedBanner = device.banners.pop()!)),
    /** What a screen reader has been asked to say. */
    spoken: (): string[] => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]: string[]) => words),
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
