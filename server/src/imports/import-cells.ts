import { idSchema } from '@domain/fields';
import { normalizePhoneNumber } from '@domain/phone-number';

import { allowEmpty, type CellSchema, createCell } from '../tables/cells';

export const PHONE_HEADERS = ['phone', 'phone number', 'telephone', 'tel', 'mobile'];

export const idCell = allowEmpty(
  createCell('an id that the list command printed', (text) =>
    idSchema.safeParse(text).success ? text.toLowerCase() : undefined,
  ),
);

export function createPhoneCell(country: string): CellSchema<string | null> {
  return allowEmpty(
    createCell(
      `one phone number of ${country}, or an international one that starts with +`,
      (text) => normalizePhoneNumber(text, country) ?? undefined,
    ),
  );
}
