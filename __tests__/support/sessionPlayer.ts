import { applyTick } from "../../src/features/session/logic/applyTick";
import {
  pauseSession,
  resumeSession,
} from "../../src/features/session/logic/commands";
import { beginSession } from "../../src/features/session/logic/liveSession";
import { statusOf } from "../../src/features/session/logic/status";
import { totalOf } from "../../src/models/sessionStats";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";
import { makeTemplate, makeWindow, NOON, tilted, times } from "./builders";

/** A and B are the trained poses of two slots that lie far apart. */
export const A = makeWindow({ gravity: tilted(0) });
export const B = makeWindow({ gravity: tilted(1.5) });
export const UNTRAINED = makeWindow({ gravity: tilted(3) });
export const MOVING = makeWindow({ accelVariance: 0.5 });
export const NO_WINDOW = [];

const A_AND_B = [
  makeTemplate({ id: "a", gravityMean: A.gravity }),
  makeTemplate({ id: "b", side: "right", gravityMean: B.gravity }),
];

export const momentAt = (now) => ({
  now,
  at: new Date(Date.parse(NOON) + now).toISOString(),
});

export const leaning = (angle) => makeWindow({ gravity: tilted(angle) });

function secondOf(sensed, endMs) {
  const windows = Array.isArray(sensed) ? sensed : times(10, sensed);
  return windows.map((window, index) => ({
    ...window,
    t: endMs - (windows.length - index - 1) * 100,
  }));
}

/** Steps the pure session rules, with a 10 s threshold unless told otherwise. */
export function sessionPlayer({ templates = A_AND_B, ...settings } = {}) {
  const plan = { ...DEFAULT_SETTINGS, thresholdSec: 10, ...settings };
  const player = {
    now: 0,
    live: beginSession("session-1", plan, momentAt(0)),
    remindersAt: [],
    remindedOf: [],
    total: (stat) => totalOf(player.live.record, stat),

    status: () => statusOf(player.live),

    /** A tick that brings one second for each window or list of ten given. */
    burst(seconds, { afterMs = 1000, worn = true, inFront = true } = {}) {
      player.now += afterMs;
      const { now, at } = momentAt(player.now);
      const windows = seconds.flatMap((sensed, index) =>
        secondOf(sensed, now - (seconds.length - index - 1) * 1000),
      );
      const { live, remindOf } = applyTick(
        player.live,
        { now, worn, inFront, windows },
        { ...plan, templates, at },
      );
      player.live = live;
      for (const { template } of remindOf) {
        player.remindersAt.push(player.total("elapsedSec"));
        player.remindedOf.push(template.id);
      }
      return player;
    },

    tick: (sensed, options = {}) => player.burst([sensed], options),

    play(seconds, sensed, options = {}) {
      for (let second = 0; second < seconds; second++) {
        player.tick(sensed, options);
      }
      return player;
    },

    hush(angle) {
      player.live = { ...player.live, hushed: [tilted(angle)] };
      return player;
    },

    pause() {
      player.live = pauseSession(player.live, momentAt(player.now));
      return player;
    },

    resumeAfter(seconds) {
      player.now += seconds * 1000;
      player.live = resumeSession(player.live, momentAt(player.now));
      return player;
    },
  };
  return player;
}
