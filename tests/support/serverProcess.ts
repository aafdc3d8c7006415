// The far end of spawnServer. Clock control exists only here, and is reachable only by the parent process.
import type { Span } from './TestClock';
import { TestServer } from './TestServer';

const server = new TestServer({ env: JSON.parse(process.argv[2] ?? '{}') });

const commands = {
  async start() {
    server.clock.run();
    await server.start();
    server.marketplace.background.start();
    return { url: server.url, port: server.settings.port };
  },
  async advanceClock(span: Span) {
    server.clock.advance(span);
    await server.runBackground();
    return server.clock.now().getTime();
  },
  runBackground: () => server.runBackground(),
  grantSupport: (userId: string) => server.grantSupport(userId),
  async restart() {
    await server.restart();
    server.marketplace.background.start();
  },
};

process.on('message', ({ id, command, argument }: { id: number; command: keyof typeof commands; argument: never }) => {
  commands[command](argument).then(
    result => process.send?.({ id, result }),
    error => process.send?.({ id, error: String(error?.stack ?? error) })
  );
});
process.on('disconnect', () => server.stop().finally(() => process.exit()));
