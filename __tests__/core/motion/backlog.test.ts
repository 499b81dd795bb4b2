import {
  hasStopped,
  leewayOf,
  NO_BACKLOG,
  takeSeconds,
} from "../../../src/core/motion/backlog";
import { makeWindow, numbered, times } from "../../support/builders";

/** The windows that end from `fromMs` to `toMs`. */
const span = (fromMs, toMs) =>
  numbered((toMs - fromMs) / 100 + 1, (index) =>
    makeWindow({ t: fromMs + index * 100 }),
  );

/** For each tick, where each second that it took ends. Null is a silent second. */
function taken(...deliveries) {
  let backlog = NO_BACKLOG;
  return deliveries.map((windows) => {
    const step = takeSeconds(backlog, 1, windows);
    backlog = step.backlog;
    return step.seconds.map((second) => second.at(-1)?.t ?? null);
  });
}

const FIRST = span(100, 1000);

describe("a second of sensor time", () => {
  it("is taken on the tick that brings it", () => {
    expect(taken(FIRST, span(1100, 2000))).toEqual([[1000], [2000]]);
  });

  it("is taken with the rest of its burst", () => {
    expect(taken(FIRST, [], [], span(1100, 4000))).toEqual([
      [1000],
      [],
      [],
      [2000, 3000, 4000],
    ]);
  });

  it("is taken when it lacks its last 200 ms", () => {
    expect(taken(FIRST, span(1100, 1800)).at(-1)).toEqual([1800]);
  });

  it("waits when it lacks its last 300 ms", () => {
    expect(taken(FIRST, span(1100, 1700), span(1800, 3000))).toEqual([
      [1000],
      [],
      [2000, 3000],
    ]);
  });

  it("is not taken before it has elapsed", () => {
    expect(taken(FIRST, span(1100, 3900), span(4000, 4000))).toEqual([
      [1000],
      [2000],
      [3000],
    ]);
  });

  it("is silent as soon as a later one comes without it", () => {
    expect(taken(FIRST, [], span(2100, 3000)).at(-1)).toEqual([null, 3000]);
  });

  it("is silent if its windows stop 300 ms short of its end", () => {
    expect(taken(FIRST, span(1100, 1700), span(2100, 3000)).at(-1)).toEqual([
      null,
      3000,
    ]);
  });

  it("is given up as silent after 12 s", () => {
    expect(taken(FIRST, ...times(13, [])).slice(-2)).toEqual([[], [null]]);
  });
});

describe("sensor time", () => {
  it("is followed when it runs 2 s ahead", () => {
    expect(taken(FIRST, span(3100, 4000)).at(-1)).toEqual([4000]);
  });

  it("is followed when it falls a second behind what was taken", () => {
    expect(taken(FIRST, span(-900, 0)).at(-1)).toEqual([0]);
  });

  it("is followed when it stood still through a long gap", () => {
    expect(
      taken(FIRST, ...times(13, []), span(1100, 2000), span(2100, 3000)).at(-1),
    ).toEqual([3000]);
  });

  it.each([
    [900, []],
    [800, [1500]],
  ])("that falls back from 1000 to %i ms gives %j", (fromMs, seconds) => {
    expect(taken(FIRST, span(fromMs, 1500)).at(-1)).toEqual(seconds);
  });

  it("leaves no window behind when it jumps", () => {
    const wild = makeWindow({ t: 1e12 });

    expect(
      takeSeconds(NO_BACKLOG, 1, [wild, ...FIRST]).backlog.windows,
    ).toEqual([]);
  });
});

describe("a first delivery on the third tick", () => {
  it("is taken as a late burst if under a second is missing before it", () => {
    expect(taken([], [], span(1600, 3000)).at(-1)).toEqual([1900, 2900]);
  });

  it("is taken as following silence if a second is missing before it", () => {
    expect(taken([], [], span(1700, 3000)).at(-1)).toEqual([null, 2000, 3000]);
  });
});

it.each([
  [1400, 0],
  [1500, 2],
])("a delivery of %i ms has a leeway of %i s", (toMs, leewaySec) => {
  expect(leewayOf(takeSeconds(NO_BACKLOG, 2, span(100, toMs)).backlog)).toBe(
    leewaySec,
  );
});

it.each([
  [10, false],
  [11, true],
])("a sensor that is quiet for %i s has stopped: %s", (seconds, stopped) => {
  expect(hasStopped(takeSeconds(NO_BACKLOG, seconds, []).backlog)).toBe(
    stopped,
  );
});
