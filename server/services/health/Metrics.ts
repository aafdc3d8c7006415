import { timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { HealthRepository } from '../../repositories/HealthRepository';
import type { Clock } from '../../utils/Clock';
import { digest } from '../../utils/secrets';

/** Prometheus metrics. With no token set, nothing is measured and no one is admitted. */
export class Metrics {
  private readonly registry = new Registry();
  private readonly requests = new Histogram({
    name: 'outgrown_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers: [this.registry],
  });
  private readonly databaseUp = this.gauge('database_up', '1 if the database answered this scrape');
  private readonly owed = this.gauge('owed_cents', 'Money that the provider has not yet confirmed as sent', ['kind']);
  private readonly openClaims = this.gauge('open_claims', 'Claims that wait for support');
  private readonly oldestClaim = this.gauge('oldest_open_claim_seconds', 'Age of the oldest open claim, or 0');
  private readonly oldestPayment = this.gauge('oldest_pending_payment_seconds', 'Age of the oldest payment with no result yet, or 0');

  constructor(
    private readonly repository: HealthRepository,
    private readonly clock: Clock,
    private readonly token: string | undefined
  ) {}

  start(): void {
    if (this.token) collectDefaultMetrics({ register: this.registry });
  }

  admits(token: string | undefined): boolean {
    return this.token !== undefined && token !== undefined && timingSafeEqual(Buffer.from(digest(token)), Buffer.from(digest(this.token)));
  }

  recordRequest(method: string, route: string, status: number, seconds: number): void {
    if (this.token) this.requests.observe({ method, route, status }, seconds);
  }

  async scrape(): Promise<string> {
    // With the database away, the figures from it stay as they were last read.
    const backlog = await this.repository.backlog().catch(() => undefined);
    const secondsSince = (time: string | null): number => (time ? (this.clock.now().getTime() - new Date(time).getTime()) / 1000 : 0);
    this.databaseUp.set(backlog ? 1 : 0);
    if (backlog) {
      this.owed.set({ kind: 'refund' }, backlog.refund_cents);
      this.owed.set({ kind: 'payout' }, backlog.payout_cents);
      this.openClaims.set(backlog.open_claims);
      this.oldestClaim.set(secondsSince(backlog.oldest_claim_at));
      this.oldestPayment.set(secondsSince(backlog.oldest_payment_at));
    }
    return this.registry.metrics();
  }

  private gauge(name: string, help: string, labelNames: string[] = []): Gauge {
    return new Gauge({ name: `outgrown_${name}`, help, labelNames, registers: [this.registry] });
  }
}
