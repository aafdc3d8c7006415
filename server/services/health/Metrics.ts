import { createHash, timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { HealthRepository } from '../../repositories/HealthRepository';
import type { Clock } from '../../utils/Clock';

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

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

  constructor(
    private readonly repository: HealthRepository,
    private readonly clock: Clock,
    private readonly token: string | undefined
  ) {}

  start(): void {
    if (this.token) collectDefaultMetrics({ register: this.registry });
  }

  admits(token: string | undefined): boolean {
    return this.token !== undefined && token !== undefined && timingSafeEqual(digest(token), digest(this.token));
  }

  recordRequest(method: string, route: string, status: number, seconds: number): void {
    if (this.token) this.requests.observe({ method, route, status }, seconds);
  }

  async scrape(): Promise<string> {
    this.databaseUp.set(
      await this.repository.ping().then(
        () => 1,
        () => 0
      )
    );
    return this.registry.metrics();
  }

  private gauge(name: string, help: string, labelNames: string[] = []): Gauge {
    return new Gauge({ name: `outgrown_${name}`, help, labelNames, registers: [this.registry] });
  }
}
