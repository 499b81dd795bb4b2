import type { FakeWatch } from "../watch.fake";
import { Group } from "./controls";

export function Faults({ watch: { storage, ticker } }: { watch: FakeWatch }) {
  function toggleReads() {
    if (storage.failsToRead) {
      storage.failsToRead = false;
      history.replaceState(null, "", "/");
    } else {
      location.search = "unreadable";
    }
  }

  return (
    <Group name="Make fail">
      <button
        aria-pressed={ticker.failsToStart}
        onClick={() => (ticker.failsToStart = !ticker.failsToStart)}
      >
        Service
      </button>
      <button
        aria-pressed={storage.failsToWrite}
        onClick={() => (storage.failsToWrite = !storage.failsToWrite)}
      >
        Writes
      </button>
      <button aria-pressed={storage.failsToRead} onClick={toggleReads}>
        Reads
      </button>
    </Group>
  );
}
