import { endEarly } from "../../../../src/features/session/logic/commands";
import { times } from "../../../support/builders";
import {
  A,
  momentAt,
  MOVING,
  NO_WINDOW,
  sessionPlayer,
} from "../../../support/sessionPlayer";

const ended = ({ live, now }) => endEarly(live, momentAt(now));

describe("a session's record", () => {
  it("keeps its seconds off the wrist", () => {
    const player = sessionPlayer().play(5, A).play(70, A, { worn: false });

    expect(ended(player)).toMatchObject({ offWristSec: 70, silentSec: 0 });
  });

  it.each([1, 5, 70])(
    "keeps a gap of %i s in the samples as silent",
    (seconds) => {
      const player = sessionPlayer()
        .play(5, A)
        .play(seconds, NO_WINDOW)
        .play(5, A);

      expect(ended(player).silentSec).toBe(seconds);
    },
  );

  it("keeps the silent seconds before the first sample", () => {
    expect(ended(sessionPlayer().play(5, NO_WINDOW).play(5, A)).silentSec).toBe(
      5,
    );
  });

  it("keeps the silent seconds before a pause", () => {
    const player = sessionPlayer().play(5, A).play(20, NO_WINDOW).pause();

    expect(ended(player).silentSec).toBe(20);
  });

  it("is silent throughout if the sensor never delivers", () => {
    expect(
      sessionPlayer({ rounds: 1 }).play(600, NO_WINDOW).live.record.silentSec,
    ).toBe(600);
  });

  it("does not take the wait for a burst as silence", () => {
    const player = sessionPlayer()
      .play(9, NO_WINDOW)
      .burst(times(10, A))
      .play(9, NO_WINDOW);

    expect(ended(player).silentSec).toBe(0);
  });

  it("counts a burst's seconds in the rounds that they elapsed in", () => {
    const player = sessionPlayer()
      .play(595, MOVING)
      .play(7, NO_WINDOW)
      .burst(times(8, A));

    expect(
      player.live.record.rounds.map(({ matchedSec }) => matchedSec),
    ).toEqual([4, 3]);
  });
});

describe("with bursts of 5 s, the label", () => {
  const afterABurst = () =>
    sessionPlayer().play(4, NO_WINDOW).burst(times(5, A));

  it("reads Matching while the next is up to a second late", () => {
    expect(afterABurst().play(6, NO_WINDOW).status()).toBe("matching");
  });

  it("reads No match once the next is 2 s late", () => {
    expect(afterABurst().play(7, NO_WINDOW).status()).toBe("noMatch");
  });
});

it("the label still reads Not on wrist when that watch's sensor stops", () => {
  const off = { worn: false };

  expect(sessionPlayer().tick(A, off).tick(NO_WINDOW, off).status()).toBe(
    "offWrist",
  );
});
