import {
  advanceCapture,
  beginCapture,
  cueBetween,
} from "../../../../src/features/postures/logic/capture";
import { makeWindow, numbered } from "../../../support/builders";

/** Ticks at the given seconds, with ten still windows before each. */
function tickAt(seconds) {
  let capture = beginCapture(0);
  const pulsesAt = [];
  for (const second of seconds) {
    const step = advanceCapture(capture, {
      now: second * 1000,
      worn: true,
      windows: numbered(10, (index) =>
        makeWindow({ t: second * 1000 + index * 100 }),
      ),
    });
    if (cueBetween(capture, step)) {
      pulsesAt.push(second);
    }
    capture = step;
  }
  return { capture, pulsesAt };
}

const tickFor = (seconds) => tickAt(numbered(seconds, (index) => index + 1));

describe("training", () => {
  it("is still running after 10 s", () => {
    expect(tickFor(10).capture.phase).toBe("running");
  });

  it("takes all 80 windows of the 8 s after the countdown", () => {
    expect(tickFor(11).capture.pose.sampleCount).toBe(80);
  });

  it("pulses as the countdown's last second begins, and at the end", () => {
    expect(tickFor(11).pulsesAt).toEqual([2, 11]);
  });

  it("still pulses when the tick that should have is missed", () => {
    expect(tickAt([1, 3, 4]).pulsesAt).toEqual([3]);
  });

  it("ends on time, with too little data, when ticks and samples stall", () => {
    expect(tickAt([1, 2, 3, 4, 11]).capture.reason).toBe("tooLittleData");
  });
});
