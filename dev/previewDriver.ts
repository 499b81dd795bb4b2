import type { Locator, Page } from "@playwright/test";
import type { ParseKeys } from "i18next";

import { createTranslator } from "../src/core/i18n/translator";
import {
  DEFAULT_SETTINGS,
  type Language,
  type Settings,
} from "../src/models/Settings";
import { SAVED_DATA_KEY } from "./preview/savedData";
import { storedAs } from "./sampleData";

export const BEDTIME = new Date("2027-01-07T23:14:00Z");

/** Long enough for a destructive button to be ready. */
const BETWEEN_TAPS_MS = 1000;

/** Uses the preview as a person would, on a clock that moves only when told to. */
export async function drivePreview(page: Page, language: Language) {
  const { t } = createTranslator(language);
  const watch = page.getByTestId("watch");
  await page.clock.install({ time: BEDTIME.getTime() - 60_000 });
  await page.clock.pauseAt(BEDTIME);
  await page.goto("/");

  async function choose(group: string, option: string) {
    await page
      .getByRole("group", { name: group })
      .getByRole("button", { name: option, exact: true })
      .click();
  }

  async function press(target: Locator) {
    await target.waitFor();
    await page.clock.runFor(BETWEEN_TAPS_MS);
    await target.click();
  }

  const text = (key: ParseKeys, values = {}) =>
    watch
      .getByText(t(key, values), { exact: true })
      .filter({ visible: true })
      .first();

  return {
    watch,
    text,
    choose,
    tap: (key: ParseKeys, values = {}) => press(text(key, values)),
    press,
    back: () => choose("Side button", "Go back"),
    wait: (seconds: number) => page.clock.runFor(seconds * 1000),

    /** Waits for fonts, and for layout and scrolling, which are reported by timers. */
    async settle() {
      await page.mouse.move(0, 0);
      await page.evaluate(() => document.fonts.ready);
      for (let pass = 0; pass < 3; pass++) {
        await watch.scrollIntoViewIfNeeded();
        await page.clock.runFor(50);
      }
    },

    /** Starts the app afresh on this stored data. */
    async launch(
      stored: Record<string, string>,
      settings: Partial<Settings> = {},
    ) {
      const chosen = {
        ...DEFAULT_SETTINGS,
        disclaimerAccepted: true,
        locale: language,
        ...settings,
      };
      const data = JSON.stringify({
        ...stored,
        ...storedAs({ settings: [chosen] }),
      });
      await page.evaluate(
        ({ key, value }) => localStorage.setItem(key, value),
        { key: SAVED_DATA_KEY, value: data },
      );
      await page.goto("/");
    },
  };
}
