import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoPurpose } from '@outgrown/rules/states';
import { ifMissing } from '../../utils/ifMissing';
import { syncPath } from '../../utils/syncPath';
import type { PhotoSize, Renditions } from './PhotoEncoder';

const SIZES = ['full', 'thumb'] as const;
const ENDINGS = { full: '.jpg', thumb: '.thumb.webp' };
const STALE_UPLOAD_MS = 60 * 60_000;

/** Claim photos have a folder of their own, so that any other can be served without asking the database. */
export class PhotoFiles {
  constructor(
    private readonly photoDir: string,
    private readonly uploadDir: string
  ) {}

  /** Puts an upload on the disk while `use` runs, so that those waiting their turn hold no memory. */
  async spool<T>(upload: AsyncIterable<Buffer>, use: (file: string) => Promise<T>): Promise<T> {
    await mkdir(this.uploadDir, { recursive: true, mode: 0o700 });
    const file = path.join(this.uploadDir, randomUUID());
    try {
      await writeFile(file, upload);
      return await use(file);
    } finally {
      await rm(file, { force: true });
    }
  }

  async write(id: string, purpose: PhotoPurpose, renditions: Renditions): Promise<void> {
    const folder = path.dirname(this.pathOf(id, purpose, 'full'));
    const isNew = await mkdir(folder, { recursive: true, mode: 0o700 });
    await Promise.all(SIZES.map(size => writeFile(this.pathOf(id, purpose, size), renditions[size], { flush: true })));
    await Promise.all((isNew ? [folder, path.dirname(folder), this.photoDir] : [folder]).map(syncPath));
  }

  read(id: string, purpose: PhotoPurpose, size: PhotoSize): Promise<Buffer | undefined> {
    return readFile(this.pathOf(id, purpose, size)).catch(ifMissing);
  }

  async remove(id: string, purpose: PhotoPurpose): Promise<void> {
    await Promise.all(SIZES.map(size => rm(this.pathOf(id, purpose, size), { force: true })));
  }

  /** Uploads that a crash left behind. Their age is the file system's, so it is judged by the system's time. */
  async removeStaleUploads(): Promise<void> {
    for (const name of (await readdir(this.uploadDir).catch(ifMissing)) ?? []) {
      const file = path.join(this.uploadDir, name);
      const found = await stat(file).catch(ifMissing);
      if (found && found.mtimeMs < Date.now() - STALE_UPLOAD_MS) await rm(file, { force: true });
    }
  }

  private pathOf(id: string, purpose: PhotoPurpose, size: PhotoSize): string {
    return path.join(this.photoDir, purpose === 'claim' ? 'claims' : 'public', id.slice(0, 2), id + ENDINGS[size]);
  }
}
