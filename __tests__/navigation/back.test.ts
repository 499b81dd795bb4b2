import { screen } from "@testing-library/react-native";

import {
  openApp,
  openAtReminder,
  openInSession,
  swipeRight,
  tap,
} from "../support/openApp";

const heading = (name) => screen.getByRole("heading", { name });

describe.each([
  ["a swipe to the right", () => swipeRight()],
  ["the back button", (app) => app.pressBack()],
])("%s", (_, goBack) => {
  it("goes back one screen", async () => {
    const app = await openApp();
    await tap("Settings", "Rounds");

    await goBack(app);

    expect(heading("Settings")).toBeVisible();
  });

  it("leaves the app from Home", async () => {
    const app = await openApp();

    await goBack(app);

    expect(app.watch.device.inFront).toBe(false);
  });

  it("leaves Session running, with a way back to it", async () => {
    const app = await openInSession();

    await goBack(app);
    await app.pass(5);
    await tap("Back to session");

    expect(screen.getByText("1 / 3 · 0:05 in")).toBeVisible();
  });

  it("is Dismiss on a reminder", async () => {
    const app = await openAtReminder();

    await goBack(app);

    expect(screen.getByText("Reminded")).toBeVisible();
    expect(await app.saved("events")).toMatchObject([{ feedback: "none" }]);
  });

  it("is Done on Summary", async () => {
    const app = await openInSession();
    await tap("End", "End");

    await goBack(app);

    expect(await app.saved("sessions")).toMatchObject([{ summarySeen: true }]);
  });
});

it("one swipe that also arrives as the system's Back goes back once", async () => {
  const app = await openApp();
  await tap("Settings", "Rounds");

  await swipeRight();
  await app.pressBack();

  expect(heading("Settings")).toBeVisible();
});

it("the back button works a second after a swipe", async () => {
  const app = await openApp();
  await tap("Settings", "Rounds");

  await swipeRight();
  await app.pass(1);
  await app.pressBack();

  expect(heading("Sidelong")).toBeVisible();
});

it("a short drag is no swipe", async () => {
  await openApp();
  await tap("Settings");

  await swipeRight(10);

  expect(heading("Settings")).toBeVisible();
});
