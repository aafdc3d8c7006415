import type { Services } from '../wiring/wireServices';

export type Task = { name: 'backup' | 'restore'; file: string };

export interface Output {
  /** The result, on stdout. */
  say(line: string): void;
  /** How far a long task has come, on stderr. */
  progress(line: string): void;
}

/** Gives the exit code. */
export async function performTask(services: Services, task: Task, { say, progress }: Output): Promise<number> {
  switch (task.name) {
    case 'backup': {
      const { records, photos } = await services.backups.write(task.file, progress);
      say(`Backed up ${records} records and ${photos} photo files to ${task.file}`);
      return 0;
    }
    case 'restore': {
      const { records, photos } = await services.restores.read(task.file, progress);
      say(`Restored ${records} records and ${photos} photo files from ${task.file}`);
      return 0;
    }
  }
}
