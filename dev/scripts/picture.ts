// Makes the README's picture from the real screens.
import { test } from "@playwright/test";
import type { ParseKeys } from "i18next";

import { BEDTIME, drivePreview } from "../previewDriver";
import { sampleStores } from "../sampleData";

test("draw docs/screens.png", async ({ page }) => {
  const { launch, tap, text, choose, wait, settle, watch } = await drivePreview(
    page,
    "en",
  );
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
  await launch(stored, { rounds: 2 });
  await shoot("home.start");
  await tap("postures.title");
  await tap("slots.left/right");
  await tap("postures.add");
  await shoot("training.instructions");

  await launch(stored, { rounds: 2 });
  await choose("Wrist", "Another pose");
  await tap("home.start");
  await wait(240);
  await shoot("missed.offer");
  await tap("missed.offer");
  await shoot("missed.question");
  await tap("postures.side.left");
  await wait(19);
  await shoot("session.status.matching");
  await wait(12);
  await shoot("reminder.text");
  await tap("reminder.answers.accurate");
  await wait(90);
  await choose("Wrist", "Moving");
  await wait(900);
  await shoot("summary.done");
  await tap("summary.done");
  await tap("history.title");
  await shoot("history.aNight");

  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(4, 192px); gap: 20px; padding: 20px; background: #3b3a47 }
      img { width: 192px; border-radius: 50% }
    </style>
    <main>${pictures.join("")}</main>`);
  await page.locator("main").screenshot({ path: "docs/screens.png" });
});
