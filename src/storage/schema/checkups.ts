import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const checkups = sqliteTable('checkups', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  dueDate: text('due_date').notNull(),
  items: text('items', { mode: 'json' }).$type<string[]>().notNull(),
  leadDays: integer('lead_days').notNull(),
  repeatMonths: integer('repeat_months'),
  doneDate: text('done_date'),
  notificationIds: text('notification_ids', { mode: 'json' }).$type<string[]>().notNull(),
});
