import { screen } from "@testing-library/react-native";

import { FakeWatch } from "../../../../dev/watch.fake";
import { WRISTS } from "../../../../dev/wrists";
import { numbered } from "../../../support/builders";
import { heldTemplate, watchWith } from "../../../support/launch";
import {
  button,
  doubleTap,
  happen,
  longPress,
  openApp,
  openInSession,
  tap,
  textsLike,
} from "../../../support/openApp";

const SLOT = "Left side / left hand";
const withTemplates = (count) =>
  watchWith({
    templates: numbered(count, (index) =>
      heldTemplate({ id: `t${index + 1}` }),
    ),
  });

async function capturing() {
  const app = await openApp(withTemplates(0));
  await tap("Postures", SLOT, "Start");
  return app;
}

async function capturingASecond() {
  const app = await openApp(withTemplates(1));
  await tap("Postures", SLOT, "Add template", "Start");
  return app;
}

it("Home counts trained slots, not templates", async () => {
  await openApp(withTemplates(3));

  expect(screen.getByText("1 of 4 postures trained")).toBeVisible();
});

describe("Postures", () => {
  it("shows each slot's status and count", async () => {
    await openApp(withTemplates(2));

    await tap("Postures");

    expect(button(SLOT)).toHaveTextContent(/Trained · 2/);
    expect(screen.getAllByText("Untrained")).toHaveLength(3);
  });

  it("lists a slot's templates on a long press", async () => {
    await openApp(withTemplates(2));
    await tap("Postures");

    await longPress("left/left");

    expect(screen.getAllByText(/^Template \d$/)).toHaveLength(2);
  });
});

describe("a slot", () => {
  it("deletes a template once that is confirmed", async () => {
    const app = await openApp(withTemplates(2));

    await tap("Postures", SLOT, "Template 1", "Delete");

    expect(await app.saved("templates")).toMatchObject([{ id: "t2" }]);
  });

  it("shows where a deleted template stood", async () => {
    await openApp(withTemplates(3));

    await tap("Postures", SLOT, "Template 2", "Delete");

    expect(textsLike(/^Template|^Deleted/)).toEqual([
      "Template 1",
      "Deleted. 2 left.",
      "Template 2",
    ]);
  });

  it("does not call a template deleted that storage still holds", async () => {
    const app = await openApp(withTemplates(3));
    app.watch.storage.failsToWrite = true;

    await tap("Postures", SLOT, "Template 2", "Delete");

    expect(screen.queryByText(/^Deleted/)).toBeNull();
  });

  it("calls it deleted once a retry has worked", async () => {
    const app = await openApp(withTemplates(3));
    app.watch.storage.failsToWrite = true;
    await tap("Postures", SLOT, "Template 2", "Delete");

    app.watch.storage.failsToWrite = false;
    await tap("Retry");

    expect(screen.getByText(/^Deleted/)).toBeVisible();
  });

  it("refuses to delete the last template during a session, and says why", async () => {
    const app = await openInSession();
    await app.pressBack();

    await tap("Postures", SLOT, "Template 1");

    expect(screen.getByText(/only template. End the session/)).toBeVisible();
  });

  it("deletes one of two templates during a session", async () => {
    const app = await openInSession(withTemplates(2));
    await app.pressBack();

    await tap("Postures", SLOT, "Template 1", "Delete");

    expect(await app.saved("templates")).toHaveLength(1);
  });

  it("keeps the template on Cancel", async () => {
    const app = await openApp(withTemplates(2));

    await tap("Postures", SLOT, "Template 1", "Cancel");

    expect(await app.saved("templates")).toHaveLength(2);
  });

  it("takes no sixth template, and says why", async () => {
    await openApp(withTemplates(5));

    await tap("Postures", SLOT);

    expect(button("Add template")).toBeDisabled();
    expect(screen.getByText(/Five is the limit/)).toBeVisible();
  });

  it("offers no training during a session, and says why", async () => {
    const app = await openInSession();
    await app.pressBack();

    await tap("Postures", SLOT);

    expect(button("Add template")).toBeDisabled();
    expect(
      screen.getByText("End the session to train a posture."),
    ).toBeVisible();
  });
});

describe("Training", () => {
  it("counts down from 3", async () => {
    const app = await capturing();

    for (const count of ["3", "2", "1"]) {
      expect(screen.getByText(count)).toBeVisible();
      await app.pass(1);
    }
  });

  it("shows how far the capture is", async () => {
    const app = await capturing();

    await app.pass(3 + 5);

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: 5,
      max: 8,
    });
  });

  it("says when the sensor gave too little data", async () => {
    const app = await capturing();

    app.watch.motion.hold(WRISTS.silent);
    await app.pass(11);

    expect(screen.getByText(/too little data/)).toBeVisible();
  });

  it("saves the second capture after Retry", async () => {
    const app = await capturing();
    await app.pass(11);

    app.watch.motion.hold(WRISTS.other);
    await tap("Retry");
    await app.pass(11);
    await tap("Save");

    expect(await app.saved("templates")).toMatchObject([
      { gravityMean: WRISTS.other.gravity },
    ]);
  });

  it("saves once on a double tap", async () => {
    const app = await capturing();
    await app.pass(11);

    await doubleTap("Save");

    expect(await app.saved("templates")).toHaveLength(1);
  });

  it("stops the sensors when the wearer goes back in mid-capture", async () => {
    const app = await capturing();
    await app.pass(6);

    await app.pressBack();

    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("forgets a capture that the wearer went back from", async () => {
    const app = await capturing();
    await app.pass(11);

    await app.pressBack();
    await tap(SLOT);

    expect(
      screen.getByText("Lie as you usually do and hold the pose."),
    ).toBeVisible();
  });

  it("saves a near duplicate, with a note", async () => {
    const app = await capturingASecond();
    await app.pass(11);

    await tap("Save");

    expect(screen.getByText("Trained · 2")).toBeVisible();
    expect(screen.getByText(/Very like one/)).toBeVisible();
  });

  it("shows the near duplicate's note only once", async () => {
    const app = await capturingASecond();
    await app.pass(11);

    await tap("Save", SLOT);
    await app.pressBack();

    expect(screen.queryByText(/Very like one/)).toBeNull();
  });

  it("refuses a capture made off the wrist, and says why", async () => {
    const app = await capturing();

    app.watch.device.worn = false;
    await app.pass(11);

    expect(screen.getByText(/Not on your wrist/)).toBeVisible();
  });

  it("cannot Retry once motion access is denied", async () => {
    const app = await capturing();
    await app.pass(11);

    app.watch.motion.access = "denied";
    await app.comeBack();

    expect(button("Retry")).toBeDisabled();
  });

  it("saves a different pose with no note", async () => {
    const app = await capturingASecond();
    app.watch.motion.hold(WRISTS.other);
    await app.pass(11);

    await tap("Save");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

it("an answer to an unknown reminder leaves a capture waiting to be saved", async () => {
  const app = await capturing();
  await app.pass(11);

  await happen(() => app.watch.notifier.answer("unknown", "false"));
  await tap("Save");

  expect(await app.saved("templates")).toHaveLength(1);
});

it("six taps lead from first launch to a running session", async () => {
  const app = await openApp(new FakeWatch());

  await tap("I understand", "Train at least one posture", SLOT, "Start");
  await app.pass(11);
  await tap("Save", "Start session");

  expect(button("Pause")).toBeVisible();
});
