import { z } from 'zod';
import { ALERT_WIDTHS } from '../listing';
import { sizeProblem } from '../sizes';
import { childLabelProblem, tidy } from '../text';
import { id, rule, sizeFields } from './common';
import { brand } from './listings';

export const sizeAlert = z.object({
  id,
  user_id: id,
  label: z.string().nullable(),
  ...sizeFields,
  width: z.enum(ALERT_WIDTHS),
  brand: z.string().nullable(),
  enabled: z.boolean(),
});

/** A blank label or brand means none. */
const alertFields = sizeAlert.omit({ id: true, user_id: true }).extend({
  label: z.string().overwrite(tidy).superRefine(rule(childLabelProblem)).nullable(),
  brand: z.union([brand, z.string().trim().length(0)]).nullable(),
});
export const newSizeAlert = alertFields
  .partial({ label: true, width: true, brand: true, enabled: true })
  .superRefine(rule(sizeProblem, 'size_value'));
export const sizeAlertChange = alertFields.partial();

export type SizeAlert = z.input<typeof sizeAlert>;
export type NewSizeAlert = z.input<typeof newSizeAlert>;
export type SizeAlertChange = z.input<typeof sizeAlertChange>;
