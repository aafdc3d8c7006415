import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { OperatorError } from '../utils/OperatorError';
import type { Output, Task } from './operatorTasks';
import { describeFault } from './runProgram';

type Message = { say: string } | { progress: string } | { exit: number } | { fault: string };

const NAME = 'control.sock';

/** A socket's path is cut off near 100 bytes, so it is reached through a short link to its folder. */
async function atSocket<T>(dataDir: string, use: (address: string) => Promise<T>): Promise<T> {
  if (process.platform === 'win32') return use(`\\\\.\\pipe\\outgrown-${createHash('sha256').update(dataDir).digest('hex')}`);
  const folder = await mkdtemp(path.join(tmpdir(), 'og-'));
  try {
    await symlink(dataDir, path.join(folder, 'd'));
    return await use(path.join(folder, 'd', NAME));
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function answer(socket: Socket, perform: (task: Task, output: Output) => Promise<number>): Promise<void> {
  const send = (message: Message): void => void socket.write(`${JSON.stringify(message)}\n`);
  try {
    const [line] = await once(
      createInterface({ input: socket }).on('error', () => undefined),
      'line'
    );
    send({ exit: await perform(JSON.parse(line), { say: say => send({ say }), progress: progress => send({ progress }) }) });
  } catch (error) {
    send({ fault: describeFault(error) });
  }
  socket.end();
}

/** Takes the operator's commands for the embedded database, which only one process may open. The caller holds the folder's lock. */
export async function listenForTasks(
  dataDir: string,
  perform: (task: Task, output: Output) => Promise<number>
): Promise<() => Promise<void>> {
  const file = path.join(dataDir, NAME);
  const server = createServer(socket => void answer(socket, perform));
  await rm(file, { force: true });
  await atSocket(dataDir, address => once(server.listen(address), 'listening'));
  if (process.platform !== 'win32') await chmod(file, 0o600);
  return async () => {
    await once(server.close(), 'close');
    await rm(file, { force: true });
  };
}

/** Has the running server do `task`. Gives the exit code, or undefined if no server is listening. */
export async function sendTask(dataDir: string, task: Task, output: Output): Promise<number | undefined> {
  const socket = await atSocket(dataDir, async address => {
    const opening = connect(address);
    return once(opening, 'connect').then(
      () => opening,
      () => undefined
    );
  });
  if (!socket) return undefined;
  socket.write(`${JSON.stringify(task)}\n`);
  for await (const line of createInterface({ input: socket })) {
    const message: Message = JSON.parse(line);
    if ('exit' in message) return message.exit;
    if ('fault' in message) throw new OperatorError(message.fault);
    if ('say' in message) output.say(message.say);
    else output.progress(message.progress);
  }
  throw new OperatorError('The server stopped before the command finished. Run it again.');
}
