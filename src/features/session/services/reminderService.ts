import { eventsAtom } from "../../../atoms/historyAtoms";
import {
  lastAnsweredAtom,
  waitingReminderAtom,
} from "../../../atoms/reminderAtoms";
import { settingsAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/store";
import type { Timeouts } from "../../../core/platform/timeouts";
import type { Watch } from "../../../core/platform/types";
import { withEvent } from "../../../core/storage/retention";
import {
  type Answer,
  REMINDER_LIFETIME_MS,
  type ReminderEvent,
} from "../../../models/ReminderEvent";
import type { Session } from "../../../models/Session";
import type { Match } from "../logic/wrist";
import type { Alerter } from "./alerter";
import type { LearningService } from "./learningService";

interface Dependencies {
  store: Store;
  watch: Watch;
  alerter: Alerter;
  learning: LearningService;
  timeouts: Timeouts;
}

export type ReminderService = ReturnType<typeof createReminderService>;

/** Looks after a reminder from the second it fires until it is answered or goes. */
export function createReminderService({
  store,
  watch: { notifier, device },
  alerter,
  learning,
  timeouts,
}: Dependencies) {
  const expiry = timeouts.create(withdraw);

  function raise(session: Session, match: Match, inFront: boolean) {
    if (store.get(waitingReminderAtom)) {
      withdraw();
    }
    const event: ReminderEvent = {
      id: device.randomUuid(),
      sessionId: session.id,
      templateId: match.template.id,
      at: session.lastActiveAt,
      feedback: "none",
      answered: false,
    };
    alerter.deliver(event.id, store.get(settingsAtom).alertStyle, inFront);
    learning.noteReminder(event.id, match.direction);
    store.set(eventsAtom, (events) => withEvent(events, event));
    store.set(waitingReminderAtom, event);
    expiry.start(REMINDER_LIFETIME_MS);
  }

  /** The overlay and the notification both call this; the first call counts. */
  function answer(id: string, given: Answer) {
    const waiting = store.get(waitingReminderAtom);
    // After a cold start nothing waits, but the notification is still up.
    if (!waiting || waiting.id === id) {
      withdraw();
    }
    const event = store.get(eventsAtom).find((stored) => stored.id === id);
    if (event && !event.answered) {
      learning.takeAnswer(event, given);
      store.set(lastAnsweredAtom, id);
    }
  }

  function withdraw() {
    expiry.cancel();
    store.set(waitingReminderAtom, null);
    notifier.cancel();
  }

  return { raise, answer, withdraw };
}
