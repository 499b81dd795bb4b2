import {
  checkpointAtom,
  firstCheckpointAtom,
  moveToHistoryAtom,
} from "../../../atoms/historyAtoms";
import { settingsAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/store";
import { templatesAtom } from "../../../atoms/templateAtoms";
import type { Sensing } from "../../../core/platform/sensing";
import type { Timeouts } from "../../../core/platform/timeouts";
import type { Device, SensedTick } from "../../../core/platform/types";
import {
  isPast,
  type PastSession,
  ROUND_TARGET_SEC,
} from "../../../models/Session";
import { secondsLeft } from "../../../models/sessionStats";
import { liveSessionAtom } from "../atoms";
import { applyTick } from "../logic/applyTick";
import { isCheckpointDue } from "../logic/checkpoint";
import { endEarly, pauseSession, resumeSession } from "../logic/commands";
import { closeIfStale, closeOrphan, msUntilStale } from "../logic/interruption";
import { beginSession, type LiveSession } from "../logic/liveSession";
import { NOTHING_MISSED } from "../logic/missedPose";
import { isResting } from "../logic/rest";
import type { ReminderService } from "./reminderService";

interface Dependencies {
  store: Store;
  device: Device;
  sensing: Sensing;
  reminders: ReminderService;
  timeouts: Timeouts;
}

export type SessionService = ReturnType<typeof createSessionService>;

/**
 * Feeds ticks and the wearer's commands to the session rules, and acts on the
 * result. It lives outside React, which Android unmounts while a session runs.
 */
export function createSessionService({
  store,
  device,
  sensing,
  reminders,
  timeouts,
}: Dependencies) {
  // No tick comes to end a session that is paused, or whose service died.
  const watchdog = timeouts.create(endIfStale);
  const offerInPause = timeouts.create(dropOfferIfPaused);
  const current = () => store.get(liveSessionAtom);
  const thisMoment = () => ({
    now: device.now(),
    at: new Date().toISOString(),
  });

  /** Rejects, and records no session, if the sensors do not start. */
  async function start() {
    if (store.get(templatesAtom).length === 0) {
      return;
    }
    const settings = store.get(settingsAtom);
    if (
      await sensing.take(onTick, "running", settings.rounds * ROUND_TARGET_SEC)
    ) {
      const live = beginSession(device.randomUuid(), settings, thisMoment());
      store.set(liveSessionAtom, live);
      store.set(firstCheckpointAtom, live.record);
      watchOver(live);
    }
  }

  function onTick(tick: SensedTick) {
    const before = current();
    const checkpoint = store.get(checkpointAtom);
    if (before?.record.state !== "running" || !checkpoint) {
      return;
    }
    const { live, remindOf } = applyTick(before, tick, {
      templates: store.get(templatesAtom),
      quietWhenAsleep: store.get(settingsAtom).quietWhenAsleep,
      at: new Date().toISOString(),
    });
    store.set(liveSessionAtom, live);
    remindOf.forEach((match) =>
      reminders.raise(live.record, match, tick.inFront),
    );
    sensing.describe(onTick, isResting(live.rest) ? "resting" : "running");
    if (isPast(live.record)) {
      finish(live.record);
    } else if (isCheckpointDue(checkpoint, live.record)) {
      store.set(checkpointAtom, live.record);
    }
  }

  function pause() {
    endIfStale();
    const live = current();
    if (live?.record.state === "running") {
      save(pauseSession(live, thisMoment()));
      sensing.pause(onTick);
      offerInPause.start((live.missed.offer?.leftSec ?? 0) * 1000);
    }
  }

  function dropOfferIfPaused() {
    const live = current();
    if (live?.record.state === "paused") {
      store.set(liveSessionAtom, { ...live, missed: NOTHING_MISSED });
    }
  }

  /** Rejects, and stays paused, if the sensors do not start. */
  async function resume() {
    endIfStale();
    const live = current();
    if (live?.record.state !== "paused") {
      return;
    }
    save(resumeSession(live, thisMoment()));
    try {
      await sensing.resume(onTick, secondsLeft(live.record));
    } catch (error) {
      pause();
      throw error;
    }
  }

  function end() {
    endIfStale();
    const live = current();
    if (live) {
      // One that the question held back would open under the finger.
      reminders.withdraw();
      finish(endEarly(live, thisMoment()));
    }
  }

  function endIfStale() {
    const live = current();
    const closed = live && closeIfStale(live, device.now());
    if (closed) {
      finish(closed);
    } else if (live) {
      watchOver(live);
    }
  }

  /** A checkpoint that is read from storage belongs to a process that died. */
  function endOrphan() {
    const orphan = store.get(checkpointAtom);
    if (orphan) {
      finish(closeOrphan(orphan, Date.now()));
    }
  }

  function save(live: LiveSession) {
    store.set(liveSessionAtom, live);
    store.set(checkpointAtom, live.record);
    watchOver(live);
  }

  function watchOver(live: LiveSession) {
    watchdog.start(msUntilStale(live, device.now()));
  }

  function finish(record: PastSession) {
    store.set(moveToHistoryAtom, record);
    discard();
  }

  function discard() {
    store.set(liveSessionAtom, null);
    watchdog.cancel();
    sensing.release(onTick);
  }

  return { start, pause, resume, end, endOrphan, discard };
}
