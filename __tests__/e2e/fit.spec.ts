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
/** The screens, by name, that must not scroll at each text size. */
const ONE_SCREENFUL = {
  Normal: /^(session|reminder|training|confirm|summary)/,
  Largest: /^(session|reminder|training|confirm|summary(-long|-blind)?$)/,
};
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

      async function look(name, key, values = {}) {
        const oneScreenful =
          ONE_SCREENFUL[textSize].test(name) && !name.endsWith("motion-off");
        await preview.text(key, values).waitFor();
        await preview.settle();
        await preview.text(key, values).scrollIntoViewIfNeeded();
        await preview.settle();
        await preview.watch.screenshot({ path: `${folder}/${name}.png` });
        expect
          .soft(
            await preview.watch.evaluate(fitProblems, { oneScreenful }),
            name,
          )
          .toEqual([]);
      }

      for (const walk of WALKS) {
        await walk({ ...preview, page, launch, restarted, look });
      }
    });
  }
}

// The walk above passes when nothing is found, so each check must be able to fail.
for (const [problem, css] of [
  ["is a target under 48 dp", "button { min-height: 0 !important }"],
  ["is a target clipped by the bezel", "button { margin: 0 -20px !important }"],
  ["is clipped by the bezel", "h1 { translate: 50px }"],
  ["breaks inside a word", "h1 { width: 20px }"],
  [
    "is cut where it rests",
    "[data-testid=list-item] { transform: translateY(30px) !important; opacity: 1 !important }",
  ],
  ["is under 12 sp", "h1 { font-size: 11px !important }"],
  ["has a contrast under 4.5:1", "h1 { color: #666 !important }"],
]) {
  test(`the fit check notices what ${problem}`, async ({ page }) => {
    const { launch, text, watch } = await drivePreview(page, "en");
    await launch({});
    await text("home.start").waitFor();

    await page.addStyleTag({ content: css });

    expect(await watch.evaluate(fitProblems)).toContainEqual(
      expect.stringContaining(problem),
    );
  });
}
