import type { KeyValueStorage } from "../src/core/platform/types";

export class FakeStorage implements KeyValueStorage {
  items: Map<string, string>;
  writes = 0;
  failsToRead = false;
  failsToWrite = false;
  /** Each change waits for this, so that a test can make one slow. */
  beforeChange: () => Promise<unknown> | void = () => {};
  afterChange = () => {};

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getItem(key: string) {
    if (this.failsToRead) {
      throw new Error("The database is locked.");
    }
    return this.items.get(key) ?? null;
  }

  setMany(entries: Record<string, string>) {
    return this.change(() =>
      Object.entries(entries).forEach(([key, value]) =>
        this.items.set(key, value),
      ),
    );
  }

  removeMany(keys: string[]) {
    return this.change(() => keys.forEach((key) => this.items.delete(key)));
  }

  /** What a new process would find. */
  snapshot() {
    return Object.fromEntries(this.items);
  }

  private async change(apply: () => void) {
    await this.beforeChange();
    if (this.failsToWrite) {
      throw new Error("The disk is full.");
    }
    apply();
    this.writes += 1;
    this.afterChange();
  }
}
