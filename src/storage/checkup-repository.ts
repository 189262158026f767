import { eq } from 'drizzle-orm';

import type { Checkup } from '@/models/checkup';

import type { Database } from './database';
import { checkups } from './schema/checkups';

/** Returns every check-up, done ones included, by due date. */
export function listCheckups(database: Database): Checkup[] {
  return database.select().from(checkups).orderBy(checkups.dueDate, checkups.title).all();
}

export function findCheckup(database: Database, id: string): Checkup | undefined {
  return database.select().from(checkups).where(eq(checkups.id, id)).get();
}

export function insertCheckup(database: Database, checkup: Checkup): void {
  database.insert(checkups).values(checkup).run();
}

export function updateCheckupRow(database: Database, id: string, values: Partial<Checkup>): void {
  database.update(checkups).set(values).where(eq(checkups.id, id)).run();
}

export function deleteCheckupRow(database: Database, id: string): void {
  database.delete(checkups).where(eq(checkups.id, id)).run();
}
