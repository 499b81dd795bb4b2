import type { KeyValueStorage } from "../platform/types";
import { encodeRecords } from "./format";

/**
 * Makes one change at a time, so that changes land in order. A change that
 * fails is tried again with the next, unless a newer one to its key replaces it.
 */
export function createWriter(
  storage: KeyValueStorage,
  onFlushed: (allSaved: boolean) => void,
) {
  const unsaved = new Map<string, () => Promise<void>>();
  let flushing = Promise.resolve();
  let isFlushQueued = false;

  function queue(key: string, change: () => Promise<void>) {
    unsaved.set(key, change);
    flushSoon();
  }

  function flushSoon() {
    if (!isFlushQueued) {
      isFlushQueued = true;
      flushing = flushing.then(flush);
    }
  }

  async function flush() {
    isFlushQueued = false;
    let allSaved = true;
    for (const [key, change] of unsaved) {
      try {
        await change();
        if (unsaved.get(key) === change) {
          unsaved.delete(key);
        }
      } catch {
        allSaved = false;
      }
    }
    onFlushed(allSaved);
  }

  return {
    save(key: string, records: unknown[]) {
      queue(key, () => storage.setItem(key, encodeRecords(records)));
    },
    remove(key: string) {
      queue(key, () => storage.removeItem(key));
    },
    retry: flushSoon,
    /** Resolves once every change so far has landed or failed. */
    settled: () => flushing,
  };
}
