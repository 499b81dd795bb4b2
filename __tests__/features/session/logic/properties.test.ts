import fc from "fast-check";

import {
  A,
  B,
  MOVING,
  NO_WINDOW,
  sessionPlayer,
  UNTRAINED,
} from "../../../support/sessionPlayer";

const stretch = fc.record({
  sensed: fc.constantFrom(A, A, A, B, B, MOVING, NO_WINDOW, UNTRAINED),
  seconds: fc.integer({ min: 1, max: 40 }),
  stallMs: fc.constantFrom(0, 0, 0, 0, 4000, 25_000),
  paused: fc.constantFrom(false, false, false, true),
});

/** Plays the stretches, and returns what stood after each tick. */
function traceOf(stretches, thresholdSec) {
  const player = sessionPlayer({ thresholdSec, rounds: 6 });
  const trace = [];
  for (const { sensed, seconds, stallMs, paused } of stretches) {
    if (paused) {
      player.pause();
    }
    for (let second = 0; second < seconds; second++) {
      const afterMs = second === 0 ? 1000 + stallMs : 1000;
      const remindersBefore = player.remindersAt.length;
      player.tick(sensed, { afterMs });
      const pose = !paused && [A, B].includes(sensed) ? sensed : null;
      trace.push({
        pose,
        paused,
        reliable:
          pose !== null && afterMs === 1000 && pose === trace.at(-1)?.pose,
        reminded: player.remindersAt.length > remindersBefore,
        elapsedSec: player.total("elapsedSec"),
        matchedSec: player.total("matchedSec"),
      });
    }
    if (paused) {
      player.resumeAfter(0);
    }
  }
  return trace;
}

function forAnySession(check) {
  const stretches = fc.array(stretch, { minLength: 20, maxLength: 50 });
  const holds = fc.property(
    stretches,
    fc.constantFrom(10, 30, 60),
    (played, thresholdSec) =>
      check(traceOf(played, thresholdSec), thresholdSec),
  );
  fc.assert(holds, { seed: 1 });
}

describe("in any session", () => {
  it("matched time never falls", () => {
    forAnySession((trace) => {
      const matched = trace.map(({ matchedSec }) => matchedSec);

      expect(matched).toEqual([...matched].sort((a, b) => a - b));
    });
  });

  it("matched time never exceeds elapsed time", () => {
    forAnySession((trace) => {
      expect(trace.filter((step) => step.matchedSec > step.elapsedSec)).toEqual(
        [],
      );
    });
  });

  it("no reminder comes without a full threshold of reliable seconds in one slot", () => {
    forAnySession((trace, thresholdSec) => {
      let run = [];
      for (const { pose, reliable, reminded } of trace) {
        if (reliable) {
          run = run[0] === pose ? [...run, pose] : [pose];
        }
        if (reminded) {
          expect(run.length).toBeGreaterThanOrEqual(thresholdSec);
          run = [];
        }
      }
    });
  });

  it("reminders are at least a cooldown and a threshold apart", () => {
    forAnySession((trace, thresholdSec) => {
      const at = trace
        .filter((step) => step.reminded)
        .map((step) => step.elapsedSec);
      const gaps = at.slice(1).map((second, index) => second - at[index]);

      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(15 + thresholdSec);
    });
  });

  it("no reminder comes in a pause", () => {
    forAnySession((trace) => {
      expect(trace.filter((step) => step.paused && step.reminded)).toEqual([]);
    });
  });
});
