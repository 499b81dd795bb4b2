import type { Watch } from "./types";

export type Timeouts = ReturnType<typeof createTimeouts>;

/**
 * No one clock always runs: JS timers stop when the activity pauses, and
 * ticks when the service does. So a time-out ends on its JS timer, or on the
 * first tick or return after it is due.
 */
export function createTimeouts({ device, ticker }: Watch) {
  const running = new Set<{ due: number; end(): void }>();

  ticker.onTick(endThoseDue);
  device.onReturn(endThoseDue);

  function endThoseDue() {
    const now = device.now();
    for (const timeout of running) {
      if (now >= timeout.due) {
        timeout.end();
      }
    }
  }

  /** A time-out that is not running yet. Starting it again replaces its time. */
  function create(onEnd: () => void) {
    const timeout = { due: 0, end };
    let timer: ReturnType<typeof setTimeout> | undefined;

    function start(delayMs: number) {
      cancel();
      timeout.due = device.now() + delayMs;
      running.add(timeout);
      timer = setTimeout(end, delayMs);
    }

    function cancel() {
      running.delete(timeout);
      clearTimeout(timer);
    }

    function end() {
      cancel();
      onEnd();
    }

    return { start, cancel };
  }

  /** Settles as `work` does, or rejects once it has taken `limitMs`. */
  function limit<T>(work: Promise<T>, limitMs: number) {
    return new Promise<T>((resolve, reject) => {
      const timeout = create(() =>
        reject(new Error(`No answer within ${limitMs} ms.`)),
      );
      timeout.start(limitMs);
      work.then(resolve, reject).then(timeout.cancel);
    });
  }

  return { create, limit };
}
