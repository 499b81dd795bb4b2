import { expect, test } from "@playwright/test";

import { drivePreview } from "../../dev/previewDriver";
import { fitProblems } from "./fitProblems";
import { WALKS } from "./walk";

const SETUPS = [
  ["Round 192", "Normal"],
  ["Round 192", "Largest"],
  ["Round 227", "Normal"],
  ["Square", "Normal"],
  ["Phone", "Normal"],
];
const LANGUAGES = { en: "English", "zh-Hans": "Chinese" };

for (const [language, languageName] of Object.entries(LANGUAGES)) {
  for (const [display, textSize] of SETUPS) {
    test(`every screen fits: ${display}, ${textSize} text, ${languageName}`, async ({
      page,
    }) => {
      const preview = await drivePreview(page, language);
      const folder = `build/screens/${display}-${textSize}-${language}`
        .replace(" ", "")
        .toLowerCase();

      async function restarted() {
        await preview.choose("Display", display);
        await preview.choose("Text", textSize);
        await preview.choose("System", languageName);
      }

      async function launch(stored, settings) {
        await preview.launch(stored, settings);
        await restarted();
      }

      async function look(name, key) {
        await preview.text(key).scrollIntoViewIfNeeded();
        await preview.settle();
        await preview.watch.screenshot({ path: `${folder}/${name}.png` });
        expect
          .soft(await preview.watch.evaluate(fitProblems), name)
          .toEqual([]);
      }

      for (const walk of WALKS) {
        await walk({ ...preview, page, launch, restarted, look });
      }
    });
  }
}
