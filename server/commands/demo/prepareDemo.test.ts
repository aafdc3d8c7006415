import { readdirSync } from 'node:fs';
import { signIn } from '../../../tests/support/accounts';
import { bodyOf } from '../../../tests/support/callApi';
import { useScratch } from '../../../tests/support/command';
import { readSettings } from '../../settings';
import { ACCOUNTS, PASSWORD } from './people';
import { prepareDemo } from './prepareDemo';

const scratch = useScratch();

test('the demo is filled once, whole after an interruption, and apart from the operator’s data', async () => {
  const [folder, operators] = [scratch.folder(), scratch.folder()];
  const settings = readSettings({ DATA_DIR: operators, DATABASE_URL: `postgres:///outgrown?host=${operators}` });
  const interrupted = {
    pairs: 2,
    progress() {
      throw new Error('interrupted');
    },
  };

  await expect(prepareDemo(folder, settings, interrupted)).rejects.toThrow('interrupted');
  const demo = await prepareDemo(folder, settings, { pairs: 2 });
  expect(await prepareDemo(folder, settings, interrupted)).toEqual(demo);
  expect(demo.databaseUrl).toBeUndefined();
  expect(readdirSync(operators)).toEqual([]);

  const server = await scratch.serve({ DATA_DIR: demo.dataDir });
  const count = async (role: keyof typeof ACCOUNTS, route: string) => {
    const member = await signIn(server, { email: ACCOUNTS[role].email, password: PASSWORD });
    return bodyOf(await member.call('GET', route), 200).items.length;
  };
  expect(await count('buyer', '/size-alerts')).toBe(3);
  expect(await count('buyer', '/offers?latest=true')).toBe(3);
  expect(await count('buyer', '/orders')).toBe(3);
  expect(await count('support', '/support/claims')).toBe(1);
}, 180_000);
