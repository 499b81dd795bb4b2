import { STANDARD_GRAVITY } from "../../src/core/motion/slices";

export const NOON = "2027-01-05T12:00:00.000Z";

export const times = (count, item) => Array.from({ length: count }, () => item);
export const numbered = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** The unit vector that leans `angle` radians away from face up. */
export const tilted = (angle) => [Math.sin(angle), 0, Math.cos(angle)];

export const makeSample = (t, overrides = {}) => ({
  sensor: "accelerometer",
  t,
  x: 0,
  y: 0,
  z: STANDARD_GRAVITY,
  ...overrides,
});

export const makeWindow = (overrides = {}) => ({
  t: 0,
  gravity: tilted(0),
  accelVariance: 0.001,
  rotationRate: 0.01,
  ...overrides,
});

export const makeTemplate = (overrides = {}) => ({
  id: "template-1",
  side: "left",
  hand: "left",
  gravityMean: tilted(0),
  gravitySpread: 0.02,
  matchThreshold: 0.93,
  sampleCount: 80,
  accurateCount: 0,
  falseCount: 0,
  createdAt: NOON,
  ...overrides,
});

export const makeRound = (overrides = {}) => ({
  index: 0,
  elapsedSec: 600,
  matchedSec: 90,
  reminders: 3,
  ...overrides,
});

export const makeSession = (overrides = {}) => ({
  id: "session-1",
  startedAt: NOON,
  endedAt: "2027-01-05T12:10:00.000Z",
  lastActiveAt: "2027-01-05T12:10:00.000Z",
  plannedRounds: 1,
  roundTargetSec: 600,
  thresholdSec: 30,
  state: "completed",
  rounds: [makeRound()],
  offWristSec: 0,
  silentSec: 0,
  restedSec: 0,
  pausedTooLong: false,
  summarySeen: true,
  ...overrides,
});

export const makeEvent = (overrides = {}) => ({
  id: "event-1",
  sessionId: "session-1",
  templateId: "template-1",
  at: NOON,
  feedback: "none",
  answered: false,
  ...overrides,
});
