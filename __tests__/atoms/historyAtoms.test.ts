import { someUnreadableAtom } from "../../src/atoms/storageStatusAtoms";
import { makeEvent, makeSession, numbered } from "../support/builders";
import {
  heldTemplate,
  launch,
  launchInSession,
  promisesSettled,
  watchWith,
} from "../support/launch";

const idsOf = (records) => records.map(({ id }) => id);

describe("the 101st session", () => {
  const sessions = numbered(100, (index) => makeSession({ id: `s${index}` }));

  it("pushes out the oldest", async () => {
    const app = await launchInSession(watchWith({ sessions }));

    expect(idsOf(await app.saved("sessions"))).toEqual([
      ...idsOf(sessions.slice(1)),
      app.live().record.id,
    ]);
  });

  it("pushes out the oldest one's events too", async () => {
    const events = [
      makeEvent({ id: "gone", sessionId: "s0" }),
      makeEvent({ id: "kept", sessionId: "s1" }),
    ];

    const app = await launchInSession(watchWith({ sessions, events }));

    expect(idsOf(await app.saved("events"))).toEqual(["kept"]);
  });

  it("is kept even when the wall clock makes it look the oldest", async () => {
    jest.setSystemTime(new Date("2001-01-01"));

    const app = await launchInSession(watchWith({ sessions }));

    expect(idsOf(await app.saved("sessions"))).toContain(app.live().record.id);
  });
});

describe("the 4,001st event", () => {
  async function pushedOutOf(events) {
    const app = await launchInSession(
      watchWith({ sessions: [makeSession()], events }),
    );
    await app.pass(11);
    const kept = new Set(idsOf(await app.saved("events")));
    return idsOf(events).filter((id) => !kept.has(id));
  }

  it("pushes out the oldest unanswered one", async () => {
    const events = numbered(4000, (index) =>
      makeEvent({ id: `e${index}`, feedback: index < 7 ? "false" : "none" }),
    );

    expect(await pushedOutOf(events)).toEqual(["e7"]);
  });

  it("pushes out the oldest when all are answered", async () => {
    const events = numbered(4000, (index) =>
      makeEvent({ id: `e${index}`, feedback: "accurate" }),
    );

    expect(await pushedOutOf(events)).toEqual(["e0"]);
  });
});

describe("Clear history", () => {
  const past = { sessions: [makeSession()], events: [makeEvent()] };

  it.each(["sessions", "events"])("removes past %s", async (entity) => {
    const app = await launch(watchWith(past));

    app.data.clearHistory();

    expect(await app.saved(entity)).toEqual([]);
  });

  it("drops a corrupt template for good", async () => {
    const app = await launch(
      watchWith({ templates: [heldTemplate(), "corrupt"] }),
    );

    app.data.clearHistory();
    await promisesSettled();

    const next = await launch(app.killed());
    expect(next.store.get(someUnreadableAtom)).toBe(false);
  });

  it("keeps the templates' tuning", async () => {
    const templates = [heldTemplate({ matchThreshold: 0.95, falseCount: 2 })];
    const app = await launch(watchWith({ ...past, templates }));

    app.data.clearHistory();

    expect(await app.saved("templates")).toEqual(templates);
  });

  it("keeps a live session with its events", async () => {
    const app = await launchInSession(watchWith(past));
    await app.pass(11);
    const { id } = app.live().record;

    app.data.clearHistory();

    expect(await app.saved("sessions")).toMatchObject([{ id }]);
    expect(await app.saved("events")).toMatchObject([{ sessionId: id }]);
  });
});
