import { trainingAtom } from "../../src/features/postures/atoms";
import { liveSessionAtom } from "../../src/features/session/atoms";
import { sumOver, totalOf } from "../../src/models/sessionStats";
import { forAnyNight } from "../support/simulation";

describe("through any commands, kills and faults", () => {
  it("the sensors are held only while something runs", () =>
    forAnyNight({
      atRest({ get, monitor }) {
        const state =
          get(liveSessionAtom)?.record.state ??
          get(trainingAtom)?.capture.phase;

        expect(monitor.service).toBe(
          { running: "sampling", paused: "paused" }[state] ?? "stopped",
        );
      },
    }));

  it("nothing saved is lost", () =>
    forAnyNight({
      afterEachStep: ({ shown, saved }) =>
        expect(shown()).toEqual(expect.arrayContaining([...saved])),
    }));

  it("nothing erased returns", () =>
    forAnyNight({
      afterEachStep: ({ shown, erased }) =>
        expect(shown().filter((id) => erased.has(id))).toEqual([]),
    }));

  it("the stored sessions count as many reminders as are stored", () =>
    forAnyNight({
      afterEachStep: ({ stored }) =>
        expect(
          sumOver(stored("sessions"), (session) =>
            totalOf(session, "reminders"),
          ),
        ).toBe(stored("events").length),
    }));

  it("the stored templates count as many answers as are stored, until some are erased", () =>
    forAnyNight({
      without: "erase",
      afterEachStep({ stored }) {
        const counted = stored("templates").reduce(
          (sum, { accurateCount, falseCount }) =>
            sum + accurateCount + falseCount,
          0,
        );

        expect(
          stored("events").filter(({ feedback }) => feedback !== "none"),
        ).toHaveLength(counted);
      },
    }));

  it("every reminder buzzes once, if its process lives to see it out", () =>
    forAnyNight({
      without: "kill",
      atRest: ({ buzzes, reminders }) => expect(buzzes).toBe(reminders.size),
    }));
});
