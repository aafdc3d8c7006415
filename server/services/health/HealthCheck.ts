import type { HealthRepository } from '../../repositories/HealthRepository';

export class HealthCheck {
  constructor(private readonly repository: HealthRepository) {}

  /** Rejects when the database does not answer. */
  confirm(): Promise<void> {
    return this.repository.ping();
  }
}
