import { device, outside } from './device';
import type { NativeRequest } from './outside';

type Listener = (args: unknown[]) => void;

const listeners = new Map<string, Set<Listener>>();
const emit = (event: string, ...args: unknown[]) => [...(listeners.get(event) ?? [])].forEach(listener => listener(args));
let lastId = 0;

async function carry(id: number, request: NativeRequest) {
  try {
    if (!device.connected) throw new Error('The network is off');
    const { status, headers, text } = await outside.send(request);
    emit('didReceiveNetworkResponse', id, status, headers, request.url);
    emit('didReceiveNetworkData', id, text);
    emit('didCompleteNetworkResponse', id, '', false);
  } catch (error) {
    emit('didCompleteNetworkResponse', id, String(error), false);
  }
}

/** The native end of React Native's own XMLHttpRequest, carried over real HTTP. */
export const networking = {
  addListener(event: string, listener: Listener) {
    listeners.set(event, (listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => listeners.get(event)?.delete(listener) };
  },
  sendRequest(method: string, _name: string, url: string, headers: Record<string, string>, data: unknown, ...rest: unknown[]) {
    const { string, formData } = require('react-native/Libraries/Network/convertRequestBody').default(data) ?? {};
    (rest[3] as (id: number) => void)(++lastId);
    void carry(lastId, { method, url, headers, text: string, parts: formData });
  },
  abortRequest() {},
};
