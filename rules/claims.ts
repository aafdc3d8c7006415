import { LIMITS } from './limits';
import type { ClaimReason } from './states';
import { lengthProblem, type Problem } from './text';

export const DECISIONS = ['refund', 'credit', 'reject'] as const;
export type Decision = (typeof DECISIONS)[number];

const LONGEST_TEXT = 1000;

/** A parcel that never came needs no description. */
export function claimTextProblem({ reason, text = '' }: { reason?: ClaimReason; text?: string }): Problem {
  if (reason === 'not_as_described' && text.trim() === '') return 'Tell us what is different from the listing';
  return lengthProblem('description', text.trim(), 0, LONGEST_TEXT);
}

export function claimPhotosProblem(photos: readonly unknown[]): Problem {
  if (photos.length > LIMITS.claimPhotos) return `A claim can have at most ${LIMITS.claimPhotos} photos`;
  return new Set(photos).size < photos.length ? 'The same photo is there twice' : undefined;
}

export function noteProblem({ decision, note }: { decision: Decision; note?: string | null }): Problem {
  const text = note?.trim() ?? '';
  if (decision === 'reject' && text === '') return 'A rejection needs a note that tells the buyer why';
  return lengthProblem('note', text, 0, LONGEST_TEXT);
}

/** A tracking number alone never releases money: someone must have seen the parcel arrive. */
export const needsDeliveryCheck = (decision: Decision, order: { delivered_at: unknown }): boolean =>
  decision === 'reject' && order.delivered_at === null;

export function deliveryProblem(ruling: { decision: Decision; delivery_confirmed?: boolean }, order: { delivered_at: unknown }): Problem {
  return needsDeliveryCheck(ruling.decision, order) && !ruling.delivery_confirmed
    ? 'This order was never marked delivered. Confirm that the carrier shows delivery before rejecting the claim.'
    : undefined;
}
