import { beginSignIn, newLogin, sendLogin } from '../../tests/support/accounts';
import { callApi } from '../../tests/support/callApi';
import { useScratch } from '../../tests/support/command';
import { eventually } from '../../tests/support/eventually';

const scratch = useScratch();

test("the phone script starts Expo and accepts that server's exact return address, which serve refuses", async () => {
  const DATA_DIR = scratch.folder();
  const phone = await scratch.serve({ DATA_DIR, CI: '1', EXPO_UNSTABLE_HEADLESS: '1' }, [
    '--import',
    'tsx',
    'scripts/phone.ts',
    '--address',
    '127.0.0.1',
  ]);
  const [, returnAddress, expoHost] = await phone.program.prints(/Sign-in returns to (exp:\/\/([^/]+)\S+)/);
  const register = (server: typeof phone, redirect_uri: string) =>
    sendLogin(server, 'register', newLogin(), beginSignIn({ redirect_uri }).query);
  try {
    const manifest = await eventually(
      () => callApi(`http://${expoHost}`, 'GET', '/', { headers: { 'expo-platform': 'ios', accept: 'application/json' } }),
      120_000
    );
    expect(manifest.body.extra.expoClient.hostUri).toBe(expoHost);
    expect((await register(phone, returnAddress!)).headers.get('location')).toContain(`${returnAddress}?`);
    expect((await register(phone, 'exp://127.0.0.1:1/--/signed-in')).status).toBe(400);
  } finally {
    await phone.stop();
  }
  expect((await register(await scratch.serve({ DATA_DIR }), returnAddress!)).status).toBe(400);
}, 300_000);
