import { totalOf } from "../../src/models/sessionStats";
import { launch, launchInSession } from "../support/launch";

const SECONDS = 630;

/** For each second of a session, what stood then and what a new process finds. */
async function killAtEverySecond() {
  const app = await launchInSession();
  const outcomes = [];
  let answered = 0;
  for (let second = 0; second < SECONDS; second++) {
    if (app.waiting()) {
      app.reminders.answer(app.waiting().id, "accurate");
      answered += 1;
    }
    await app.pass(0);
    const next = await launch(app.killed());
    outcomes.push({
      second,
      answered,
      matchedSec: totalOf(app.live().record, "matchedSec"),
      session: (await next.saved("sessions"))[0],
      template: (await next.saved("templates"))[0],
      events: await next.saved("events"),
    });
    await app.pass(1);
  }
  return outcomes;
}

describe("a process killed at any second of a session", () => {
  let outcomes;
  beforeAll(async () => {
    outcomes = await killAtEverySecond();
  });

  it("leaves an interrupted session", () => {
    expect(new Set(outcomes.map(({ session }) => session.state))).toEqual(
      new Set(["interrupted"]),
    );
  });

  it("ends that session at its last saved second", () => {
    for (const { session } of outcomes) {
      const lengthMs =
        Date.parse(session.endedAt) - Date.parse(session.startedAt);
      expect(lengthMs).toBe(totalOf(session, "elapsedSec") * 1000);
    }
  });

  it("loses at most 15 s of stats", () => {
    const lost = outcomes.map(
      ({ second, session }) => second - totalOf(session, "elapsedSec"),
    );

    expect(Math.max(...lost)).toBeLessThanOrEqual(15);
  });

  it("loses under 5 matched seconds", () => {
    const lost = outcomes.map(
      ({ matchedSec, session }) => matchedSec - totalOf(session, "matchedSec"),
    );

    expect(Math.max(...lost)).toBe(4);
  });

  it("loses no reminder", () => {
    for (const { answered, session, events } of outcomes) {
      expect([totalOf(session, "reminders"), events.length]).toEqual([
        answered,
        answered,
      ]);
    }
  });

  it("loses no feedback", () => {
    for (const { answered, template, events } of outcomes) {
      const marked = events.filter(({ feedback }) => feedback === "accurate");
      expect([template.accurateCount, marked.length]).toEqual([
        answered,
        answered,
      ]);
    }
  });
});
