import {
  checkpointAtom,
  firstCheckpointAtom,
  moveToHistoryAtom,
} from "../../../atoms/historyAtoms";
import type { Persistence } from "../../../atoms/persistence";
import { settingsAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/store";
import { templatesAtom } from "../../../atoms/templateAtoms";
import type { Lease, Sensing } from "../../../core/platform/sensing";
import type { Device, SensedSecond } from "../../../core/platform/types";
import {
  isPast,
  type PastSession,
  ROUND_TARGET_SEC,
} from "../../../models/Session";
import { secondsLeft } from "../../../models/sessionStats";
import type { AccessService } from "../../access/services/accessService";
import { liveSessionAtom } from "../atoms";
import { applyTick } from "../logic/applyTick";
import { isCheckpoint } from "../logic/checkpoint";
import { closeIfStale } from "../logic/interruption";
import {
  beginSession,
  endEarly,
  type LiveSession,
  pauseSession,
  resumeSession,
} from "../logic/liveSession";
import type { ReminderService } from "./reminderService";

interface Dependencies {
  store: Store;
  device: Device;
  sensing: Sensing;
  access: AccessService;
  reminders: ReminderService;
  persistence: Persistence;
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
  access,
  reminders,
  persistence,
}: Dependencies) {
  /** Held from the tap on Start until the session is over. */
  let lease: Lease | null = null;

  const current = () => store.get(liveSessionAtom);
  const thisMoment = () => ({
    now: device.now(),
    at: new Date().toISOString(),
  });

  /** Rejects, and records no session, if the sensors do not start. */
  async function start() {
    if (lease || store.get(templatesAtom).length === 0) {
      return;
    }
    const starting = sensing.lease(onSecond);
    lease = starting;
    const settings = store.get(settingsAtom);
    try {
      await access.ask("notifications");
      await starting.run("running", settings.rounds * ROUND_TARGET_SEC);
    } catch (error) {
      discard();
      throw error;
    }
    // Delete all data may have come in between.
    if (lease === starting) {
      const live = beginSession(device.randomUuid(), settings, thisMoment());
      store.set(liveSessionAtom, live);
      store.set(firstCheckpointAtom, live.record);
    }
  }

  function onSecond(second: SensedSecond) {
    const before = current();
    if (!before) {
      return;
    }
    const at = new Date().toISOString();
    const { live, remindOf } = applyTick(
      before,
      second,
      store.get(templatesAtom),
      at,
    );
    if (remindOf) {
      reminders.raise(
        { sessionId: live.record.id, templateId: remindOf.id, at },
        second,
      );
    }
    reminders.withdrawIfExpired(second.now);
    if (isPast(live.record)) {
      finish(live.record);
    } else if (isCheckpoint(before.record, live.record)) {
      checkpoint(live);
    } else {
      store.set(liveSessionAtom, live);
    }
  }

  function pause() {
    endIfStale();
    const live = current();
    if (live?.record.state === "running") {
      checkpoint(pauseSession(live, thisMoment()));
      pauseWhenSettled();
    }
  }

  /** Rejects, and stays paused, if the sensors do not start. */
  async function resume() {
    endIfStale();
    const live = current();
    if (live?.record.state !== "paused") {
      return;
    }
    checkpoint(resumeSession(live, thisMoment()));
    try {
      await lease?.run("running", secondsLeft(live.record));
    } catch (error) {
      pause();
      throw error;
    }
  }

  function end() {
    endIfStale();
    const live = current();
    if (live) {
      finish(endEarly(live, thisMoment()));
    }
  }

  /** No tick comes to end a session that is paused, or whose service died. */
  function endIfStale() {
    const live = current();
    const closed = live && closeIfStale(live, device.now());
    if (closed) {
      finish(closed);
    }
  }

  /** Stops at once and saves nothing. */
  function discard() {
    store.set(liveSessionAtom, null);
    lease?.release();
    lease = null;
  }

  function checkpoint(live: LiveSession) {
    store.set(liveSessionAtom, live);
    store.set(checkpointAtom, live.record);
  }

  function finish(record: PastSession) {
    store.set(liveSessionAtom, null);
    store.set(moveToHistoryAtom, record);
    releaseWhenSettled();
  }

  // Without its wake lock the watch may sleep halfway through an alert or a write.
  const settled = () =>
    Promise.all([reminders.settled(), persistence.settled()]);

  async function releaseWhenSettled() {
    const ending = lease;
    lease = null;
    await settled();
    ending?.release();
  }

  async function pauseWhenSettled() {
    await settled();
    if (current()?.record.state === "paused") {
      lease?.pause();
    }
  }

  return { start, pause, resume, end, endIfStale, discard };
}
