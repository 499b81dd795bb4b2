import type { MotionWindow } from "../../models/MotionWindow";

/** A sensor hub may hold samples back for this long, and then deliver them all. */
export const LONGEST_BURST_SEC = 10;

/** A burst can just miss its tick, and end partway through a second. */
const LEEWAY_SEC = 2;
const MAX_OWED_SEC = LONGEST_BURST_SEC + LEEWAY_SEC;

/** A second that lacks only this much of its end is taken, so that jitter delays none. */
const JITTER_MS = 200;

const WINDOWS_PER_SEC = 10;

/** At 10 Hz, how long the first window waits for its samples. */
const FIRST_WINDOW_MS = 500;

/** Pairs seconds that have elapsed with seconds of sensor time, which can come later. */
export interface Backlog {
  /** Elapsed seconds whose windows have not come yet. */
  owedSec: number;
  /** The sensor time, in ms, at which the last second taken ended. */
  takenTo: number;
  /** The windows that have come and not been taken. */
  windows: MotionWindow[];
  /** How many seconds the last delivery held, and how long ago it came. */
  burstSec: number;
  quietSec: number;
}

export const NO_BACKLOG: Backlog = {
  owedSec: 0,
  takenTo: -Infinity,
  windows: [],
  burstSec: 0,
  quietSec: 0,
};

/**
 * Adds a tick's elapsed seconds and windows, and takes the seconds that can be
 * judged now: oldest first, each as its windows. One with none was silent.
 */
export function takeSeconds(
  before: Backlog,
  dueSec: number,
  arrived: MotionWindow[],
) {
  const backlog = receive(before, dueSec, arrived);
  const seconds: MotionWindow[][] = [];
  let { owedSec, takenTo, windows } = backlog;

  while (owedSec > 0) {
    const end = takenTo + 1000;
    if (!reaches(windows, end) && owedSec <= MAX_OWED_SEC) {
      break;
    }
    const second = windows.filter(({ t }) => t <= end);
    seconds.push(reaches(second, end) ? second : []);
    windows = windows.filter(({ t }) => t > end);
    takenTo = end;
    owedSec -= 1;
  }
  return { backlog: { ...backlog, owedSec, takenTo, windows }, seconds };
}

/** How far off the pairing can be, in seconds. Only bursts blur it. */
export function leewayOf({ burstSec }: Backlog): number {
  return Math.round(burstSec) > 1 ? LEEWAY_SEC : 0;
}

/** Whether the next delivery is late, going by the length of the last. */
export function isOverdue(backlog: Backlog): boolean {
  return backlog.quietSec >= backlog.burstSec + leewayOf(backlog);
}

export function hasStopped({ quietSec }: Backlog): boolean {
  return quietSec > LONGEST_BURST_SEC;
}

function reaches(windows: MotionWindow[], endMs: number): boolean {
  return windows.some(({ t }) => t >= endMs - JITTER_MS);
}

function receive(
  before: Backlog,
  dueSec: number,
  arrived: MotionWindow[],
): Backlog {
  const owedSec = before.owedSec + dueSec;
  const [oldest, newest] = [arrived[0], arrived.at(-1)];
  if (!oldest || !newest) {
    return { ...before, owedSec, quietSec: before.quietSec + dueSec };
  }
  const hasFallenBehind = oldest.t <= before.takenTo - JITTER_MS;
  const hasRunAhead =
    newest.t >= before.takenTo + (owedSec + LEEWAY_SEC) * 1000;
  const takenTo =
    hasFallenBehind || hasRunAhead
      ? lineUp(oldest.t, newest.t, owedSec)
      : before.takenTo;
  return {
    owedSec,
    takenTo,
    windows: [...before.windows, ...arrived].filter(
      ({ t }) => t > takenTo - JITTER_MS && t <= newest.t,
    ),
    burstSec: arrived.length / WINDOWS_PER_SEC,
    quietSec: 0,
  };
}

/** Sensor time has its own origin, and can jump. Says where the owed seconds begin. */
function lineUp(oldestMs: number, newestMs: number, owedSec: number): number {
  const ifFresh = newestMs - owedSec * 1000;
  const ifGapless = oldestMs - FIRST_WINDOW_MS - JITTER_MS;
  // A burst can be up to a second old when its tick comes. That is no gap.
  return ifGapless - ifFresh < 1000 ? Math.max(ifFresh, ifGapless) : ifFresh;
}
