import { times } from "../../../support/builders";
import {
  A,
  B,
  leaning,
  MOVING,
  NO_WINDOW,
  sessionPlayer,
  UNTRAINED,
} from "../../../support/sessionPlayer";

const DARK = { inFront: false };

const sleeperAfter = (seconds, settings = {}) =>
  sessionPlayer({ rounds: 1, ...settings }).play(seconds, A, DARK);

describe("a pose held with no sign of life", () => {
  it("reminds five times, then no more", () => {
    expect(sleeperAfter(600).remindersAt).toEqual([11, 36, 61, 86, 111]);
  });

  it("counts nothing more", () => {
    expect(sleeperAfter(600).total("matchedSec")).toBe(50);
  });

  it("still completes the plan", () => {
    expect(sleeperAfter(600).live.record.state).toBe("completed");
  });

  it("has its rest recorded", () => {
    expect(sleeperAfter(600).live.record.restedSec).toBe(600 - 111);
  });

  it("reads Resting", () => {
    expect(sleeperAfter(200).status()).toBe("resting");
  });

  it("reminds for ever with Quiet when asleep off", () => {
    expect(
      sleeperAfter(600, { quietWhenAsleep: false }).remindersAt,
    ).toHaveLength(24);
  });
});

it("moving in seconds 301 to 305 brings the next reminder at 316 s", () => {
  const player = sleeperAfter(300).play(5, MOVING, DARK).play(20, A, DARK);

  expect(player.remindersAt.slice(5)).toEqual([316]);
});

describe.each([
  ["the app in front", (player) => player.tick(A)],
  ["a moving second", (player) => player.tick(MOVING, DARK)],
  [
    "a still second that matches nothing",
    (player) => player.tick(UNTRAINED, DARK),
  ],
  ["a hushed second", (player) => player.hush(0.15).tick(leaning(0.15), DARK)],
])("%s", (_, show) => {
  it("restarts the count of five", () => {
    expect(show(sleeperAfter(90)).play(400, A, DARK).remindersAt).toHaveLength(
      4 + 5,
    );
  });

  it("ends a rest", () => {
    expect(show(sleeperAfter(200)).play(300, A, DARK).remindersAt).toHaveLength(
      5 + 5,
    );
  });
});

describe("the sensor", () => {
  it("gives no sign in the 2 s after a reminder", () => {
    expect(sleeperAfter(111).play(2, MOVING, DARK).status()).toBe("resting");
  });

  it("gives a sign on the third second after a reminder", () => {
    expect(sleeperAfter(113).tick(MOVING, DARK).status()).toBe("reminded");
  });

  it("gives no sign by falling silent", () => {
    expect(
      sleeperAfter(200).play(20, NO_WINDOW, DARK).tick(A, DARK).status(),
    ).toBe("resting");
  });

  it("gives no sign by reading off the wrist", () => {
    expect(
      sleeperAfter(200)
        .tick(A, { ...DARK, worn: false })
        .status(),
    ).toBe("resting");
  });

  it("gives no sign by matching another template", () => {
    expect(sleeperAfter(200).play(5, B, DARK).status()).toBe("resting");
  });

  it("gives no sign from a motor that ran a burst late, give or take 2 s", () => {
    const player = sleeperAfter(110)
      .play(9, NO_WINDOW, DARK)
      .burst(times(10, A), DARK);

    expect(player.play(2 + 2, MOVING, DARK).status()).toBe("resting");
  });
});
