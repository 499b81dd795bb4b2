import { checkpointAtom, hasLiveSessionAtom } from "../atoms/historyAtoms";
import type { Store } from "../atoms/store";
import type { Watch } from "../core/platform/types";

const DIMMED_TICKS = 3;

/**
 * With the always-on display, Wear OS 6 leaves the app resumed behind a dim
 * screen. Its dial would stand frozen, and React Native's frame loop would run
 * under the session's wake lock. So it steps back to the watch face.
 */
export function leaveWhenDimmed(store: Store, { ticker, device }: Watch) {
  let dimmedTicks = 0;
  ticker.onTick(({ dimmed }) => {
    dimmedTicks = dimmed && store.get(hasLiveSessionAtom) ? dimmedTicks + 1 : 0;
    if (dimmedTicks === DIMMED_TICKS) {
      device.leaveApp();
    }
  });
  // A pause has no ticks to count, and its time of day would stand still.
  device.onDim(() => {
    if (store.get(checkpointAtom)?.state === "paused") {
      device.leaveApp();
    }
  });
}
