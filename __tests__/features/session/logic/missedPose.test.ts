import {
  poseOfHold,
  templateToReplace,
} from "../../../../src/features/session/logic/missedPose";
import {
  makeEvent,
  makeTemplate,
  numbered,
  tilted,
  times,
} from "../../../support/builders";
import {
  A,
  leaning,
  MOVING,
  NO_WINDOW,
  sessionPlayer,
} from "../../../support/sessionPlayer";

const UNKNOWN = leaning(1.2);
const ELSEWHERE = leaning(2.4);

const player = () => sessionPlayer({ templates: [makeTemplate()] });
const heldFor = (seconds) => player().play(seconds, UNKNOWN);
const offeredSec = ({ live }) => live.missed.offer?.heldSec ?? null;
const poseOf = ({ live }) => poseOfHold(live.missed.offer);
const closeTo = (vector) => vector.map((value) => expect.closeTo(value, 9));

describe("a hold", () => {
  it("is not on offer after 29 s", () => {
    expect(offeredSec(heldFor(29))).toBeNull();
  });

  it("is on offer after 30 s", () => {
    expect(offeredSec(heldFor(30))).toBe(30);
  });

  it("takes in a second at 0.25 rad from its first", () => {
    expect(offeredSec(heldFor(29).tick(leaning(1.45)))).toBe(30);
  });

  it("gives way to the next at just over 0.25 rad from its first", () => {
    expect(offeredSec(heldFor(29).play(30, leaning(1.4501)))).toBe(30);
  });

  it("does not follow a wrist that creeps away", () => {
    expect(
      offeredSec(heldFor(10).play(10, leaning(1.4)).play(10, leaning(1.6))),
    ).toBeNull();
  });

  it.each([
    ["moving", MOVING],
    ["silent", NO_WINDOW],
  ])("is neither added to nor ended by 5 %s seconds", (_, between) => {
    expect(offeredSec(heldFor(20).play(5, between).play(10, UNKNOWN))).toBe(30);
  });

  it.each([
    ["a matching second", (held) => held.tick(A)],
    ["a second off the wrist", (held) => held.tick(UNKNOWN, { worn: false })],
    ["a hushed second", (held) => held.hush(0.15).tick(leaning(0.15))],
    ["Pause", (held) => held.pause().resumeAfter(1)],
  ])("is ended by %s", (_, interrupt) => {
    expect(offeredSec(interrupt(heldFor(29)).play(29, UNKNOWN))).toBeNull();
  });

  it("is not made by a watch on the nightstand", () => {
    expect(offeredSec(player().play(60, UNKNOWN, { worn: false }))).toBeNull();
  });

  it("is not offered while it has too few still windows to measure", () => {
    const barelyStill = [...times(9, MOVING), UNKNOWN];

    expect(offeredSec(player().play(59, barelyStill))).toBeNull();
    expect(offeredSec(player().play(60, barelyStill))).toBe(60);
  });

  it("keeps 80 windows however long it lasts", () => {
    expect(heldFor(1000).live.missed.hold.windows).toHaveLength(80);
  });
});

describe("an offer", () => {
  it("stands 59 s after its hold's last second", () => {
    expect(offeredSec(heldFor(40).play(59, MOVING))).toBe(40);
  });

  it("is gone 60 s after its hold's last second", () => {
    expect(offeredSec(heldFor(40).play(60, MOVING))).toBeNull();
  });

  it("has its 60 s run on through a pause", () => {
    const resumed = heldFor(40).pause().resumeAfter(59);
    expect(offeredSec(resumed)).toBe(40);

    expect(offeredSec(resumed.tick(MOVING))).toBeNull();
  });

  it("outlasts the end of its hold", () => {
    expect(offeredSec(heldFor(40).play(5, A).pause())).toBe(40);
  });

  it("stands while a newer hold is under 30 s", () => {
    expect(poseOf(heldFor(40).play(29, ELSEWHERE)).gravityMean).toEqual(
      closeTo(tilted(1.2)),
    );
  });

  it("gives way to a newer one", () => {
    expect(poseOf(heldFor(40).play(30, ELSEWHERE)).gravityMean).toEqual(
      closeTo(tilted(2.4)),
    );
  });

  it("is measured on its hold's last 80 still windows", () => {
    const halfStill = [...times(5, MOVING), ...times(5, leaning(1.3))];

    expect(poseOf(heldFor(30).play(16, halfStill))).toMatchObject({
      gravityMean: closeTo(tilted(1.3)),
      sampleCount: 80,
    });
  });
});

describe("the template to replace", () => {
  const on = (day) => `2027-01-0${day}T23:00:00.000Z`;
  const SLOT = { side: "left", hand: "left" };
  const templates = [
    makeTemplate({ id: "elsewhere", side: "right", createdAt: on(1) }),
    makeTemplate({ id: "old", createdAt: on(1) }),
    makeTemplate({ id: "new", createdAt: on(3) }),
    ...times(3, makeTemplate({ createdAt: on(9) })),
  ];
  const reminderOf = (templateId, day) =>
    makeEvent({ templateId, at: on(day) });

  it("is none while the slot has room", () => {
    expect(templateToReplace(SLOT, templates.slice(0, -1), [])).toBeNull();
  });

  it("is the first of several that tie", () => {
    const tied = numbered(5, (id) => makeTemplate({ id }));

    expect(templateToReplace(SLOT, tied, [])).toBe(tied[0]);
  });

  it("is the oldest when none has reminded", () => {
    expect(templateToReplace(SLOT, templates, []).id).toBe("old");
  });

  it("is the one whose last reminder is longest ago", () => {
    const events = [
      reminderOf("old", 2),
      reminderOf("new", 4),
      reminderOf("old", 5),
    ];

    expect(templateToReplace(SLOT, templates, events).id).toBe("new");
  });

  it("is not one that was made since the others last reminded", () => {
    expect(templateToReplace(SLOT, templates, [reminderOf("old", 2)]).id).toBe(
      "old",
    );
  });
});
