import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar-stream';
import type { Transactions } from '../../database/Database';
import type { BackupRepository, StoredTable } from '../../repositories/BackupRepository';
import { OperatorError } from '../../utils/OperatorError';
import { syncPath } from '../../utils/syncPath';
import { MANIFEST, manifestSchema, type ShowProgress, SUMMARY, summarySchema, type Tally, tallyReporter } from './backupFormat';

type Entries = AsyncGenerator<{ name: string; content: Buffer }, undefined>;

const damaged = (file: string): OperatorError =>
  new OperatorError(`${file} is damaged, cut short or not an Outgrown backup. Nothing was restored.`);

async function* entriesOf(file: string): Entries {
  try {
    for await (const entry of pipeline(createReadStream(file), createGunzip(), extract(), () => undefined)) {
      yield { name: entry.header.name, content: await buffer(entry) };
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : damaged(file);
  }
}

export class BackupReader {
  constructor(
    private readonly transactions: Transactions,
    private readonly store: BackupRepository,
    private readonly photoDir: string
  ) {}

  /** All or nothing. */
  async read(file: string, showProgress: ShowProgress): Promise<Tally> {
    const tally = { records: 0, photos: 0 };
    const report = tallyReporter(tally, showProgress);
    const photos = new Set<string>();

    const load = async (entries: Entries, tables: StoredTable[]): Promise<void> => {
      let summary: string | undefined;
      for await (const { name, content } of entries) {
        const [kind, ...rest] = name.split('/');
        const table = kind === 'tables' && tables.find(candidate => candidate.name === rest[0]);
        const photo = path.join(this.photoDir, ...rest);
        if (table) tally.records += await this.store.insert(table, String(content));
        else if (kind === 'photos' && photo.startsWith(this.photoDir + path.sep)) {
          tally.photos = photos.add(photo).size;
          await mkdir(path.dirname(photo), { recursive: true, mode: 0o700 });
          await writeFile(photo, content, { mode: 0o600, flush: true });
        } else if (name === SUMMARY) summary = String(content);
        else throw damaged(file);
        report();
      }
      const expected = summarySchema.safeParse(JSON.parse(summary ?? 'null')).data;
      if (expected?.records !== tally.records || expected.photos !== tally.photos) throw damaged(file);
      await this.store.setSequences(expected.sequences);
      for (const folder of new Set([...photos].flatMap(photo => [path.dirname(photo), this.photoDir]))) await syncPath(folder);
    };

    await this.transactions.run(async () => {
      if (!(await this.store.lockIfEmpty()))
        throw new OperatorError('This data is not empty. Restore into a new DATA_DIR or a new database.');
      const entries = entriesOf(file);
      try {
        const { value: first } = await entries.next();
        const manifest = first?.name === MANIFEST && manifestSchema.safeParse(JSON.parse(String(first.content))).data;
        if (!manifest) throw damaged(file);
        await this.store.loadAt(manifest.schema_version, tables => load(entries, tables));
      } catch (error) {
        // Only here, before the commit: one whose answer is lost may have happened, and then needs its photos.
        for (const photo of photos) await rm(photo, { force: true });
        throw error;
      } finally {
        await entries.return(undefined);
      }
    });
    return tally;
  }
}
