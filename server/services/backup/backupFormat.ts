import { z } from 'zod';

// A backup is a gzipped tar: the manifest, then `photos/<path>` and `tables/<table>/<batch>.json`, then the summary.
export const MANIFEST = 'manifest.json';
export const SUMMARY = 'summary.json';

export const manifestSchema = z.object({
  format: z.literal('outgrown-backup'),
  schema_version: z.int().positive(),
  created_at: z.string(),
});
export const summarySchema = z.object({ records: z.int(), photos: z.int(), sequences: z.record(z.string(), z.string()) });

export interface Tally {
  records: number;
  photos: number;
}

export type ShowProgress = (line: string) => void;

/** Reports a tally as it grows, at most once a second. */
export function tallyReporter(tally: Tally, show: ShowProgress): () => void {
  let next = 0;
  return () => {
    if (performance.now() < next) return;
    next = performance.now() + 1000;
    show(`${tally.records} records, ${tally.photos} photo files so far`);
  };
}
