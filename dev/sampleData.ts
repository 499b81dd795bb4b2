import { add, directionOf } from "../src/core/motion/vector";
import {
  encodeRecords,
  type Entity,
  ENTITY_KEYS,
} from "../src/core/storage/format";
import { MAX_EVENTS, MAX_SESSIONS } from "../src/core/storage/retention";
import {
  DEFAULT_TUNING,
  type PostureTemplate,
} from "../src/models/PostureTemplate";
import type { ReminderEvent } from "../src/models/ReminderEvent";
import {
  type PastSession,
  ROUND_TARGET_SEC,
  type Session,
} from "../src/models/Session";
import { type Gap, totalOf } from "../src/models/sessionStats";
import { DEFAULT_SETTINGS } from "../src/models/Settings";
import { slotKey, SLOTS } from "../src/models/Slot";
import { tuneTemplate } from "../src/models/tuning";
import { WRISTS } from "./wrists";

const DAY_MS = 86_400_000;
const FEEDBACK = [
  "accurate",
  "none",
  "false",
  "accurate",
  "none",
  "none",
  "none",
] as const;

type Night = Pick<PastSession, "state" | "plannedRounds" | "thresholdSec"> & {
  matched: number[];
} & Partial<Record<Gap, number>>;

const USUAL_NIGHTS: Night[] = [
  {
    state: "completed",
    plannedRounds: 4,
    thresholdSec: 30,
    matched: [132, 74, 41, 12],
  },
  {
    state: "interrupted",
    plannedRounds: 3,
    thresholdSec: 30,
    matched: [64, 24],
    silentSec: 75,
  },
  {
    state: "completed",
    plannedRounds: 6,
    thresholdSec: 60,
    matched: [388, 402, 290, 246, 180, 104],
    restedSec: 410,
  },
  {
    state: "completed",
    plannedRounds: 3,
    thresholdSec: 30,
    matched: [0, 0, 0],
    offWristSec: 1620,
  },
  { state: "ended_early", plannedRounds: 1, thresholdSec: 30, matched: [37] },
];

const WORST_NIGHT: Night = {
  state: "completed",
  plannedRounds: 6,
  thresholdSec: 10,
  matched: Array(6).fill(240),
};

/** What storage holds, by key, when each entity has these records. */
export function storedAs(records: Partial<Record<Entity, unknown[]>>) {
  return Object.fromEntries(
    Object.entries(records).map(([entity, list]) => [
      ENTITY_KEYS[entity as Entity],
      encodeRecords(list),
    ]),
  );
}

/** Made-up stores: just past the notice, after two weeks, and at every limit. */
export const sampleStores = {
  empty: () => makeStore([0, 0, 0, 0], [], 0),
  usual: (nowMs?: number) => makeStore([2, 1, 0, 0], USUAL_NIGHTS, 14, nowMs),
  fullest: () => makeStore([5, 5, 5, 5], [WORST_NIGHT], MAX_SESSIONS),
};

function makeStore(
  templatesPerSlot: number[],
  nights: Night[],
  days: number,
  nowMs = Date.now(),
) {
  const templates = makeTemplates(
    templatesPerSlot,
    nowMs - (days + 5) * DAY_MS,
  );
  const sessions = Array.from({ length: days }, (_, daysAgo) =>
    makeSession(cycle(nights, daysAgo), daysAgo, nowMs),
  ).reverse();
  const events = sessions
    .flatMap((session) => makeEvents(session, templates))
    .slice(-MAX_EVENTS);

  return storedAs({
    settings: [{ ...DEFAULT_SETTINGS, disclaimerAccepted: true }],
    templates: templates.map((template) => tunedBy(events, template)),
    sessions,
    events,
  });
}

function makeTemplates(perSlot: number[], firstMs: number): PostureTemplate[] {
  return SLOTS.flatMap((slot, slotIndex) =>
    Array.from({ length: cycle(perSlot, slotIndex) }, (_, index) => ({
      id: crypto.randomUUID(),
      ...slot,
      ...DEFAULT_TUNING,
      gravityMean: directionOf(
        add(WRISTS[slotKey(slot)].gravity, [0, 0, index / 10]),
      )!,
      gravitySpread: 0.03,
      sampleCount: 80,
      createdAt: new Date(firstMs + index * DAY_MS).toISOString(),
    })),
  );
}

function makeSession(
  { matched, ...night }: Night,
  daysAgo: number,
  nowMs: number,
): Session {
  const startMs =
    nowMs - daysAgo * DAY_MS - (65 + ((daysAgo * 17) % 50)) * 60_000;
  const lastRoundSec = night.state === "completed" ? ROUND_TARGET_SEC : 200;
  const endedAt = new Date(
    startMs + ((matched.length - 1) * ROUND_TARGET_SEC + lastRoundSec) * 1000,
  ).toISOString();
  return {
    offWristSec: 0,
    silentSec: 0,
    restedSec: 0,
    pausedTooLong: false,
    ...night,
    id: crypto.randomUUID(),
    startedAt: new Date(startMs).toISOString(),
    endedAt,
    lastActiveAt: endedAt,
    roundTargetSec: ROUND_TARGET_SEC,
    summarySeen: true,
    rounds: matched.map((matchedSec, index) => ({
      index,
      matchedSec,
      elapsedSec:
        index === matched.length - 1 ? lastRoundSec : ROUND_TARGET_SEC,
      reminders: Math.floor(matchedSec / night.thresholdSec),
    })),
  };
}

function makeEvents(
  session: Session,
  templates: PostureTemplate[],
): ReminderEvent[] {
  return Array.from({ length: totalOf(session, "reminders") }, (_, index) => ({
    id: crypto.randomUUID(),
    sessionId: session.id,
    templateId: cycle(templates, index).id,
    at: session.startedAt,
    feedback: cycle(FEEDBACK, index),
    answered: cycle(FEEDBACK, index) !== "none",
  }));
}

function tunedBy(events: ReminderEvent[], template: PostureTemplate) {
  return events
    .flatMap(({ templateId, feedback }) =>
      templateId === template.id && feedback !== "none" ? [feedback] : [],
    )
    .reduce(tuneTemplate, template);
}

function cycle<T>(items: readonly T[], index: number): T {
  return items[index % items.length]!;
}
