import { eq, lt } from 'drizzle-orm';

import { DAY_MS } from '@/models/local-date';

import type { Database } from './database';
import { handledResponses, metadata } from './schema/bookkeeping';

const RESPONSE_RETENTION_MS = 60 * DAY_MS;

export type MetadataKey =
  /** The dose day of the last notification action that arrived too late to be recorded. */
  | 'expiredActionDate'
  /** The settings that an import or delete-all committed, as JSON, until they are copied to the key-value store. */
  | 'committedSettings'
  /** Present from an import or delete-all until the deleted rows are purged from the database file. */
  | 'pendingCompaction';

export function isResponseHandled(database: Database, key: string): boolean {
  const row = database.select().from(handledResponses).where(eq(handledResponses.key, key)).get();
  return row !== undefined;
}

export function recordHandledResponse(database: Database, key: string, now: number): void {
  database
    .delete(handledResponses)
    .where(lt(handledResponses.handledAt, now - RESPONSE_RETENTION_MS))
    .run();
  database.insert(handledResponses).values({ key, handledAt: now }).run();
}

export function getMetadata(database: Database, key: MetadataKey): string | null {
  return database.select().from(metadata).where(eq(metadata.key, key)).get()?.value ?? null;
}

export function setMetadata(database: Database, key: MetadataKey, value: string): void {
  database
    .insert(metadata)
    .values({ key, value })
    .onConflictDoUpdate({ target: metadata.key, set: { value } })
    .run();
}

export function deleteMetadata(database: Database, key: MetadataKey): void {
  database.delete(metadata).where(eq(metadata.key, key)).run();
}
