import { json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { SmsTemplates } from '../../sms/message-templates';
import { bytea } from '../column-types';

export const languagePacks = pgTable('language_packs', {
  code: text().primaryKey(),
  name: text().notNull(),
  manifestSha256: text().notNull(),
  smsTemplates: json().$type<SmsTemplates>().notNull(),
});

/** A pack's manifest and recordings. `name` is the SHA-256 of `bytes` and an extension. */
export const languageFiles = pgTable(
  'language_files',
  {
    languageCode: text()
      .notNull()
      .references(() => languagePacks.code, { onDelete: 'cascade' }),
    name: text().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.languageCode, table.name] })],
);
