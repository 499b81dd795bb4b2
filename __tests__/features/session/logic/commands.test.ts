import { endEarly } from "../../../../src/features/session/logic/commands";
import { A, momentAt, sessionPlayer } from "../../../support/sessionPlayer";

describe("a pause", () => {
  it("ignores ticks that still arrive", () => {
    expect(
      sessionPlayer().play(5, A).pause().play(20, A).total("elapsedSec"),
    ).toBe(5);
  });

  it("adds no elapsed time", () => {
    expect(
      sessionPlayer()
        .play(5, A)
        .pause()
        .resumeAfter(20)
        .tick(A)
        .total("elapsedSec"),
    ).toBe(6);
  });

  it("is no stall, even after ten minutes", () => {
    const player = sessionPlayer().play(5, A).pause().resumeAfter(600).tick(A);

    expect(player.live.record.state).toBe("running");
  });

  it("keeps the accumulator", () => {
    expect(
      sessionPlayer().play(7, A).pause().resumeAfter(60).live.timer
        .accumulatedSec,
    ).toBe(6);
  });

  it("makes the match arm again", () => {
    expect(
      sessionPlayer().play(7, A).pause().resumeAfter(60).play(5, A).remindersAt,
    ).toEqual([12]);
  });

  it("stops the cooldown", () => {
    const player = sessionPlayer()
      .play(11, A)
      .pause()
      .resumeAfter(60)
      .play(25, A);

    expect(player.remindersAt).toEqual([11, 36]);
  });

  it("resumes as No match until the wrist is sensed again", () => {
    expect(
      sessionPlayer().play(7, A).pause().resumeAfter(1).live.timer.status,
    ).toBe("noMatch");
  });

  it("resumes as Reminded while any cooldown is left", () => {
    expect(
      sessionPlayer().play(25, A).pause().resumeAfter(1).live.timer.status,
    ).toBe("reminded");
  });
});

describe("ending early", () => {
  it("closes the session at that moment", () => {
    const moment = momentAt(5400);

    const record = endEarly(sessionPlayer().play(5, A).live, moment);

    expect(record).toMatchObject({ state: "ended_early", endedAt: moment.at });
  });
});
