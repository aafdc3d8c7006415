import path from 'node:path';
import { Command } from 'commander';
import { version } from '../../package.json';
import { readSettings, SETTING_NAMES } from '../settings';
import type { Task } from './operatorTasks';
import { runProgram } from './runProgram';

// Each command loads its code when it runs, so that --help and a bad setting answer at once.
async function perform(task: Task): Promise<void> {
  const settings = readSettings(process.env);
  const { runTask } = await import('./runTask');
  process.exitCode = await runTask(settings, task, {
    say: line => process.stdout.write(`${line}\n`),
    progress: line => process.stderr.write(`${line}\n`),
  });
}

const program = new Command('outgrown')
  .description("A marketplace where parents buy and sell children's shoes")
  .version(version)
  .addHelpText('after', `\nSettings are environment variables, described in docs/operating.md:\n  ${SETTING_NAMES.join('\n  ')}`);

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(async () => {
    const settings = readSettings(process.env);
    await (await import('./serve')).serve(settings);
  });

program
  .command('demo')
  .description('serve a made-up marketplace from ./demo-data, and print its accounts')
  .action(async () => {
    const settings = readSettings(process.env);
    await (await import('./demo')).demo(settings);
  });

const support = program.command('support').description('choose who decides claims; /support shows a signed-in user their account id');
support
  .command('grant <account-id>')
  .description('make an account a support agent')
  .action((accountId: string) => perform({ name: 'support', accountId: accountId.trim(), grant: true }));
support
  .command('revoke <account-id>')
  .description('make an agent an ordinary account again')
  .action((accountId: string) => perform({ name: 'support', accountId: accountId.trim(), grant: false }));

program
  .command('reset-link <email>')
  .description('print a password reset link that works once, for an hour')
  .action((email: string) => perform({ name: 'reset-link', email }));

program
  .command('audit')
  .description('check that pairs, orders and money add up; exits 1 if not')
  .action(() => perform({ name: 'audit' }));

program
  .command('backup <file>')
  .description('write all records and photos to one file')
  .action((file: string) => perform({ name: 'backup', file: path.resolve(file) }));

program
  .command('restore <file>')
  .description('load a backup into empty data, on either database')
  .action((file: string) => perform({ name: 'restore', file: path.resolve(file) }));

runProgram(program);
