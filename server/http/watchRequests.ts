import type { Metrics } from '../services/health/Metrics';
import type { Api } from './Api';

/** Measures every request, and logs all but the reads that succeed. A line names the route, never the address that was asked for. */
export function watchRequests(api: Api, metrics: Metrics): void {
  api.addHook('onResponse', (request, reply, done) => {
    const { method, id, userId } = request;
    const { statusCode: status, elapsedTime } = reply;
    const route = request.routeOptions.url ?? 'unknown';
    metrics.recordRequest(method, route, status, elapsedTime / 1000);
    if (method !== 'GET' || status >= 400) {
      request.log.info({ request_id: id, method, route, status, ms: Math.round(elapsedTime), user_id: userId || undefined }, 'request');
    }
    done();
  });
}
