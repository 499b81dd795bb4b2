import { makeTemplate, makeWindow, tilted } from "../../../support/builders";
import {
  A,
  B,
  leaning,
  MOVING,
  NO_WINDOW,
  sessionPlayer,
  UNTRAINED,
} from "../../../support/sessionPlayer";

describe("with a 10 s threshold", () => {
  it("a held pose reminds at 11, 36 and 61 s", () => {
    expect(sessionPlayer().play(61, A).remindersAt).toEqual([11, 36, 61]);
  });

  it("a pose held for a round gives 24 reminders from 240 matched seconds", () => {
    const [round] = sessionPlayer().play(600, A).live.record.rounds;

    expect(round).toMatchObject({ reminders: 24, matchedSec: 240 });
  });

  it.each([
    ["moving", MOVING],
    ["with no window", NO_WINDOW],
    ["of an untrained pose", UNTRAINED],
  ])("7 s of A, 5 s %s, then A reminds at 17 s", (_, between) => {
    expect(
      sessionPlayer().play(7, A).play(5, between).play(10, A).remindersAt,
    ).toEqual([17]);
  });

  it("7 s of A, one stray second of B, then A reminds at 13 s", () => {
    expect(
      sessionPlayer().play(7, A).play(1, B).play(10, A).remindersAt,
    ).toEqual([13]);
  });

  it("7 s of A, then B reminds at 18 s", () => {
    expect(sessionPlayer().play(7, A).play(15, B).remindersAt).toEqual([18]);
  });

  it("A and B in turn never remind", () => {
    const player = sessionPlayer();

    for (let turn = 0; turn < 100; turn++) {
      player.tick(A).tick(B);
    }

    expect(player.remindersAt).toEqual([]);
  });
});

describe("a reliable match", () => {
  it.each([30, 60])(
    "reminds after %i matched seconds when that is the threshold",
    (thresholdSec) => {
      expect(sessionPlayer({ thresholdSec }).play(65, A).remindersAt).toEqual([
        thresholdSec + 1,
      ]);
    },
  );

  it("counts nothing for the window that arms it", () => {
    expect(sessionPlayer().play(1, A).total("matchedSec")).toBe(0);
  });

  it("counts one second for ten windows in one tick", () => {
    expect(
      sessionPlayer().tick(A).tick(Array(10).fill(A)).total("matchedSec"),
    ).toBe(1);
  });

  it("is judged on the newest window of the second", () => {
    expect(
      sessionPlayer().tick(A).tick([MOVING, MOVING, A]).total("matchedSec"),
    ).toBe(1);
  });

  it("carries over between templates of one slot", () => {
    const templates = [
      makeTemplate(),
      makeTemplate({ gravityMean: B.gravity }),
    ];

    expect(
      sessionPlayer({ templates }).play(7, A).play(4, B).remindersAt,
    ).toEqual([11]);
  });

  it("reminds of the template that matched on the firing second", () => {
    const templates = [
      makeTemplate(),
      makeTemplate({ id: "last", gravityMean: B.gravity }),
    ];

    expect(
      sessionPlayer({ templates }).play(10, A).play(1, B).remindedOf,
    ).toEqual(["last"]);
  });

  it("goes by gravity's direction, not its strength", () => {
    const weak = makeWindow({ gravity: [0, 0, 0.5] });

    expect(sessionPlayer().play(11, weak).remindersAt).toEqual([11]);
  });

  it.each([
    ["zero", [0, 0, 0]],
    ["NaN", [NaN, 0, 1]],
    ["infinite", [0, 0, Infinity]],
  ])("never comes from a vector that is %s", (_, gravity) => {
    expect(
      sessionPlayer().play(20, makeWindow({ gravity })).total("matchedSec"),
    ).toBe(0);
  });

  it("never comes from a watch that is off the wrist", () => {
    expect(
      sessionPlayer().play(20, A, { worn: false }).total("matchedSec"),
    ).toBe(0);
  });
});

