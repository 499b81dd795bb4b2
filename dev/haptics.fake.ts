import type { Cue, Haptics } from "../src/core/platform/types";

export class FakeHaptics implements Haptics {
  cues: Cue[] = [];
  pulses = 0;

  pulse(cue: Cue = "reminder") {
    this.cues.push(cue);
    this.pulses += 1;
  }
}
