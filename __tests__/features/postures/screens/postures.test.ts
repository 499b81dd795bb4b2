import { screen } from "@testing-library/react-native";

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
} from "../../../support/openApp";

const SLOT = "Left side / left hand";
const withTemplates = (count) =>
  watchWith({
    templates: numbered(count, (index) =>
      heldTemplate({ id: `t${index + 1}` }),
    ),
  });

async function capturing(watch = withTemplates(0)) {
  const app = await openApp(watch);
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

  it("keeps the template on Cancel", async () => {
    const app = await openApp(withTemplates(2));

    await tap("Postures", SLOT, "Template 1", "Cancel");

    expect(await app.saved("templates")).toHaveLength(2);
  });

  it("takes no sixth template, and says why", async () => {
    await openApp(withTemplates(5));

    await tap("Postures", SLOT);

    expect(button("Add template")).toBeDisabled();
    expect(screen.getByText(/This slot is full/)).toBeVisible();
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
    await tap("Add template");

    expect(
      screen.getByText("Lie as you usually do and hold the pose."),
    ).toBeVisible();
  });

  it("saves a near duplicate, with a note", async () => {
    const app = await capturing(withTemplates(1));
    await app.pass(11);

    await tap("Save");

    expect(screen.getByText("Trained · 2")).toBeVisible();
    expect(screen.getByText(/very similar template/)).toBeVisible();
  });

  it("saves a different pose with no note", async () => {
    const app = await capturing(withTemplates(1));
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
