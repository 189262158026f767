import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Notification responses already applied. The OS can repeat one, even to a later process. */
export const handledResponses = sqliteTable('handled_responses', {
  key: text('key').primaryKey(),
  handledAt: integer('handled_at').notNull(),
});

/** Single values that must commit together with the records. */
export const metadata = sqliteTable('metadata', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
