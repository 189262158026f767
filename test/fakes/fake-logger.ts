import type { Logger } from '@/platform/logger';

export class FakeLogger implements Logger {
  readonly entries: { operation: string; error: unknown }[] = [];

  logError(operation: string, error: unknown): void {
    this.entries.push({ operation, error });
  }
}
