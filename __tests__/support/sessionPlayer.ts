import { applyTick } from "../../src/features/session/logic/applyTick";
import {
  beginSession,
  pauseSession,
  resumeSession,
} from "../../src/features/session/logic/liveSession";
import { totalOf } from "../../src/models/sessionStats";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";
import { makeTemplate, makeWindow, NOON, tilted } from "./builders";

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

/** Steps the pure session rules, with a 10 s threshold unless told otherwise. */
export function sessionPlayer({ templates = A_AND_B, ...settings } = {}) {
  const plan = { ...DEFAULT_SETTINGS, thresholdSec: 10, ...settings };
  const player = {
    now: 0,
    live: beginSession("session-1", plan, momentAt(0)),
    remindersAt: [],
    remindedOf: [],
    total: (stat) => totalOf(player.live.record, stat),

    tick(sensed, { afterMs = 1000, worn = true } = {}) {
      player.now += afterMs;
      const { now, at } = momentAt(player.now);
      const second = { now, worn, inFront: true, windows: [sensed].flat() };
      const { live, remindOf } = applyTick(player.live, second, templates, at);
      player.live = live;
      if (remindOf) {
        player.remindersAt.push(player.total("elapsedSec"));
        player.remindedOf.push(remindOf.id);
      }
      return player;
    },

    play(seconds, sensed, options = {}) {
      for (let second = 0; second < seconds; second++) {
        player.tick(sensed, options);
      }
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
