import { acknowledgementAtom } from "../../../../src/features/session/atoms";
import { poseOfHold } from "../../../../src/features/session/logic/missedPose";
import { makeTemplate, tilted, times } from "../../../support/builders";
import { launchInSession, watchWith } from "../../../support/launch";
import { leaning } from "../../../support/sessionPlayer";

const SLOT = { side: "right", hand: "left" };

/** A session whose one template is at 0 rad. */
async function session(templates = [makeTemplate()]) {
  const app = await launchInSession(watchWith({ templates }));
  return {
    ...app,
    pulses: () => app.watch.haptics.pulses,
    answer: (given) => app.reminders.answer(app.waiting().id, given),
    offeredPose: () => poseOfHold(app.live().missed.offer),
    hold(angle, seconds) {
      app.watch.motion.hold(leaning(angle));
      return app.pass(seconds);
    },
  };
}

async function falseAlarmAt(angle) {
  const app = await session();
  await app.hold(angle, 11);
  app.answer("false");
  return app;
}

describe("after False alarm at 0.15 rad", () => {
  it("that pose reminds no more", async () => {
    const app = await falseAlarmAt(0.15);

    await app.pass(200);

    expect(app.pulses()).toBe(1);
  });

  it("the threshold is 0.94, and nothing else of it is stored", async () => {
    const app = await falseAlarmAt(0.15);

    expect(await app.saved("templates")).toEqual([
      makeTemplate({ matchThreshold: 0.94, falseCount: 1 }),
    ]);
    expect(JSON.stringify(app.watch.storage.snapshot())).not.toContain(
      "0.1494",
    );
  });

  it("0 rad still reminds", async () => {
    const app = await falseAlarmAt(0.15);

    await app.hold(0, 25);

    expect(app.pulses()).toBe(2);
  });

  it("that pose is never offered", async () => {
    const app = await falseAlarmAt(0.15);

    await app.pass(60);

    expect(app.live().missed.offer).toBeNull();
  });

  it("Reset model lets that pose remind again", async () => {
    const app = await falseAlarmAt(0.15);

    app.data.resetModel();
    await app.pass(25);

    expect(app.pulses()).toBe(2);
  });

  it("the next session lets that pose remind again", async () => {
    const app = await falseAlarmAt(0.15);

    app.session.end();
    await app.session.start();
    await app.pass(11);

    expect(app.pulses()).toBe(2);
  });
});

it("False alarm hushes the pose of the reminder, not of the raised wrist", async () => {
  const app = await session();
  await app.hold(0.15, 11);
  await app.hold(2, 3);

  app.answer("false");
  await app.hold(0.15, 60);

  expect(app.pulses()).toBe(1);
});

it.each(["accurate", "dismiss"])(
  "the answer %s hushes nothing",
  async (given) => {
    const app = await session();
    await app.hold(0.15, 11);

    app.answer(given);
    await app.pass(25);

    expect(app.pulses()).toBe(2);
  },
);

it("at 0 rad, False alarm each time goes on reminding every 25 s, up to 0.98", async () => {
  const app = await falseAlarmAt(0);

  for (let more = 0; more < 6; more++) {
    await app.pass(25);
    app.answer("false");
  }

  expect(await app.saved("templates")).toMatchObject([
    { matchThreshold: 0.98, falseCount: 7 },
  ]);
});

describe("an answer is acknowledged", () => {
  it.each([
    ["false", 0.15, 0.93, "stricter", "hushed"],
    ["false", 0, 0.93, "stricter", "samePose"],
    ["false", 0.15, 0.98, "noted", "hushed"],
    ["accurate", 0, 0.93, "looser", "catchesMore"],
    ["accurate", 0, 0.85, "noted", "unchanged"],
    ["dismiss", 0, 0.93, "dismissed", "unchanged"],
  ])(
    "%s at %f rad and %f: as %s, %s",
    async (given, angle, matchThreshold, title, detail) => {
      const app = await session([makeTemplate({ matchThreshold })]);
      await app.hold(angle, 11);

      app.answer(given);

      expect(app.store.get(acknowledgementAtom)).toEqual({ title, detail });
    },
  );

  it("for 4 s", async () => {
    const app = await falseAlarmAt(0);

    await app.pass(3);
    expect(app.store.get(acknowledgementAtom)).not.toBeNull();

    await app.pass(1);
    expect(app.store.get(acknowledgementAtom)).toBeNull();
  });
});

describe("a missed pose", () => {
  it("is offered with no buzz and no notification", async () => {
    const app = await session();
    app.watch.device.leaveApp();

    await app.hold(1.2, 100);

    expect([app.pulses(), app.watch.notifier.calls]).toEqual([0, []]);
  });

  it("held at 1.2 rad, and added from 2.4 rad, is stored at 1.2 rad with default tuning", async () => {
    const app = await session();
    await app.hold(1.2, 40);
    await app.hold(2.4, 10);

    app.learning.addMissedPose(SLOT, app.offeredPose());

    expect((await app.saved("templates"))[1]).toMatchObject({
      ...SLOT,
      gravityMean: tilted(1.2).map((value) => expect.closeTo(value, 9)),
      matchThreshold: 0.93,
    });
  });

  it("is no longer offered 60 s into a pause", async () => {
    const app = await session();
    await app.hold(1.2, 30);
    app.session.pause();

    jest.advanceTimersByTime(59_999);
    expect(app.live().missed.offer).not.toBeNull();

    jest.advanceTimersByTime(1);
    expect(app.live().missed.offer).toBeNull();
  });

  it("is no longer offered once it is added", async () => {
    const app = await session();
    await app.hold(1.2, 30);

    app.learning.addMissedPose(SLOT, app.offeredPose());

    expect(app.live().missed).toEqual({ hold: null, offer: null });
  });

  it("leaves a newer offer standing when it is added", async () => {
    const app = await session();
    await app.hold(1.2, 30);
    const pose = app.offeredPose();
    await app.hold(2.4, 30);

    app.learning.addMissedPose(SLOT, pose);

    expect(app.live().missed.offer.heldSec).toBe(30);
  });

  it("is no sixth template in its slot", async () => {
    const app = await session(times(5, makeTemplate(SLOT)));
    await app.hold(1.2, 30);

    app.learning.addMissedPose(SLOT, app.offeredPose());

    expect(await app.saved("templates")).toHaveLength(5);
  });
});

describe("a rest", () => {
  async function resting() {
    const app = await session();
    app.watch.device.leaveApp();
    await app.hold(0, 200);
    return app;
  }

  it("is named in the ongoing notice", async () => {
    expect((await resting()).watch.ticker.notice.text).toBe(
      "Resting – you seem asleep",
    );
  });

  it("leaves the ongoing notice when it ends", async () => {
    const app = await resting();

    await app.hold(2, 1);

    expect(app.watch.ticker.notice.text).toBe("Watching your posture");
  });

  it.each(["accurate", "false", "dismiss"])(
    "is ended by the answer %s",
    async (given) => {
      const app = await resting();

      app.answer(given);
      await app.pass(11);

      expect(app.pulses()).toBe(6);
    },
  );
});
