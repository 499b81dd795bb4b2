import {
  currentRound,
  roundsCompleted,
} from "../../../../src/models/sessionStats";
import {
  A,
  momentAt,
  MOVING,
  NO_WINDOW,
  sessionPlayer,
} from "../../../support/sessionPlayer";

const recordAfter = (seconds, rounds = 2) =>
  sessionPlayer({ rounds }).play(seconds, MOVING).live.record;

describe("a round", () => {
  it("is still running at 599 s", () => {
    expect(currentRound(recordAfter(599))).toMatchObject({
      index: 0,
      elapsedSec: 599,
    });
  });

  it("is followed at once by the next at 600 s", () => {
    expect(currentRound(recordAfter(600))).toMatchObject({
      index: 1,
      elapsedSec: 0,
    });
  });

  it("owns a reminder that is due on its last second", () => {
    const { rounds } = sessionPlayer().play(589, MOVING).play(12, A)
      .live.record;

    expect(rounds.map(({ reminders }) => reminders)).toEqual([1, 0]);
  });

  it("counts as completed only when it is full", () => {
    expect(roundsCompleted(recordAfter(1199))).toBe(1);
  });
});

describe("a plan", () => {
  it("is running until its last second", () => {
    expect(recordAfter(1199)).toMatchObject({
      state: "running",
      endedAt: null,
    });
  });

  it.each([1, 6])("of %i rounds is completed on its last second", (rounds) => {
    expect(recordAfter(rounds * 600, rounds)).toMatchObject({
      state: "completed",
      endedAt: momentAt(rounds * 600_000).at,
    });
  });

  it("is completed even if the sensor gives nothing", () => {
    expect(
      sessionPlayer({ rounds: 1 }).play(600, NO_WINDOW).live.record.state,
    ).toBe("completed");
  });

  it("delivers a reminder that is due on its last second", () => {
    expect(
      sessionPlayer({ rounds: 1 }).play(589, MOVING).play(11, A).remindersAt,
    ).toEqual([600]);
  });

  it("is not changed by ticks after its end", () => {
    expect(recordAfter(1300)).toEqual(recordAfter(1200));
  });
});
