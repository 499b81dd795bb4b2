import { fullScaleOf } from "../../../../src/features/history/logic/chartScale";
import {
  averageOf,
  weekOfNights,
} from "../../../../src/features/history/logic/nights";
import {
  makeRound,
  makeSession,
  numbered,
  times,
} from "../../../support/builders";

const januaryAt = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute);
const startedAt = (date, overrides = {}) =>
  makeSession({ startedAt: date.toISOString(), ...overrides });

/** The nights from the 8th to the 14th, or a week before. Each session matched 90 s. */
const weekOf = (sessions, weeksAgo = 0) =>
  weekOfNights(sessions, januaryAt(15, 8), weeksAgo).map(
    ({ matchedSec }) => matchedSec,
  );

describe("a night", () => {
  it("holds both 23:50 and 00:20", () => {
    const sessions = [januaryAt(14, 23, 50), januaryAt(15, 0, 20)].map((date) =>
      startedAt(date),
    );

    expect(weekOf(sessions).at(-1)).toBe(180);
  });

  it("gives way to the next at noon", () => {
    const sessions = [januaryAt(14, 11, 59), januaryAt(14, 12)].map((date) =>
      startedAt(date),
    );

    expect(weekOf(sessions).slice(-2)).toEqual([90, 90]);
  });

  it.each([
    [
      "a zero if nothing matched",
      { rounds: [makeRound({ matchedSec: 0 })] },
      0,
    ],
    ["counted if half went unsensed", { offWristSec: 200, silentSec: 100 }, 90],
    [
      "a gap if over half went unsensed",
      { offWristSec: 200, silentSec: 101 },
      null,
    ],
    ["counted however long it rested", { restedSec: 500 }, 90],
    [
      "a gap if it ran for 59 s",
      { rounds: [makeRound({ elapsedSec: 59, matchedSec: 0 })] },
      null,
    ],
    [
      "a zero if it ran for 60 s",
      { rounds: [makeRound({ elapsedSec: 60, matchedSec: 0 })] },
      0,
    ],
  ])("is %s", (_, session, matchedSec) => {
    expect(weekOf([startedAt(januaryAt(14, 23), session)]).at(-1)).toBe(
      matchedSec,
    );
  });
});

it("from noon, the week still ends with last night until tonight has a session", () => {
  const week = weekOfNights(
    [startedAt(januaryAt(14, 23))],
    januaryAt(15, 12),
    0,
  );

  expect(week.at(-1).matchedSec).toBe(90);
});

it("a week is seven nights in a row, each from its noon", () => {
  expect(
    weekOfNights([], januaryAt(15, 8), 0).map(({ began }) => began),
  ).toEqual(numbered(7, (night) => januaryAt(8 + night, 12)));
});

it("a week with no session is seven gaps", () => {
  expect(weekOf([])).toEqual(times(7, null));
});

it("the week before ends the night before this one begins", () => {
  expect(weekOf([startedAt(januaryAt(7, 23))], 1).at(-1)).toBe(90);
});

describe("an average", () => {
  const averageOver = (...seconds) =>
    averageOf(seconds.map((matchedSec) => ({ matchedSec })));

  it("counts zeros and leaves out gaps", () => {
    expect(averageOver(90, null, 0)).toBe(45);
  });

  it("of gaps alone is none", () => {
    expect(averageOver(null, null)).toBeNull();
  });
});

it.each([
  [[4, 4, null], 300],
  [[400, 4], 400],
])("a chart of %j has a full scale of %i s", (seconds, scale) => {
  expect(fullScaleOf(seconds)).toBe(scale);
});
