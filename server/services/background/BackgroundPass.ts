import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../../utils/logger';

interface Job {
  name: string;
  work: () => Promise<unknown>;
  everySeconds: number;
}

export interface JobFailure {
  job: string;
  error: unknown;
}

/** Deadlines, owed transfers and clean-ups. Every server runs every job, so a job must be safe beside itself. */
export class BackgroundPass {
  private readonly jobs: Job[] = [];
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(private readonly logger: Logger) {}

  add(name: string, work: () => Promise<unknown>, { everySeconds = 2 }: { everySeconds?: number } = {}): void {
    this.jobs.push({ name, work, everySeconds });
  }

  /** Runs every job once, in the order that they were added. */
  async runOnce(): Promise<JobFailure[]> {
    const failures: JobFailure[] = [];
    for (const job of this.jobs) failures.push(...(await this.attempt(job)));
    return failures;
  }

  /** Each job has a loop of its own, so that one which hangs on a provider delays no other. */
  start(): void {
    const { signal } = this.stopping;
    setMaxListeners(this.jobs.length + 1, signal);
    this.loops = this.jobs.map(async job => {
      while (!signal.aborted) {
        await this.attempt(job);
        await sleep(job.everySeconds * 1000, undefined, { signal }).catch(() => undefined);
      }
    });
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async attempt({ name, work }: Job): Promise<JobFailure[]> {
    try {
      await work();
      return [];
    } catch (error) {
      this.logger.error({ err: error, job: name }, 'a background job failed');
      return [{ job: name, error }];
    }
  }
}
