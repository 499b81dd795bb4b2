import { createNanoEvents } from "nanoevents";

import type { OngoingNotice, Tick, Ticker } from "../src/core/platform/types";

export class FakeTicker implements Ticker {
  private events = createNanoEvents();
  state: "stopped" | "ticking" | "paused" = "stopped";
  notice: OngoingNotice | null = null;
  limitSec = 0;
  failsToStart = false;

  async start(notice: OngoingNotice, limitSec: number) {
    if (this.failsToStart) {
      throw new Error("The service did not start.");
    }
    this.state = "ticking";
    this.notice = notice;
    this.limitSec = limitSec;
  }

  describe(notice: OngoingNotice) {
    this.notice &&= notice;
  }

  pause(limitSec: number) {
    if (this.state !== "stopped") {
      this.state = "paused";
      this.limitSec = limitSec;
    }
  }

  /** As the service does, it stops itself at its limit. */
  passSecond() {
    this.limitSec -= 1;
    if (this.limitSec === 0) {
      this.stop();
    }
  }

  stop() {
    this.state = "stopped";
    this.notice = null;
  }

  emit(tick: Tick) {
    this.events.emit("tick", tick);
  }

  onTick(listener: (tick: Tick) => void) {
    return this.events.on("tick", listener);
  }
}
