import type { i18n as Translator } from "i18next";

import type { MotionWindow } from "../../models/MotionWindow";
import { MAX_PAUSE_SEC } from "../../models/Session";
import { type Activity, ongoingNotice } from "../i18n/ongoingNotice";
import type { Timeouts } from "./timeouts";
import type { SensedTick, Watch } from "./types";

const START_LIMIT_MS = 10_000;

/** Leaves time for the last alert and write before the service stops itself. */
const MARGIN_SEC = 60;

/** A session or a capture, known by the function that takes its ticks. */
type User = (tick: SensedTick) => void;

interface Holder {
  user: User;
  activity: Activity;
}

export type Sensing = ReturnType<typeof createSensing>;

/**
 * The one place that knows who holds the sensors. A call from anyone but the
 * holder does nothing. The watch stays awake until `finishWork` has settled.
 */
export function createSensing(
  { motion, ticker }: Watch,
  translator: Translator,
  timeouts: Timeouts,
  finishWork: () => Promise<unknown>,
) {
  let holder: Holder | null = null;
  let windows: MotionWindow[] = [];

  motion.onWindow((window) => windows.push(window));
  ticker.onTick((tick) => {
    const sensed = { ...tick, windows };
    windows = [];
    holder?.user(sensed);
  });
  translator.on("languageChanged", showActivity);

  /**
   * Resolves to false if the sensors are taken, or were released while they
   * started. Rejects, holding nothing, if they do not start.
   */
  async function take(user: User, activity: Activity, seconds: number) {
    try {
      return !holder && (await run({ user, activity }, seconds));
    } catch (error) {
      release(user);
      throw error;
    }
  }

  function describe(user: User, activity: Activity) {
    if (holder?.user === user && holder.activity !== activity) {
      holder.activity = activity;
      showActivity();
    }
  }

  function pause(user: User) {
    describe(user, "paused");
    sleepIfUnneeded();
  }

  async function resume(user: User, seconds: number) {
    if (holder?.user === user) {
      await run({ user, activity: "running" }, seconds);
    }
  }

  function release(user: User) {
    if (holder?.user === user) {
      holder = null;
      sleepIfUnneeded();
    }
  }

  async function run(starter: Holder, seconds: number) {
    holder = starter;
    const started = ticker
      .start(ongoingNotice(translator, starter.activity), seconds + MARGIN_SEC)
      // However late it starts, it must not outlast a pause or a release.
      .then(sleepIfUnneeded);
    try {
      await timeouts.limit(started, START_LIMIT_MS);
    } catch (error) {
      // The failure of an earlier start is nothing to whoever came since.
      if (holder === starter) {
        throw error;
      }
    }
    return holder === starter;
  }

  async function sleepIfUnneeded() {
    if (holder && holder.activity !== "paused") {
      return;
    }
    await finishWork();
    if (!holder) {
      ticker.stop();
    } else if (holder.activity === "paused") {
      ticker.pause(MAX_PAUSE_SEC);
      showActivity();
    }
  }

  function showActivity() {
    if (holder) {
      ticker.describe(ongoingNotice(translator, holder.activity));
    }
  }

  return { take, describe, pause, resume, release };
}
