import { fireEvent, screen } from "@testing-library/react-native";

import { WRISTS } from "../../dev/wrists";
import { makeSession } from "../support/builders";
import { watchWith } from "../support/launch";
import {
  openApp,
  openAtReminder,
  openInSession,
  tap,
} from "../support/openApp";

async function commitsDuring(seconds, app) {
  app.commits = 0;
  await app.pass(seconds);
  return app.commits;
}

describe("ticks cause", () => {
  it("one React commit a second on Session", async () => {
    const app = await openInSession(
      watchWith({ settings: { thresholdSec: 60 } }),
    );

    expect(await commitsDuring(60, app)).toBe(60);
  });

  it("one commit on the second that a reminder appears", async () => {
    const app = await openInSession();
    await app.pass(10);

    expect(await commitsDuring(1, app)).toBe(1);
  });

  it("no commit while the app is not in front, through reminders and the plan's end", async () => {
    const app = await openInSession(watchWith({ settings: { rounds: 1 } }));

    app.watch.device.leaveApp();

    expect(await commitsDuring(600, app)).toBe(0);
  });

  it("no commit during a capture with the screen off", async () => {
    const app = await openApp();
    await tap("Postures", "Left side / left hand", "Add template", "Start");

    app.watch.device.leaveApp();

    expect(await commitsDuring(11, app)).toBe(0);
  });

  it("no commit beneath the reminder", async () => {
    expect(await commitsDuring(20, await openAtReminder())).toBe(0);
  });

  it("no commit beneath the question that End asks", async () => {
    const app = await openInSession();
    app.watch.motion.hold(WRISTS.other);

    await tap("End");

    expect(await commitsDuring(60, app)).toBe(0);
  });

  it.each(["Postures", "History", "Settings"])(
    "no commit on %s, or on Home beneath it",
    async (link) => {
      const app = await openInSession(watchWith({ sessions: [makeSession()] }));
      app.watch.motion.hold(WRISTS.other);

      await app.pressBack();
      await tap(link);

      expect(await commitsDuring(60, app)).toBe(0);
    },
  );
});

it("scrolling a list causes no commit", async () => {
  const app = await openApp();
  for (const item of screen.getAllByTestId("list-item")) {
    fireEvent(item, "layout", { nativeEvent: { layout: { height: 52 } } });
  }
  app.commits = 0;

  fireEvent.scroll(screen.getByText("Postures"), {
    nativeEvent: { contentOffset: { y: 120 } },
  });

  expect(app.commits).toBe(0);
});
