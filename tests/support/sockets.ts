import { io } from 'socket.io-client';
import type { Reachable } from './callApi';

/** Connects as the app does, and keeps every event (`disconnect` too) until `next` takes it. Rejects if the server refuses. */
export async function listen(server: Reachable, { token }: { token: string }, transports = ['websocket']) {
  const socket = io(server.url, { auth: { token }, transports, reconnection: false, forceNew: true });
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  const heard: { event: string; payload: any }[] = [];
  const waiting: (() => void)[] = [];
  const hear = (event: string, payload: unknown) => {
    heard.push({ event, payload });
    waiting.splice(0).forEach(wake => wake());
  };
  socket.onAny(hear);
  socket.on('disconnect', reason => hear('disconnect', reason));
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', error => {
      socket.close();
      reject(error);
    });
  });

  async function next(event: string) {
    for (;;) {
      const at = heard.findIndex(entry => entry.event === event);
      if (at >= 0) return heard.splice(at, 1)[0]!.payload;
      await new Promise<void>(resolve => waiting.push(resolve));
    }
  }
  return { heard, next, close: () => void socket.close() };
}
