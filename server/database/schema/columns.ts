import { doublePrecision, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { SIZE_SYSTEMS } from '@outgrown/rules/sizes';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle's column types exist to be inferred. */
export const randomId = () => uuid().primaryKey().defaultRandom();
/** Milliseconds, as in a Date, so that a cursor made from one is exact. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const sizeColumns = () => ({ size_system: text({ enum: SIZE_SYSTEMS }).notNull(), size_value: doublePrecision().notNull() });
