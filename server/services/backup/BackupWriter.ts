import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { pack } from 'tar-stream';
import type { Transactions } from '../../database/Database';
import type { BackupRepository, Sequences } from '../../repositories/BackupRepository';
import type { Clock } from '../../utils/Clock';
import { ifMissing } from '../../utils/ifMissing';
import { OperatorError } from '../../utils/OperatorError';
import { syncPath } from '../../utils/syncPath';
import { MANIFEST, type ShowProgress, SUMMARY, type Tally, tallyReporter } from './backupFormat';

type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

export class BackupWriter {
  constructor(
    private readonly snapshots: { snapshot: Transactions['run'] },
    private readonly store: BackupRepository,
    private readonly photoDir: string,
    private readonly clock: Clock
  ) {}

  /** `file` appears only once it is whole, so a failed backup never replaces a good one. */
  async write(file: string, showProgress: ShowProgress): Promise<Tally> {
    if (!(await stat(path.dirname(file)).catch(ifMissing)))
      throw new OperatorError(`There is no folder ${path.dirname(file)}. Make it first.`);
    const draft = `${file}.${randomUUID().slice(0, 8)}.partial`;
    const archive = pack();
    const written = pipeline(archive, createGzip({ level: 1 }), createWriteStream(draft, { flags: 'wx', mode: 0o600 }));
    const add: AddEntry = (name, content) =>
      new Promise((resolve, reject) => {
        archive.entry({ name, mode: 0o600 }, content, error => (error ? reject(error) : resolve())).on('error', reject);
      });
    const filled = this.fill(add, showProgress).then(tally => (archive.finalize(), tally));
    try {
      const [, tally] = await Promise.all([written, filled]);
      await syncPath(draft);
      await rename(draft, file);
      await syncPath(path.dirname(file));
      return tally;
    } catch (error) {
      archive.destroy();
      await Promise.allSettled([written, filled]);
      await rm(draft, { force: true });
      throw error;
    }
  }

  private async fill(add: AddEntry, showProgress: ShowProgress): Promise<Tally> {
    const tally = { records: 0, photos: 0 };
    const report = tallyReporter(tally, showProgress);
    const copiedBytes = new Map<string, number>();

    const addNewPhotos = async (folder = ''): Promise<void> => {
      for (const entry of (await readdir(path.join(this.photoDir, folder), { withFileTypes: true }).catch(ifMissing)) ?? []) {
        const name = path.posix.join(folder, entry.name);
        if (entry.isDirectory()) await addNewPhotos(name);
        else await addPhoto(name);
      }
    };
    const addPhoto = async (name: string): Promise<void> => {
      const file = path.join(this.photoDir, name);
      // One that was still being written when it was copied is copied again, and the later copy wins.
      if (copiedBytes.has(name) && copiedBytes.get(name) === (await stat(file).catch(ifMissing))?.size) return;
      const content = await readFile(file).catch(ifMissing);
      if (!content) return;
      await add(`photos/${name}`, content);
      tally.photos = copiedBytes.set(name, content.length).size;
      report();
    };
    const addRecords = async (): Promise<Sequences> => {
      let batch = 0;
      for (const table of await this.store.tables()) {
        for await (const rows of this.store.rowsOf(table)) {
          await add(`tables/${table.name}/${++batch}.json`, `[${rows.join(',\n')}]`);
          tally.records += rows.length;
          report();
        }
      }
      return this.store.sequences();
    };

    await add(
      MANIFEST,
      JSON.stringify({ format: 'outgrown-backup', schema_version: this.store.schemaVersion(), created_at: this.clock.now() })
    );
    // The first pass has the photos that are deleted after the snapshot begins, and the second those that were added before it.
    await addNewPhotos();
    const sequences = await this.snapshots.snapshot(addRecords);
    await addNewPhotos();
    await add(SUMMARY, JSON.stringify({ ...tally, sequences }));
    return tally;
  }
}