describe("the accumulator", () => {
  it("starts at 0", () => {
    expect(sessionPlayer().live.timer.accumulatedSec).toBe(0);
  });

  it.each([{ side: "right" }, { hand: "right" }])(
    "starts again on a change to %j",
    (change) => {
      const templates = [
        makeTemplate(),
        makeTemplate({ ...change, gravityMean: B.gravity }),
      ];

      const { timer } = sessionPlayer({ templates }).play(7, A).play(2, B).live;

      expect(timer.accumulatedSec).toBe(1);
    },
  );

  it("starts again without lowering the round's matched time", () => {
    expect(sessionPlayer().play(7, A).play(2, B).total("matchedSec")).toBe(7);
  });

  it("returns to 0 on a reminder", () => {
    expect(sessionPlayer().play(11, A).live.timer.accumulatedSec).toBe(0);
  });

  it("survives the end of a round", () => {
    expect(sessionPlayer().play(595, MOVING).play(11, A).remindersAt).toEqual([
      606,
    ]);
  });
});

describe("with one pose trained into two slots", () => {
  const templates = [
    makeTemplate({ id: "left", gravityMean: tilted(0) }),
    makeTemplate({ id: "right", hand: "right", gravityMean: tilted(0.1) }),
  ];
  const NEARER_LEFT = leaning(0.04);
  const NEARER_RIGHT = leaning(0.06);

  it("a wrist that wavers between them is timed as one", () => {
    const player = sessionPlayer({ templates });

    for (let turn = 0; turn < 6; turn++) {
      player.tick(NEARER_LEFT).tick(NEARER_RIGHT);
    }

    expect(player.remindersAt).toEqual([11]);
  });

  it("a tie after movement stays with the slot being timed", () => {
    const player = sessionPlayer({ templates })
      .play(7, NEARER_LEFT)
      .play(1, MOVING)
      .play(5, NEARER_RIGHT);

    expect(player.remindedOf).toEqual(["left"]);
  });

  it("a tie prefers the last window's slot to the one being timed", () => {
    const player = sessionPlayer({ templates })
      .play(7, NEARER_LEFT)
      .play(1, leaning(0.1))
      .play(10, NEARER_LEFT);

    expect(player.remindedOf).toEqual(["right"]);
  });
});

describe("the cooldown", () => {
  const reminded = () => sessionPlayer().play(11, A);

  it("counts no matched time for 15 s", () => {
    expect(reminded().play(15, A).total("matchedSec")).toBe(10);
  });

  it("leaves the accumulator at 0 for 15 s", () => {
    expect(reminded().play(15, A).live.timer.accumulatedSec).toBe(0);
  });

  it("tracks matches, so the 16th second counts without arming again", () => {
    expect(reminded().play(14, MOVING).play(2, B).total("matchedSec")).toBe(11);
  });

  it("runs down while no window comes", () => {
    expect(reminded().play(15, NO_WINDOW).play(11, A).remindersAt).toEqual([
      11, 37,
    ]);
  });
});

describe("the status", () => {
  it.each([
    ["noMatch", "before the first tick", sessionPlayer()],
    ["noMatch", "on the window that arms", sessionPlayer().play(1, A)],
    ["matching", "on a reliable window", sessionPlayer().play(2, A)],
    [
      "moving",
      "on a window that is not still",
      sessionPlayer().play(2, A).tick(MOVING),
    ],
    [
      "noMatch",
      "on an untrained pose",
      sessionPlayer().play(2, A).tick(UNTRAINED),
    ],
    [
      "noMatch",
      "on a tick with no window",
      sessionPlayer().play(2, A).tick(NO_WINDOW),
    ],
    [
      "offWrist",
      "when the watch is not worn",
      sessionPlayer().tick(A, { worn: false }),
    ],
    ["reminded", "on the firing second", sessionPlayer().play(11, A)],
    [
      "reminded",
      "to the end of the cooldown",
      sessionPlayer().play(11, A).play(15, MOVING),
    ],
  ])("is %s %s", (status, _, player) => {
    expect(player.status()).toBe(status);
  });
});
