import type { i18n as Translator } from "i18next";

import type { MotionWindow } from "../../models/MotionWindow";
import { type Activity, ongoingNotice } from "../i18n/ongoingNotice";
import type { SensedSecond, Watch } from "./types";

/** Leaves time for the last alert and write before the wake lock runs out. */
const WAKE_MARGIN_SEC = 60;

/** One user's hold on the sensors. It does nothing once a newer one exists. */
export interface Lease {
  run(activity: Activity, seconds: number): Promise<void>;
  pause(): void;
  release(): void;
}

export type Sensing = ReturnType<typeof createSensing>;

/** Shares the one background service between sessions and training. */
export function createSensing(
  { motion, ticker }: Watch,
  translator: Translator,
) {
  let holder: { onSecond(second: SensedSecond): void } | null = null;
  let windows: MotionWindow[] = [];
  let shownActivity: Activity | null = null;
  let lastCommand: Promise<unknown> = Promise.resolve();

  motion.onWindow((window) => windows.push(window));
  ticker.onTick((tick) => {
    const second = { ...tick, windows };
    windows = [];
    holder?.onSecond(second);
  });
  translator.on("languageChanged", describe);

  function describe() {
    if (shownActivity) {
      ticker.describe(ongoingNotice(translator, shownActivity));
    }
  }

  function lease(onSecond: (second: SensedSecond) => void): Lease {
    const self = { onSecond };
    holder = self;

    // A service that is still starting would miss a pause.
    function inTurn(command: () => Promise<void> | void) {
      const done = lastCommand.then(() =>
        holder === self ? command() : undefined,
      );
      lastCommand = Promise.allSettled([done]);
      return done;
    }

    return {
      run: (activity, seconds) =>
        inTurn(() => {
          shownActivity = activity;
          return ticker.start(
            ongoingNotice(translator, activity),
            seconds + WAKE_MARGIN_SEC,
          );
        }),
      pause: () =>
        inTurn(() => {
          ticker.pause();
          shownActivity = "paused";
          describe();
        }),
      release: () =>
        inTurn(() => {
          ticker.stop();
          shownActivity = null;
          holder = null;
        }),
    };
  }

  return { lease };
}
