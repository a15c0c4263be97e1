import * as z from 'zod';

import { HEIGHT_RANGE_CM, MAX_NAME_LENGTH, MUAC_RANGE_MM, WEIGHT_RANGE_KG } from './limits';

/** Lower case only, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.uuid().lowercase();

/** An identifier from the learning content, such as `measuring-the-arm`. */
export const slugSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

/** PostgreSQL has no year 0, which ISO 8601 allows. */
const hasNonZeroYear = (value: string): boolean => !value.startsWith('0000');

export const calendarDateSchema = z.iso.date().refine(hasNonZeroYear, 'Year must not be 0000');

/** The format of `Date.toISOString`. String order is chronological order. */
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasNonZeroYear, 'Year must not be 0000');

/** PostgreSQL aborts a transaction on a NUL character. */
export const nameSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .refine((value) => !value.includes('\0'), 'Name must not contain a NUL character');

export const e164PhoneSchema = z.string().regex(/^\+[1-9]\d{6,14}$/);

/** An ISO 639 code, such as `sw`. */
export const languageCodeSchema = z.string().regex(/^[a-z]{2,3}$/);

/** An attachment's random, immutable file name. A new photo or recording gets a new path. */
export const attachmentPathSchema = z.string().regex(/^[0-9a-f-]{36}\.(jpg|aac)$/);

/** A SHA-256 digest in hexadecimal. */
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const muacMmSchema = z.int().min(MUAC_RANGE_MM.min).max(MUAC_RANGE_MM.max);
export const weightKgSchema = z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max);
export const heightCmSchema = z.number().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max);
