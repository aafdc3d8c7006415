import { open } from 'node:fs/promises';

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function syncPath(target: string): Promise<void> {
  // Windows syncs nothing that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(target, 'r');
  await handle.sync().finally(() => handle.close());
}
