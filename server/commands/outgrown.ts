import { Command } from 'commander';
import { version } from '../../package.json';
import { readSettings } from '../settings';
import { OperatorError } from '../utils/OperatorError';
import { serve } from './serve';

const program = new Command('outgrown').description("A marketplace where parents buy and sell children's shoes").version(version);

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(() => serve(readSettings(process.env)));

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof OperatorError)) throw error;
  program.error(`outgrown: ${error.message}`);
});
