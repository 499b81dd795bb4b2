import type { Wrist } from "./wrist";

// A sleeper is left alone: the timer rests when its reminders go unheeded.

const REMINDERS_BEFORE_REST = 5;
const MOTOR_SEC = 2;

/** "offWrist" is none, since a loose strap can report it of a sleeper. */
const SIGNS_OF_LIFE: Wrist["state"][] = ["moving", "unknown", "hushed"];

export interface Rest {
  /** Reminders since the last sign of life. */
  unheeded: number;
  /** Seconds to come in which the motor may be what the sensor feels. */
  shakenSec: number;
}

export const AWAKE: Rest = { unheeded: 0, shakenSec: 0 };

export function isResting({ unheeded }: Rest): boolean {
  return unheeded >= REMINDERS_BEFORE_REST;
}

export function signOfLife(rest: Rest): Rest {
  return { ...rest, unheeded: 0 };
}

export function watchForLife(rest: Rest, { state }: Wrist): Rest {
  if (rest.shakenSec > 0) {
    return { ...rest, shakenSec: rest.shakenSec - 1 };
  }
  return SIGNS_OF_LIFE.includes(state) ? signOfLife(rest) : rest;
}

/** When samples come in bursts, the motor runs `lateSec` after the reminder's second. */
export function countReminder({ unheeded }: Rest, lateSec: number): Rest {
  return { unheeded: unheeded + 1, shakenSec: lateSec + MOTOR_SEC };
}
