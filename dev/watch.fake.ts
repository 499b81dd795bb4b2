import type { Watch } from "../src/core/platform/types";
import { FakeDevice } from "./device.fake";
import { FakeHaptics } from "./haptics.fake";
import { FakeMotion } from "./motion.fake";
import { FakeNotifier } from "./notifier.fake";
import { FakeStorage } from "./storage.fake";
import { FakeTicker } from "./ticker.fake";

/** A whole watch of stand-ins, on which time passes only when it is told to. */
export class FakeWatch implements Watch {
  motion = new FakeMotion();
  ticker = new FakeTicker();
  notifier = new FakeNotifier();
  haptics = new FakeHaptics();
  device = new FakeDevice();
  storage: FakeStorage;

  constructor(stored: Record<string, string> = {}) {
    this.storage = new FakeStorage(stored);
  }

  passSecond() {
    this.device.clockMs += 1000;
    this.ticker.passSecond();
    if (this.ticker.state === "ticking") {
      const { clockMs: now, worn, inFront, dimmed } = this.device;
      this.motion.emitSecond(now);
      this.ticker.emit({ now, worn, inFront, dimmed });
    }
  }
}
