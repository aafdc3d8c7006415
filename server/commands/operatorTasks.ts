import type { Services } from '../wiring/wireServices';

export type Task =
  | { name: 'backup' | 'restore'; file: string }
  | { name: 'support'; accountId: string; grant: boolean }
  | { name: 'reset-link'; email: string }
  | { name: 'audit' };

export interface Output {
  /** The result, on stdout. */
  say(line: string): void;
  /** How far a long task has come, on stderr. */
  progress(line: string): void;
}

/** Gives the exit code. */
export async function performTask(services: Services, task: Task, { say, progress }: Output): Promise<number> {
  switch (task.name) {
    case 'support':
      await services.agents.setSupport(task.accountId, task.grant);
      say(`${task.accountId} is ${task.grant ? 'now' : 'no longer'} a support agent.`);
      return 0;
    case 'reset-link':
      say(await services.passwordReset.linkFor(task.email));
      return 0;
    case 'audit': {
      const findings = await services.audit.run();
      findings.forEach(finding => say(finding.message));
      say(findings.length === 0 ? 'The audit is clean.' : `The audit failed. Findings: ${findings.length}`);
      return findings.length === 0 ? 0 : 1;
    }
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
