import type { Haptics } from "../src/core/platform/types";

export class FakeHaptics implements Haptics {
  pulses = 0;

  pulse() {
    this.pulses += 1;
  }
}
