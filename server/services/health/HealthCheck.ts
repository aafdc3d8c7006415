import type { HealthRepository } from '../../repositories/HealthRepository';
import { Refusal } from '../../utils/Refusal';

const ANSWER_WITHIN_MS = 5000;

export class HealthCheck {
  constructor(private readonly repository: HealthRepository) {}

  /** Rejects when the database fails, or hangs. */
  confirm(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Refusal(503, 'unavailable', 'The database is not answering.')), ANSWER_WITHIN_MS);
      void this.repository
        .ping()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }
}
