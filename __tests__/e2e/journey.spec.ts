import { expect, test } from "@playwright/test";

import { drivePreview } from "../../dev/previewDriver";
import { sampleStores } from "../../dev/sampleData";

test("a newcomer goes from the notice through training and a reminder to Summary", async ({
  page,
}) => {
  const { watch, wait, ...preview } = await drivePreview(page, "en");
  const press = (name) => preview.press(watch.getByRole("button", { name }));

  await press("I understand");
  await press("Train at least one posture");
  await press("Left side / left hand");
  await press("Start");
  await wait(11);
  await press("Save");
  await press("Start session");
  await wait(31);
  await press("False alarm");
  await press("End");
  await press("End");

  await expect(watch.getByLabel("Reminders 1")).toBeVisible();
  await expect(watch.getByLabel("False alarms 1")).toBeVisible();
});

test("data survives a reload", async ({ page }) => {
  const { tap, text } = await drivePreview(page, "en");
  await tap("notice.accept");

  await page.reload();

  await expect(text("home.trainFirst")).toBeVisible();
});

test("the panel loads sample history", async ({ page }) => {
  const { choose, tap, text } = await drivePreview(page, "en");

  await choose("Replace data", "Sample history");
  await tap("history.title");

  await expect(text("history.outcome.completed")).toBeVisible();
});

test("a drag to the right goes back, and does not press the row beneath it", async ({
  page,
}) => {
  const { launch, tap, text, wait, watch } = await drivePreview(page, "en");
  await launch({});
  await tap("settings.title");
  await wait(1);
  const { x, y } = await watch.boundingBox();

  await page.mouse.move(x + 30, y + 90);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 90, { steps: 10 });
  await page.mouse.up();

  await expect(text("home.start")).toBeVisible();
});

test("holding a slot down lists its templates", async ({ page }) => {
  const { launch, tap, text, wait } = await drivePreview(page, "en");
  await launch(sampleStores.usual());
  await tap("postures.title");
  await wait(1);

  await text("slots.left/left").hover();
  await page.mouse.down();
  await wait(1);
  await page.mouse.up();

  await expect(text("postures.template", { number: 2 })).toBeVisible();
  await expect(text("postures.add")).toBeHidden();
});

test("a double click opens one screen, not two", async ({ page }) => {
  const { launch, text, watch } = await drivePreview(page, "en");
  await launch({});

  await text("settings.title").dblclick({ delay: 50 });

  await expect(watch.getByRole("heading")).toHaveText("Settings");
});

test("a choice opens with its selected row in the middle", async ({ page }) => {
  const { launch, tap, settle, watch } = await drivePreview(page, "en");
  await launch({}, { rounds: 5 });
  await tap("settings.title");

  await tap("settings.rounds");
  await settle();

  const middleOf = ({ y, height }) => y + height / 2;
  const chosen = watch.getByRole("radio", { checked: true });
  expect(middleOf(await chosen.boundingBox())).toBeCloseTo(
    middleOf(await watch.boundingBox()),
    -1,
  );
});

test("at the largest text, Pause stays put whatever the dial says", async ({
  page,
}) => {
  const { launch, tap, text, choose, wait } = await drivePreview(page, "en");
  await launch(sampleStores.usual());
  await choose("Text", "Largest");
  await tap("home.start");
  const atFirst = await text("session.pause").boundingBox();

  for (const [wrist, shows] of [
    ["Moving", "session.status.moving"],
    ["Another pose", "missed.offer"],
  ]) {
    await choose("Wrist", wrist);
    await wait(30);
    await text(shows).waitFor();

    expect(await text("session.pause").boundingBox()).toEqual(atFirst);
  }
});
