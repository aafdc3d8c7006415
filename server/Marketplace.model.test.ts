import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { FINAL_STATUSES } from '@outgrown/rules/orders';
import { PEOPLE, stories } from '../tests/model/steps';
import { Story } from '../tests/model/Story';
import { signUp } from '../tests/support/accounts';
import { newTrader } from '../tests/support/market';
import { ShakyProvider } from '../tests/support/ShakyProvider';
import { useTestServer } from '../tests/support/TestServer';

const seed = Number(process.env.MODEL_SEED ?? 1);
const numRuns = Number(process.env.MODEL_RUNS ?? 10);

const provider = new ShakyProvider();
const server = useTestServer({ overrides: provider.overrides });

async function valuesOf(column: string, table: string) {
  const { rows } = await server.database.sql.execute<{ value: string }>(sql.raw(`select distinct ${column} as value from ${table}`));
  return rows.map(row => row.value);
}

test(
  'random stories agree with the model, and pass the audit after every step',
  async () => {
    server.clock.freeze();
    const property = fc.asyncProperty(stories, async steps => {
      provider.reset();
      const agent = await signUp(server);
      await server.grantSupport(agent.id);
      const people = await Promise.all(Array.from({ length: PEOPLE }, () => newTrader(server)));
      const story = new Story(server, provider, people, agent);
      await story.begin();
      for (const step of steps) await story.play(step);
      await story.fallSilent();
    });
    // Stories share the database, where one failure would fail the audit of every shorter try.
    await fc.assert(property, { seed, numRuns, endOnFailure: true, unbiased: true });

    // The stories must have gone far enough to prove something.
    expect(await valuesOf('status', 'payment_attempts')).toEqual(expect.arrayContaining(['paid', 'declined', 'abandoned', 'refunded']));
    expect(await valuesOf('status', 'orders')).toEqual(expect.arrayContaining(['claimed', ...FINAL_STATUSES]));
    expect(await valuesOf('end_reason', 'offers')).toEqual(expect.arrayContaining(['unpaid', 'unanswered', 'other_accepted', 'sold']));
    expect(await valuesOf('entry', 'ledger_lines')).toContain('credit_held');
  },
  numRuns * 60_000
);
