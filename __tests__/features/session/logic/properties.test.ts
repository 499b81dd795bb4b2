import fc from "fast-check";

import {
  disarm,
  FRESH_TIMER,
  judgeSecond,
} from "../../../../src/features/session/logic/timer";
import { times } from "../../../support/builders";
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
  seconds: fc.oneof(
    { weight: 20, arbitrary: fc.integer({ min: 1, max: 40 }) },
    { weight: 1, arbitrary: fc.constant(160) },
  ),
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
        stalledSec: afterMs / 1000 - 1,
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
  // Ticks after the plan's end change nothing.
  return trace.filter(({ elapsedSec }) => elapsedSec < 3600);
}

/** The spec's timer with no other rule: says of each step whether it reminds. */
function bareTimer(thresholdSec) {
  let timer = FRESH_TIMER;
  function judge(pose) {
    const template = { side: pose === A ? "left" : "right", hand: "left" };
    const judgement = judgeSecond(
      timer,
      { state: pose ? "matched" : "silent", template },
      thresholdSec,
    );
    timer = judgement.timer;
    return judgement.remindOf !== null;
  }
  return ({ pose, paused, stalledSec }) => {
    if (paused) {
      timer = disarm(timer);
      return false;
    }
    times(stalledSec, null).forEach(judge);
    return judge(pose);
  };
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

  it("in front and with no false alarm, the reminders are the bare timer's", () => {
    forAnySession((trace, thresholdSec) => {
      const bare = bareTimer(thresholdSec);

      expect(trace.map(({ reminded }) => reminded)).toEqual(trace.map(bare));
    });
  });

  it("no reminder comes in a pause", () => {
    forAnySession((trace) => {
      expect(trace.filter((step) => step.paused && step.reminded)).toEqual([]);
    });
  });
});
