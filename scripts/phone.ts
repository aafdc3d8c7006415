// Serves the API and Expo on this machine's network address, so that a phone on the same network reaches both.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { runProgram } from '../server/commands/runProgram';
import { serve } from '../server/commands/serve';
import { readSettings } from '../server/settings';
import { freePort } from '../server/utils/freePort';
import { OperatorError } from '../server/utils/OperatorError';
import { PACKAGE_ROOT } from '../server/utils/packagePaths';

const APP = path.join(PACKAGE_ROOT, 'app');
// In order of how likely a home network is to use them. A public address is never chosen unasked.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(entries => entries?.map(entry => entry.address) ?? []);
  const [address] = PRIVATE_RANGES.flatMap(range => addresses.filter(candidate => range.test(candidate)));
  if (!address) throw new OperatorError('This machine is on no private network. Name its address: npm run phone -- --address 192.168.1.20');
  return address;
}

async function phone({ address = networkAddress() }: { address?: string }): Promise<void> {
  const { port } = readSettings(process.env);
  const settings = readSettings({ ...process.env, HOST: address, PUBLIC_URL: `http://${address}:${port}`, ALLOW_TEST_PAYMENTS: '1' });
  const expoPort = await freePort();
  const reach = address === '127.0.0.1' ? '--localhost' : '--lan';
  const expoRedirectUri = `exp://${address}:${expoPort}/--/signed-in`;

  const startExpo = async (): Promise<void> => {
    console.log(`Sign-in returns to ${expoRedirectUri}`);
    const expo = spawn(process.execPath, [require.resolve('expo/bin/cli', { paths: [APP] }), 'start', reach, '--port', String(expoPort)], {
      cwd: APP,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: settings.publicUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: address,
      },
    });
    expo.unref();
    // Expo reads Ctrl+C itself, so the server hears of it only this way.
    expo.once('exit', () => process.kill(process.pid, 'SIGTERM'));
    process.once('exit', () => expo.kill());
  };
  await serve({ ...settings, expoRedirectUri }, { prepare: startExpo });
}

runProgram(new Command('npm run phone --').option('--address <ip>', "this machine's address, as the phone sees it").action(phone));
