import { randomUUID } from 'node:crypto';
import type { PhotoPurpose } from '@outgrown/rules/states';
import type { Transactions } from '../../database/Database';
import type { PhotoRepository } from '../../repositories/PhotoRepository';
import type { Clock } from '../../utils/Clock';
import { badField, notFound } from '../../utils/Refusal';
import type { PhotoEncoder, PhotoSize } from './PhotoEncoder';
import type { PhotoFiles } from './PhotoFiles';

/** Long enough for a form that is left open overnight. */
const UNATTACHED_LIFE_MS = 48 * 60 * 60_000;
const CLEAN_UP_BATCH = 50;
const LONG_AGO = new Date(0);

export class PhotoLibrary {
  constructor(
    private readonly transactions: Transactions,
    private readonly store: PhotoRepository,
    private readonly files: PhotoFiles,
    private readonly encoder: PhotoEncoder,
    private readonly clock: Clock
  ) {}

  /** Gives the id. It is slow, so never call it inside a transaction. */
  async add(ownerId: string, purpose: PhotoPurpose, upload: AsyncIterable<Buffer>): Promise<string> {
    const renditions = await this.files.spool(upload, file => this.encoder.encode(file));
    const id = randomUUID();
    // The row comes first, so the clean-up finds the files after a crash. No one can attach it until they are given the id.
    await this.store.add({ id, owner_id: ownerId, purpose, created_at: this.clock.now() });
    await this.files.write(id, purpose, renditions);
    return id;
  }

  /** `viewer` is asked only for a claim's photo. */
  async read(id: string, size: PhotoSize, viewer: () => Promise<string>): Promise<{ bytes: Buffer; restricted: boolean }> {
    const open = await this.files.read(id, 'listing', size);
    if (open) return { bytes: open, restricted: false };

    const photo = await this.store.find(id);
    if (photo?.purpose !== 'claim') throw notFound('photo');
    const userId = await viewer();
    const allowed = userId === photo.owner_id || (await this.store.isClaimPhotoShownTo(id, userId));
    const bytes = allowed && (await this.files.read(id, 'claim', size));
    if (!bytes) throw notFound('photo');
    return { bytes, restricted: true };
  }

  /** Refuses unless each is that user's, and was uploaded for that purpose. Call it in the transaction that stores the ids. */
  async attach(ownerId: string, purpose: PhotoPurpose, ids: string[]): Promise<void> {
    if (ids.length === 0 || (await this.store.attach(ownerId, purpose, ids)) === new Set(ids).size) return;
    throw badField(
      purpose === 'avatar' ? 'avatar_id' : 'photo_ids',
      "We couldn't find a photo of yours. Please remove it and add it again."
    );
  }

  /** Lets the clean-up have photos that were taken off a listing or a profile. */
  async release(ids: string[]): Promise<void> {
    if (ids.length > 0) await this.store.detach(ids);
  }

  /** For an account that is being deleted. The files go after its commit, at `removeAbandoned` or the next `cleanUp`. */
  abandonAllOf(ownerId: string): Promise<void> {
    return this.store.abandonAllOf(ownerId, LONG_AGO);
  }

  removeAbandoned(): Promise<void> {
    return this.removeUnattached(LONG_AGO);
  }

  async cleanUp(): Promise<void> {
    await this.files.removeStaleUploads();
    await this.removeUnattached(new Date(this.clock.now().getTime() - UNATTACHED_LIFE_MS));
  }

  private async removeUnattached(before: Date): Promise<void> {
    while ((await this.transactions.run(() => this.removeBatch(before))) === CLEAN_UP_BATCH);
  }

  private async removeBatch(before: Date): Promise<number> {
    const due = await this.store.lockUnattached(before, CLEAN_UP_BATCH);
    for (const photo of due) {
      if (photo.in_use) await this.store.attach(photo.owner_id, photo.purpose, [photo.id]);
      else await this.files.remove(photo.id, photo.purpose);
    }
    await this.store.remove(due.filter(photo => !photo.in_use).map(photo => photo.id));
    return due.length;
  }
}
