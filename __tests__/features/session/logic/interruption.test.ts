import {
  closeIfStale,
  closeOrphan,
} from "../../../../src/features/session/logic/interruption";
import { NOON, times } from "../../../support/builders";
import {
  A,
  momentAt,
  MOVING,
  sessionPlayer,
} from "../../../support/sessionPlayer";

const HOUR_MS = 3_600_000;
const stalledFor = (afterMs) => sessionPlayer().play(5, A).tick(A, { afterMs });

describe("a stall of 30 s with no samples", () => {
  it("counts as elapsed", () => {
    expect(stalledFor(30_000).total("elapsedSec")).toBe(35);
  });

  it("never counts as matched", () => {
    expect(stalledFor(30_000).total("matchedSec")).toBe(4);
  });

  it("uses up the cooldown", () => {
    const player = sessionPlayer()
      .play(11, A)
      .tick(A, { afterMs: 30_000 })
      .play(10, A);

    expect(player.remindersAt).toEqual([11, 51]);
  });

  it("spills over into the next round", () => {
    const { rounds } = sessionPlayer()
      .play(590, MOVING)
      .tick(A, { afterMs: 30_000 }).live.record;

    expect(rounds.map(({ elapsedSec }) => elapsedSec)).toEqual([600, 20]);
  });

  it("stops at the end of the plan", () => {
    const player = sessionPlayer({ rounds: 1 })
      .play(590, MOVING)
      .tick(A, { afterMs: 30_000 });

    expect(player.total("elapsedSec")).toBe(600);
  });
});

describe("a stall of over 30 s", () => {
  it("interrupts the session at its last known moment", () => {
    expect(stalledFor(30_001).live.record).toMatchObject({
      state: "interrupted",
      endedAt: momentAt(5000).at,
    });
  });

  it("keeps the stats as they stood", () => {
    expect(stalledFor(30_001).live.record.rounds).toEqual([
      { index: 0, elapsedSec: 5, matchedSec: 4, reminders: 0 },
    ]);
  });
});

describe("jitter in the ticks", () => {
  it("is no stall", () => {
    const player = sessionPlayer();

    for (let pair = 0; pair < 6; pair++) {
      player
        .tick(times(17, A), { afterMs: 1700 })
        .tick(times(3, A), { afterMs: 300 });
    }

    expect(player.remindersAt).toEqual([11]);
  });
});

describe("a paused session", () => {
  const { live } = sessionPlayer().pause();

  it("is still paused after exactly an hour", () => {
    expect(closeIfStale(live, HOUR_MS)).toBeNull();
  });

  it("is ended early, as of the pause, after over an hour", () => {
    expect(closeIfStale(live, HOUR_MS + 1)).toMatchObject({
      state: "ended_early",
      pausedTooLong: true,
      endedAt: NOON,
    });
  });
});

describe("a session whose process died", () => {
  const foundAfter = (player, ms) =>
    closeOrphan(player.live.record, Date.parse(NOON) + ms).state;

  it("is interrupted however soon it is found", () => {
    expect(foundAfter(sessionPlayer(), 1000)).toBe("interrupted");
  });

  it("is interrupted if it was paused within the hour", () => {
    expect(foundAfter(sessionPlayer().pause(), HOUR_MS)).toBe("interrupted");
  });

  it("is ended early if it was paused over an hour ago", () => {
    expect(foundAfter(sessionPlayer().pause(), HOUR_MS + 1)).toBe(
      "ended_early",
    );
  });
});
