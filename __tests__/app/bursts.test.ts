import { inBursts } from "../../dev/bursts";
import { startHeadless } from "../../dev/headless";
import { packSamples } from "../../dev/monitorModule.fake";
import { pastSessionsAtom } from "../../src/atoms/historyAtoms";
import { trainingAtom } from "../../src/features/postures/atoms";
import { makeSample, numbered } from "../support/builders";
import { watchWith } from "../support/launch";

/** One sensor's samples, at 10 Hz, in the second that ends at `nowMs`. */
const secondOf = (nowMs, values) =>
  numbered(10, (index) => makeSample(nowMs - 1000 + index * 100, values));

/** Holds the trained pose through the real adapter, and returns when the watch pulsed. */
async function hold(
  app,
  seconds,
  { burstSec = 1, turning = 0, gyroscopeLagMs = 0 },
) {
  const deliver = inBursts(burstSec);
  const pulsedAt = [];
  for (let second = 1; second <= seconds; second++) {
    const nowMs = second * 1000;
    const samples = [
      ...secondOf(nowMs, { x: 8, z: 6 }),
      ...secondOf(nowMs - gyroscopeLagMs, { sensor: "gyroscope", z: turning }),
    ];
    await app.playSecond(packSamples(deliver(samples, second)));
    if (app.fakes.haptics.pulses > pulsedAt.length) {
      pulsedAt.push(second);
    }
  }
  return pulsedAt;
}

async function holdForARound(delivery) {
  const { storage } = watchWith({
    settings: { rounds: 1, quietWhenAsleep: false },
  });
  const app = await startHeadless(storage.snapshot());
  await app.session.start();
  const remindersAt = await hold(app, 600, delivery);
  return { remindersAt, session: app.store.get(pastSessionsAtom)[0] };
}

describe.each([1.5, 2, 3.7, 5, 9.5, 10])(
  "with samples in bursts of %f s",
  (burstSec) => {
    it("a held pose gets its 24 reminders, each at most a burst late", async () => {
      const { remindersAt } = await holdForARound({ burstSec });

      const lateBy = remindersAt.map(
        (second, index) => second - (11 + index * 25),
      );
      expect(
        lateBy.filter((late) => late >= 0 && late <= Math.ceil(burstSec)),
      ).toHaveLength(24);
    });

    it("no second counts as silent", async () => {
      expect((await holdForARound({ burstSec })).session.silentSec).toBe(0);
    });

    it("a capture waits for its last burst", async () => {
      const app = await startHeadless();
      await app.training.start({ side: "left", hand: "left" });

      await hold(app, 22, { burstSec });

      expect(
        app.store.get(trainingAtom).capture.pose.sampleCount,
      ).toBeGreaterThanOrEqual(78);
    });
  },
);

describe("with the gyroscope half a second behind", () => {
  it("a wrist that turns at 2 rad/s gets no reminder", async () => {
    expect(
      (await holdForARound({ gyroscopeLagMs: 500, turning: 2 })).remindersAt,
    ).toEqual([]);
  });

  it("a still wrist gets all 24", async () => {
    expect(
      (await holdForARound({ gyroscopeLagMs: 500 })).remindersAt,
    ).toHaveLength(24);
  });
});
