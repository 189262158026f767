import type { KeyValueStore } from '@/platform/key-value-store';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** Called before each write. It may throw to inject a failure. */
  onWrite: () => void = () => undefined;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.onWrite();
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.onWrite();
    this.items.delete(key);
  }

  async clear(): Promise<void> {
    this.onWrite();
    this.items.clear();
  }
}
