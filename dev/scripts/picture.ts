// Makes the README's picture from the real screens.
import { test } from "@playwright/test";
import type { ParseKeys } from "i18next";

import { BEDTIME, drivePreview } from "../previewDriver";
import { sampleStores } from "../sampleData";

test("draw docs/screens.png", async ({ page }) => {
  const { launch, tap, text, back, choose, wait, settle, watch } =
    await drivePreview(page, "en");
  const pictures: string[] = [];

  async function shoot(key: ParseKeys) {
    await text(key).waitFor();
    await settle();
    const png = await watch.screenshot();
    pictures.push(
      `<img src="data:image/png;base64,${png.toString("base64")}">`,
    );
  }

  const stored = sampleStores.usual(BEDTIME.getTime());
  await launch(stored, { rounds: 4 });
  await shoot("home.start");
  await tap("postures.title");
  await shoot("slots.left/right");
  await tap("slots.left/right");
  await tap("postures.add");
  await tap("training.start");
  await wait(8);
  await shoot("training.holdStill");

  await launch(stored, { rounds: 4 });
  await choose("Wrist", "Another pose");
  await tap("home.start");
  await wait(773);
  await choose("Wrist", "Pose 1");
  await wait(19);
  await shoot("session.status.matching");
  await wait(12);
  await shoot("reminder.text");

  await launch(stored);
  await tap("history.title");
  await shoot("diagnostics.title");
  await tap("history.outcome.completed");
  await shoot("history.chart");
  await back();
  await back();
  await tap("settings.title");
  await shoot("settings.rounds");

  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(4, 192px); gap: 20px; padding: 20px; background: #3b3a47 }
      img { width: 192px; border-radius: 50% }
    </style>
    <main>${pictures.join("")}</main>`);
  await page.locator("main").screenshot({ path: "docs/screens.png" });
});
