import { WRISTS } from "../../../../dev/wrists";
import { trainingAtom } from "../../../../src/features/postures/atoms";
import { makeTemplate, times } from "../../../support/builders";
import { launch, launchInSession, watchWith } from "../../../support/launch";

const SLOT = { side: "right", hand: "left" };

async function capturingFor(seconds) {
  const app = await launch(watchWith({ templates: [] }));
  await app.training.start(SLOT);
  await app.pass(seconds);
  return app;
}

describe("a finished capture", () => {
  it("was felt as hold still, then captured", async () => {
    expect((await capturingFor(20)).watch.haptics.cues).toEqual([
      "holdStill",
      "captured",
    ]);
  });

  it("is felt as try again if it was rejected", async () => {
    const app = await capturingFor(3);

    app.watch.motion.hold(WRISTS.moving);
    await app.pass(8);

    expect(app.watch.haptics.cues.at(-1)).toBe("tryAgain");
  });

  it("waits to be saved for as long as it takes", async () => {
    const app = await capturingFor(11);

    jest.advanceTimersByTime(600_000);

    expect(app.store.get(trainingAtom).capture.phase).toBe("captured");
  });

  it("stops the service", async () => {
    expect((await capturingFor(11)).watch.ticker.state).toBe("stopped");
  });

  it("stores nothing until it is saved", async () => {
    expect((await capturingFor(11)).watch.storage.writes).toBe(0);
  });

  it("is stored once when it is saved twice", async () => {
    const app = await capturingFor(11);

    app.training.save();
    app.training.save();

    expect(await app.saved("templates")).toHaveLength(1);
  });

  it("is saved as a template with the default threshold", async () => {
    const app = await capturingFor(11);

    app.training.save();

    expect(await app.saved("templates")).toEqual([
      {
        id: expect.stringMatching(/^[\da-f-]{36}$/),
        ...SLOT,
        gravityMean: WRISTS["left/left"].gravity.map((g) =>
          expect.closeTo(g, 9),
        ),
        gravitySpread: expect.closeTo(0, 6),
        matchThreshold: 0.93,
        sampleCount: 80,
        accurateCount: 0,
        falseCount: 0,
        createdAt: new Date().toISOString(),
      },
    ]);
  });
});

describe("a capture", () => {
  it("does not start in a full slot", async () => {
    const app = await launch(
      watchWith({ templates: times(5, makeTemplate(SLOT)) }),
    );

    await app.training.start(SLOT);

    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("is not restarted by a second Start", async () => {
    const app = await capturingFor(5);

    await app.training.start(SLOT);

    expect(app.store.get(trainingAtom).capture.elapsedSec).toBe(5);
  });

  it("whose ticks stopped for good is rejected when the wearer looks", async () => {
    const app = await capturingFor(5);
    app.watch.ticker.stop();
    await app.pass(7);

    app.watch.device.returnToApp();

    expect(app.store.get(trainingAtom).capture.reason).toBe("tooLittleData");
  });

  it.each([0, 5])(
    "whose service dies after %i s is rejected 5 s later",
    async (seconds) => {
      const app = await capturingFor(seconds);

      jest.advanceTimersByTime(4999);
      expect(app.store.get(trainingAtom).capture.phase).toBe("running");

      jest.advanceTimersByTime(1);
      expect(app.store.get(trainingAtom).capture.reason).toBe("tooLittleData");
    },
  );

  it("is rejected if the watch is off the wrist for any of it", async () => {
    const app = await capturingFor(3);

    app.watch.device.worn = false;
    await app.pass(1);

    expect(app.store.get(trainingAtom).capture.reason).toBe("offWrist");
  });

  it("lets the watch be put on during the countdown", async () => {
    const app = await capturingFor(0);
    app.watch.device.worn = false;
    await app.pass(3);

    app.watch.device.worn = true;
    await app.pass(8);

    expect(app.store.get(trainingAtom).capture.phase).toBe("captured");
  });

  it("is dropped by Delete all data", async () => {
    const app = await capturingFor(11);

    app.data.deleteAll();

    expect(app.training.save()).toBeNull();
  });

  it("that is left while the service is starting never begins", async () => {
    const app = await launch();
    const starting = app.training.start(SLOT);

    app.training.discard();
    await starting;

    expect(app.store.get(trainingAtom)).toBeNull();
  });

  it("does not take the sensors from a session", async () => {
    const app = await launchInSession();

    await app.training.start(SLOT);
    await app.pass(5);

    expect(app.live().record.rounds).toMatchObject([{ elapsedSec: 5 }]);
  });
});
