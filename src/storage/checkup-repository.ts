import { eq } from 'drizzle-orm';

import type { Checkup } from '@/models/checkup';

import type { Database } from './database';
import { checkups } from './schema/checkups';

/** Returns every check-up, done ones included, by due date. */
export function listCheckups(database: Database): Checkup[] {
  return database.select().from(checkups).orderBy(checkups.dueDate, checkups.title).all();
}

export function updateCheckupRow(database: Database, id: string, values: Partial<Checkup>): void {
  database.update(checkups).set(values).where(eq(checkups.id, id)).run();
}
