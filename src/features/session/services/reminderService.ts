import { giveFeedbackAtom } from "../../../atoms/feedbackAtoms";
import { eventsAtom } from "../../../atoms/historyAtoms";
import { settingsAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/store";
import type { Timeouts } from "../../../core/platform/timeouts";
import type { Tick, Watch } from "../../../core/platform/types";
import { withEvent } from "../../../core/storage/retention";
import {
  type Answer,
  REMINDER_LIFETIME_MS,
  type ReminderEvent,
} from "../../../models/ReminderEvent";
import { lastAnsweredAtom, waitingReminderAtom } from "../atoms";
import type { Alerter } from "./alerter";

export type ReminderService = ReturnType<typeof createReminderService>;

/** Looks after a reminder from the second it fires until it is answered or goes. */
export function createReminderService(
  store: Store,
  { notifier, device }: Watch,
  alerter: Alerter,
  timeouts: Timeouts,
) {
  const expiry = timeouts.create(withdraw);

  function raise(cause: Omit<ReminderEvent, "id" | "feedback">, tick: Tick) {
    if (store.get(waitingReminderAtom)) {
      withdraw();
    }
    const event: ReminderEvent = {
      id: device.randomUuid(),
      ...cause,
      feedback: "none",
    };
    alerter.deliver(event.id, store.get(settingsAtom).alertStyle, tick.inFront);
    store.set(eventsAtom, (events) => withEvent(events, event));
    store.set(waitingReminderAtom, event);
    expiry.start(REMINDER_LIFETIME_MS);
  }

  /** The overlay and the notification both call this; the first call counts. */
  function answer(id: string, given: Answer) {
    if (id === store.get(lastAnsweredAtom)) {
      return;
    }
    if (given !== "dismiss") {
      store.set(giveFeedbackAtom, id, given);
    }
    const waiting = store.get(waitingReminderAtom);
    // After a cold start nothing waits, but the notification is still up.
    if (!waiting || waiting.id === id) {
      withdraw();
    }
    store.set(lastAnsweredAtom, id);
  }

  function withdraw() {
    expiry.cancel();
    store.set(waitingReminderAtom, null);
    notifier.cancel();
  }

  return { raise, answer, withdraw };
}
