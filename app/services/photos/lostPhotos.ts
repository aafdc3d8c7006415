import { ApiError } from '../../utils/ApiError';
import { api } from '../api';

async function isLost(id: string): Promise<boolean> {
  try {
    // A photo's address is cached for days, so the question needs one that has not been asked before.
    await api.get(`/media/${id}`, { params: { size: 'thumb', asked: Date.now() } });
    return false;
  } catch (error) {
    return error instanceof ApiError && error.status === 404;
  }
}

/** Those that the server no longer has: it clears away photos that were never published. Offline, none is known to be lost. */
export async function lostPhotos(ids: string[]): Promise<string[]> {
  const lost = await Promise.all(ids.map(isLost));
  return ids.filter((_, index) => lost[index]);
}
