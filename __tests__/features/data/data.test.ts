import { screen } from "@testing-library/react-native";

import { makeSession } from "../../support/builders";
import { never, watchWith } from "../../support/launch";
import { openApp, tap, wait } from "../../support/openApp";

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

  it("a Retry that fails says so", async () => {
    await openUnreadable();

    await tap("Retry");

    expect(screen.getByText("It failed again")).toBeVisible();
  });

  it("Delete all data starts afresh", async () => {
    await openUnreadable();

    await tap("Delete all data", "Delete");

    expect(screen.getByText("I understand")).toBeVisible();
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

  it("the note's Retry saves the change", async () => {
    const app = await failToSave();

    await tap("Retry");

    expect(await app.saved("settings")).toMatchObject([{ rounds: 6 }]);
  });

  it("the note's Retry says when it fails too", async () => {
    const app = await failToSave();
    app.watch.storage.failsToWrite = true;

    await tap("Retry");

    expect(screen.getByText("It failed again")).toBeVisible();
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

it("a read that hangs counts as failed after 10 s", async () => {
  const watch = watchWith();
  watch.storage.getItem = never;
  await openApp(watch);

  await wait(9999);
  expect(screen.queryByText("Couldn’t read your data")).toBeNull();

  await wait(1);
  expect(screen.getByText("Couldn’t read your data")).toBeVisible();
});

it.each([
  ["Settings", "Delete all data", "Delete"],
  ["Settings", "Reset model", "Reset"],
  ["History", "Clear history", "Clear"],
])(
  "from %s, a failed %s goes on saying that nothing was erased",
  async (link, action, confirm) => {
    const app = await openApp(
      watchWith({ templates: [], sessions: [makeSession()] }),
    );
    app.watch.storage.failsToWrite = true;

    await tap(link, action, confirm);
    await wait(5000);

    expect(screen.getByText(/is still on the watch/)).toBeVisible();
  },
);
