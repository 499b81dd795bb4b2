import { screen } from "@testing-library/react-native";

import { makeRound, makeSession } from "../../../support/builders";
import { watchWith } from "../../../support/launch";
import { openApp } from "../../../support/openApp";

const ENDED_MS = new Date(2027, 0, 7, 22, 10).getTime();
const HINT = /Hold it 30 s in a session/;

/** Opens on the Summary of a 10-minute session. */
function openSummary(overrides, afterMs = 0) {
  jest.setSystemTime(ENDED_MS + afterMs);
  const session = makeSession({
    summarySeen: false,
    startedAt: new Date(ENDED_MS - 600_000).toISOString(),
    lastActiveAt: new Date(ENDED_MS).toISOString(),
    ...overrides,
  });
  return openApp(watchWith({ sessions: [session] }));
}

const matching = (matchedSec, elapsedSec = 600) => ({
  rounds: [makeRound({ matchedSec, elapsedSec })],
});

describe("Summary", () => {
  it.each([
    [59, "59 s"],
    [60, "1 min"],
    [130, "2 min 10 s"],
  ])("leads with %i matched seconds as %s", async (seconds, text) => {
    await openSummary(matching(seconds));

    expect(screen.getByLabelText(`Matched ${text}`)).toBeVisible();
  });

  it.each([
    [{ offWristSec: 301 }, "Not on wrist for 5 min of 10 min"],
    [{ silentSec: 600 }, "No sensor data for 10 min of 10 min"],
    [{ offWristSec: 300, silentSec: 120 }, "Not sensed for 7 min of 10 min"],
    [{ offWristSec: 300 }, "Not on wrist for 5 min"],
    [{ restedSec: 480 }, "Rested for 8 min"],
    [{ restedSec: 480 }, "as you seemed asleep"],
    [{ state: "interrupted" }, /Its last seconds may be lost/],
    [{ state: "ended_early", pausedTooLong: true }, /after an hour on pause/],
  ])("of %j says %s", async (session, text) => {
    await openSummary(session);

    expect(screen.getByText(text)).toBeVisible();
  });

  it("does not repeat what it leads with", async () => {
    await openSummary({ offWristSec: 500 });

    expect(screen.getAllByText(/Not on wrist/)).toHaveLength(1);
  });

  it("says how to add a missed pose after five minutes with nothing matched", async () => {
    await openSummary(matching(0, 300));

    expect(screen.getByText(HINT)).toBeVisible();
  });

  it.each([
    ["was shorter", matching(0, 299)],
    ["matched a second", matching(1)],
    ["went mostly unsensed", { ...matching(0), silentSec: 301 }],
  ])("gives no such hint if the session %s", async (_, session) => {
    await openSummary(session);

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it.each([
    [3_600_000, "Session done"],
    [3_600_001, "Today, 22:00"],
  ])("seen after %i ms is headed %s", async (afterMs, heading) => {
    await openSummary({}, afterMs);

    expect(screen.getByRole("heading")).toHaveTextContent(heading);
  });
});
