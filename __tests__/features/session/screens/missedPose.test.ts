import { fireEvent, screen } from "@testing-library/react-native";

import { WRISTS } from "../../../../dev/wrists";
import { makeEvent, numbered } from "../../../support/builders";
import { heldTemplate, watchWith } from "../../../support/launch";
import {
  button,
  happen,
  openInSession,
  tap,
  wait,
} from "../../../support/openApp";

async function offering(watch = watchWith()) {
  const app = await openInSession(watch);
  watch.motion.hold(WRISTS.other);
  await app.pass(30);
  return app;
}

async function choose(index) {
  await wait(1000);
  await happen(() => fireEvent.press(screen.getAllByText(/^Phone in/)[index]));
}

const LEFT_LEFT = 0;
const RIGHT_LEFT = 2;

it("a missed pose is added in two taps, and then reminded of", async () => {
  const app = await offering();

  await tap("Missed a pose?");
  await choose(RIGHT_LEFT);
  await app.pass(11);

  expect(screen.getByText("Adjust your posture.")).toBeVisible();
});

it("Session keeps its state and bar beside the offer", async () => {
  await offering();

  expect(button("Missed a pose?")).toHaveTextContent(/Held for 30 s/);
  expect(screen.getByText("No match")).toBeVisible();
  expect(screen.getByRole("progressbar")).toBeVisible();
});

it("Session acknowledges an added pose", async () => {
  await offering();

  await tap("Missed a pose?");
  await choose(RIGHT_LEFT);

  expect(screen.getByText("Pose added")).toBeVisible();
});

describe("while the wearer chooses", () => {
  it("the pose stays put, though a newer one comes on offer", async () => {
    const app = await offering();
    await tap("Missed a pose?");
    app.watch.motion.hold(WRISTS["right/right"]);
    await app.pass(70);

    await choose(RIGHT_LEFT);

    expect((await app.saved("templates"))[1]).toMatchObject({
      side: "right",
      hand: "left",
      gravityMean: WRISTS.other.gravity,
    });
  });

  it("Summary waits if the plan ends", async () => {
    const app = await offering(watchWith({ settings: { rounds: 1 } }));
    await tap("Missed a pose?");
    await app.pass(570);

    await choose(RIGHT_LEFT);

    expect(button("Done")).toBeVisible();
  });

  it("no reminder covers the question", async () => {
    const app = await offering();
    await tap("Missed a pose?");

    app.watch.motion.hold(WRISTS["left/left"]);
    await app.pass(11);

    expect(screen.getByText("On your side with your phone?")).toBeVisible();
  });

  it("going back saves nothing", async () => {
    const app = await offering();
    await tap("Missed a pose?");

    await app.pressBack();

    expect(await app.saved("templates")).toHaveLength(1);
  });
});

describe("in a full slot", () => {
  const templates = numbered(5, (index) =>
    heldTemplate({ id: `t${index + 1}` }),
  );
  const events = [
    makeEvent({ templateId: "t1", at: "2027-01-06T23:00:00.000Z" }),
  ];

  async function asked() {
    const app = await offering(watchWith({ templates, events }));
    await tap("Missed a pose?");
    await choose(LEFT_LEFT);
    return app;
  }

  it("it asks about the template longest without a reminder", async () => {
    await asked();

    expect(screen.getByText("Replace template 2?")).toBeVisible();
  });

  it("Replace puts the pose in that template's stead", async () => {
    const app = await asked();

    await tap("Replace");

    expect(await app.saved("templates")).toMatchObject([
      ...templates.filter(({ id }) => id !== "t2"),
      { gravityMean: WRISTS.other.gravity },
    ]);
  });

  it("Replace returns to Session, which says so", async () => {
    await asked();

    await tap("Replace");

    expect(screen.getByText("Pose replaced")).toBeVisible();
  });

  it("Cancel keeps all five", async () => {
    const app = await asked();

    await tap("Cancel");

    expect(await app.saved("templates")).toEqual(templates);
  });
});
