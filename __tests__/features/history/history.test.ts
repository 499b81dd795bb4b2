import { screen } from "@testing-library/react-native";

import {
  makeEvent,
  makeRound,
  makeSession,
  numbered,
} from "../../support/builders";
import { heldTemplate, watchWith } from "../../support/launch";
import {
  asRead,
  button,
  openApp,
  tap,
  textsLike,
  wait,
} from "../../support/openApp";

async function openHistory(stored) {
  await openApp(watchWith(stored));
  await tap("History");
}

const chartLabels = () =>
  screen.getAllByRole("img").map(({ props }) => asRead(props["aria-label"]));

describe("History", () => {
  const hundred = numbered(100, (index) => makeSession({ id: `s${index}` }));

  it("says when there are no sessions yet", async () => {
    await openHistory({});

    expect(screen.getByText("No sessions yet.")).toBeVisible();
  });

  it("lists sessions newest first, with how each ended", async () => {
    const sessions = ["completed", "interrupted", "ended_early"].map((state) =>
      makeSession({ id: state, state }),
    );

    await openHistory({ sessions });

    expect(textsLike(/Completed|Interrupted|Ended early/)).toEqual([
      "Ended early",
      "Interrupted",
      "Completed",
    ]);
  });

  it("opens with only the latest seven of 100 sessions", async () => {
    await openHistory({ sessions: hundred });

    expect(screen.getAllByText("Completed")).toHaveLength(7);
  });

  it("reaches all 100 sessions in three taps", async () => {
    await openHistory({ sessions: hundred });

    await tap("Show older", "Show older", "Show older");

    expect(screen.getAllByText("Completed")).toHaveLength(100);
  });

  it("says when some records could not be read", async () => {
    await openHistory({ sessions: [makeSession(), "corrupt"] });

    expect(screen.getByText("Some records could not be read.")).toBeVisible();
  });

  it("stops saying so once history is cleared", async () => {
    await openHistory({ sessions: [makeSession(), "corrupt"] });

    await tap("Clear history", "Clear");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("can be cleared of that note when there are no sessions", async () => {
    await openHistory({ templates: ["corrupt"] });

    await tap("Clear history", "Clear");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("mentions unsensed or resting time from a minute up", async () => {
    await openHistory({
      sessions: [
        makeSession({ offWristSec: 59, silentSec: 60, restedSec: 200 }),
      ],
    });

    expect(textsLike(/ for /)).toEqual([
      "No sensor data for 1 min",
      "Rested for 3 min",
    ]);
  });

  it("is empty once Clear history is confirmed", async () => {
    await openHistory({ sessions: [makeSession()] });

    await tap("Clear history", "Clear");

    expect(screen.getByText("No sessions yet.")).toBeVisible();
  });
});

describe("History on a Thursday evening", () => {
  const nightOf = (day, matchedSec) =>
    makeSession({
      id: `s${day}`,
      startedAt: new Date(2027, 0, day, 22).toISOString(),
      rounds: [makeRound({ matchedSec })],
    });
  const sessions = [nightOf(7, 590), nightOf(12, 400), nightOf(14, 90)];

  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 14, 23)));

  it("leads with this week's average, and the week before's", async () => {
    await openHistory({ sessions });

    expect(screen.getByText("4 min")).toBeVisible();
    expect(screen.getByText("10 min the week before")).toBeVisible();
  });

  it("charts the nights up to this one", async () => {
    await openHistory({ sessions });

    expect(chartLabels().slice(4)).toEqual([
      "Tue: 6 min 40 s",
      "Wed: No data",
      "Thu: 1 min 30 s",
    ]);
  });

  it("no longer says Today once it has stood open past midnight", async () => {
    await openHistory({ sessions });
    expect(screen.getByText("Today, 22:00")).toBeVisible();

    jest.setSystemTime(new Date(2027, 0, 14, 23, 59, 30));
    await wait(60_000);

    expect(screen.getByText("Thu, 22:00")).toBeVisible();
  });
});

describe("a session's detail", () => {
  it("gives a screen reader the chart's value for each planned round", async () => {
    const rounds = [
      makeRound({ matchedSec: 132 }),
      makeRound({ index: 1, matchedSec: 1 }),
    ];
    await openHistory({
      sessions: [
        makeSession({ plannedRounds: 3, state: "ended_early", rounds }),
      ],
    });

    await tap("Ended early");

    expect(chartLabels()).toEqual([
      "Round 1: 2 min 12 s",
      "Round 2: 1 s",
      "Round 3: Not run",
    ]);
  });

  it.each(["Length 10 min", "Threshold 30 s", "Not on wrist 1 min 5 s"])(
    "gives %s",
    async (stat) => {
      await openHistory({ sessions: [makeSession({ offWristSec: 65 })] });

      await tap("Completed");

      expect(screen.getByLabelText(stat)).toBeVisible();
    },
  );

  it("counts that session's feedback only", async () => {
    const events = [
      makeEvent({ feedback: "false" }),
      makeEvent({ id: "e2", sessionId: "other", feedback: "false" }),
    ];
    await openHistory({ sessions: [makeSession()], events });

    await tap("Completed");

    expect(screen.getByLabelText("False alarms 1")).toBeVisible();
  });
});

describe("Diagnostics", () => {
  const templates = [
    heldTemplate({ matchThreshold: 0.925, accurateCount: 3, falseCount: 1 }),
    heldTemplate({ id: "second", matchThreshold: 0.9, accurateCount: 6 }),
  ];

  it("sums all feedback on its row in History", async () => {
    await openHistory({ templates });

    expect(button("Diagnostics")).toHaveTextContent(/9 accurate, 1 false/);
  });

  it("shows each template's threshold", async () => {
    await openHistory({ templates });

    await tap("Diagnostics");

    expect(textsLike(/^0\.\d+$/)).toEqual(["0.925", "0.90"]);
  });

  it("says what to do when there are no templates", async () => {
    await openHistory({ templates: [], sessions: [makeSession()] });

    await tap("Diagnostics");

    expect(screen.getByText("Train one in Postures.")).toBeVisible();
  });
});
