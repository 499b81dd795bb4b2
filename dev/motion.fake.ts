import { createNanoEvents } from "nanoevents";

import type { MotionSource } from "../src/core/platform/types";
import type { MotionWindow } from "../src/models/MotionWindow";
import { FakePermissionGate } from "./permission.fake";
import { type Reading, WRISTS } from "./wrists";

/** Replays a scripted list of windows, then repeats the last. */
export class FakeMotion extends FakePermissionGate implements MotionSource {
  private events = createNanoEvents();
  private script: Reading[] = [WRISTS["left/left"]];

  play(script: Reading[]) {
    this.script = [...script];
  }

  hold(reading: Reading) {
    this.play([reading]);
  }

  /** Emits the ten windows of the second that ends at `now`. */
  emitSecond(now: number) {
    for (let t = now - 900; t <= now; t += 100) {
      const reading =
        this.script.length > 1 ? this.script.shift() : this.script[0];
      if (reading) {
        this.events.emit("window", { ...reading, t });
      }
    }
  }

  onWindow(listener: (window: MotionWindow) => void) {
    return this.events.on("window", listener);
  }
}
