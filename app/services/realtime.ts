import type { InboxItem, LiveEvents } from '@outgrown/rules/api/inbox';
import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { io, type Socket } from 'socket.io-client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { serverUrl } from './serverUrl';
import { currentSession } from './session';

const { inbox, offers, orders, listing, quote, me, myListings, saves, payouts, browse } = queryKeys;
const AFTER_OFFER = [offers, listing, quote, myListings, saves];
const AFTER_ORDER = [...AFTER_OFFER, orders, me, payouts];
const AFTER_NEWS = {
  size_match: [browse],
  price_change: [listing, quote, saves],
  offer: AFTER_OFFER,
  order: AFTER_ORDER,
  claim: AFTER_ORDER,
};
/** One step sends several events; they share one round of reads. */
const GATHER_MS = 50;

/** Keeps what is on screen up to date with the other person's steps. Returns how to stop. */
export function followLiveEvents(onNews: (item: InboxItem) => void): () => void {
  const outdated = new Set<QueryKey>();
  const readAgain = debounce(
    () => {
      // A first read that is still under way may predate the event, and invalidating alone would settle for its answer.
      outdated.forEach(queryKey => void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey })));
      outdated.clear();
    },
    GATHER_MS,
    { maxWait: 10 * GATHER_MS }
  );
  const refresh = (roots: QueryKey[]): void => {
    roots.forEach(root => outdated.add(root));
    readAgain();
  };
  const catchUp = (): void => refresh([inbox, ...AFTER_ORDER]);

  const socket: Socket<LiveEvents> = io(serverUrl, { transports: ['websocket'], auth: { token: currentSession()?.token } });
  socket.on('connect', catchUp);
  socket.on('offer', () => refresh(AFTER_OFFER));
  socket.on('order', () => refresh(AFTER_ORDER));
  socket.on('notification', item => {
    refresh([inbox, ...AFTER_NEWS[item.kind]]);
    onNews(item);
  });
  // The server hangs up on a session that has ended, and the next read then returns to Welcome.
  socket.on('disconnect', reason => reason === 'io server disconnect' && refresh([inbox]));

  const onReturn = (back: boolean): void => {
    if (!back) return;
    catchUp();
    // Socket.IO does not retry by itself after the server has refused it or hung up.
    if (!socket.active) socket.connect();
  };
  const subscriptions = [focusManager.subscribe(onReturn), onlineManager.subscribe(onReturn)];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
    readAgain.cancel();
  };
}
