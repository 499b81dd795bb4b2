import { screen } from "@testing-library/react-native";

import { watchWith } from "../../support/launch";
import { openApp, tap, tapAtOnce, wait } from "../../support/openApp";

describe("after a failed read", () => {
  function openUnreadable() {
    const watch = watchWith();
    watch.storage.failsToRead = true;
    return openApp(watch);
  }

  it("the app says so, and does not act as a fresh install", async () => {
    await openUnreadable();

    expect(screen.getByText("Couldn’t read your data")).toBeVisible();
  });

  it("Retry opens the wearer's data", async () => {
    const app = await openUnreadable();

    app.watch.storage.failsToRead = false;
    await tap("Retry");

    expect(screen.getByText("1 of 4 postures trained")).toBeVisible();
  });

  it("Delete all data starts afresh", async () => {
    await openUnreadable();

    await tap("Delete all data", "Delete");

    expect(screen.getByText("Before you start")).toBeVisible();
  });
});

describe("after a failed write", () => {
  async function failToSave() {
    const app = await openApp();
    app.watch.storage.failsToWrite = true;
    await tap("Settings", "Rounds", "6 rounds");
    app.watch.storage.failsToWrite = false;
    return app;
  }

  it("a short error shows for four seconds", async () => {
    await failToSave();
    expect(screen.getByText("Couldn’t save")).toBeVisible();

    await wait(4000);

    expect(screen.queryByText("Couldn’t save")).toBeNull();
  });

  it("Home says so until a write works", async () => {
    const app = await failToSave();
    await app.pressBack();
    expect(screen.getByText(/aren’t saved yet/)).toBeVisible();

    await tap("Settings", "Rounds", "5 rounds");
    await app.pressBack();

    expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
  });
});

it("a double tap on Delete all data does not answer its own question", async () => {
  const app = await openApp();

  await tap("Settings", "Delete all data");
  await tapAtOnce("Delete");

  expect(await app.saved("templates")).toHaveLength(1);
});

it("the notice says so when Delete all data could not finish", async () => {
  const app = await openApp();
  app.watch.storage.failsToWrite = true;

  await tap("Settings", "Delete all data", "Delete");

  expect(screen.getByText(/aren’t saved yet/)).toBeVisible();
});
