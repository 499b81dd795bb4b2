import { screen } from "@testing-library/react-native";

import {
  makeEvent,
  makeRound,
  makeSession,
  numbered,
} from "../../support/builders";
import { heldTemplate, watchWith } from "../../support/launch";
import { button, openApp, tap } from "../../support/openApp";

async function openHistory(stored) {
  await openApp(watchWith(stored));
  await tap("History");
}

const textsLike = (pattern) =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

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

  it("is empty once Clear history is confirmed", async () => {
    await openHistory({ sessions: [makeSession()] });

    await tap("Clear history", "Clear");

    expect(screen.getByText("No sessions yet.")).toBeVisible();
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

    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Matched time per round. Round 1: 132 seconds. Round 2: 1 second. Round 3: 0 seconds.",
    );
  });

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
