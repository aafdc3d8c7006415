import { LIMITS } from '@outgrown/rules/limits';
import type { Clock } from '../utils/Clock';
import { Refusal } from '../utils/Refusal';
import type { Api } from './Api';

const MINUTE_MS = 60_000;

/** Counted in this server's memory, each account's minute starting at its first request. Must come after the bearer hook. */
export function limitRequests(api: Api, clock: Clock, factor: number): void {
  const limit = Math.ceil(LIMITS.requestsPerMinute * factor);
  // A Map keeps the order of insertion, so the minutes that have ended are at its front.
  const minutes = new Map<string, { endsAt: number; requests: number }>();

  const minuteOf = (userId: string, now: number): { endsAt: number; requests: number } => {
    const current = minutes.get(userId);
    if (current && current.endsAt > now) return current;
    for (const [id, { endsAt }] of minutes) {
      if (endsAt > now) break;
      minutes.delete(id);
    }
    const fresh = { endsAt: now + MINUTE_MS, requests: 0 };
    minutes.set(userId, fresh);
    return fresh;
  };

  api.addHook('onRequest', (request, reply, done) => {
    if (!request.userId || request.routeOptions.config.unmetered) return done();
    const now = clock.now().getTime();
    const minute = minuteOf(request.userId, now);
    if (++minute.requests <= limit) return done();
    reply.header('retry-after', Math.ceil((minute.endsAt - now) / 1000));
    done(
      new Refusal(
        429,
        'too_many_requests',
        `That is more than ${limit.toLocaleString('en-US')} requests in a minute. Please wait a moment.`
      )
    );
  });
}
