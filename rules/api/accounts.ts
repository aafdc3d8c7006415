import { z } from 'zod';
import { displayNameProblem, tidy } from '../text';
import { cents, id, moment, person, rule } from './common';

export const me = person.extend({
  is_support: z.boolean(),
  credit_cents: cents,
  payout_account_id: z.string().nullable(),
  created_at: moment,
});
export const meChange = z
  .object({ display_name: z.string().overwrite(tidy).superRefine(rule(displayNameProblem)), avatar_id: id.nullable() })
  .partial();

export const deletionQuery = z.object({ forfeit_credit: z.enum(['true', 'false']).optional() });

export const sessionRequest = z.object({
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
  adult_guardian: z.boolean().optional(),
});
export const session = z.object({ token: z.string(), user: me, first_sign_in: z.boolean() });

export const pushToken = z.object({ token: z.string().min(1).max(4096) });

export const postalAddress = z.object({
  name: z.string(),
  line1: z.string(),
  line2: z.string().nullable(),
  city: z.string(),
  region: z.string(),
  postal_code: z.string(),
  country: z.string(),
});
export const address = postalAddress.extend({ id, user_id: id, is_default: z.boolean() });
const addressFields = address.omit({ id: true, user_id: true });
/** Shape only: `addressProblems` judges the whole address, after a change is merged in. */
export const addressChange = addressFields.partial();
export const newAddress = addressFields.partial({ line2: true, country: true, is_default: true });

export type Me = z.input<typeof me>;
export type MeChange = z.input<typeof meChange>;
export type SessionReply = z.input<typeof session>;
export type Address = z.input<typeof address>;
export type NewAddress = z.input<typeof newAddress>;
export type AddressChange = z.input<typeof addressChange>;
