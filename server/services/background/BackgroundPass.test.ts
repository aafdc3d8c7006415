import { eventually } from '../../../tests/support/eventually';
import { createLogger } from '../../utils/logger';
import { BackgroundPass } from './BackgroundPass';

test('a job that fails or hangs stops no other, and a stop waits for it', async () => {
  const pass = new BackgroundPass(createLogger('silent'));
  let release = () => {};
  const failing = jest.fn().mockRejectedValue(new Error('provider down'));
  const healthy = jest.fn().mockResolvedValue(undefined);
  pass.add('hanging', () => new Promise<void>(resolve => (release = resolve)));
  pass.add('failing', failing, { everySeconds: 0.001 });
  pass.add('healthy', healthy, { everySeconds: 0.001 });

  pass.start();
  await eventually(() => expect(Math.min(failing.mock.calls.length, healthy.mock.calls.length)).toBeGreaterThan(2));
  const stopped = pass.stop();
  expect(await Promise.race([stopped, new Promise(resolve => setImmediate(resolve, 'waiting'))])).toBe('waiting');
  release();
  await stopped;
});
