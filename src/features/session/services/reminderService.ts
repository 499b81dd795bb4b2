import { giveFeedbackAtom } from "../../../atoms/feedbackAtoms";
import { eventsAtom } from "../../../atoms/historyAtoms";
import { settingsAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/store";
import type { Tick, Watch } from "../../../core/platform/types";
import { withEvent } from "../../../core/storage/retention";
import type { Answer, ReminderEvent } from "../../../models/ReminderEvent";
import { lastAnsweredAtom, waitingReminderAtom } from "../atoms";
import type { Alerter } from "./alerter";

const REMINDER_LIFETIME_MS = 5 * 60_000;

export type ReminderService = ReturnType<typeof createReminderService>;

/** Looks after a reminder from the second it fires until it is answered or goes. */
export function createReminderService(
  store: Store,
  { notifier, device }: Watch,
  alerter: Alerter,
) {
  let delivering = Promise.resolve();

  function raise(cause: Omit<ReminderEvent, "id" | "feedback">, tick: Tick) {
    if (store.get(waitingReminderAtom)) {
      withdraw();
    }
    const id = device.randomUuid();
    const reminder = { id, expires: tick.now + REMINDER_LIFETIME_MS };
    delivering = alerter.deliver(
      reminder,
      store.get(settingsAtom).alertStyle,
      tick,
    );
    store.set(eventsAtom, (events) =>
      withEvent(events, { id, ...cause, feedback: "none" }),
    );
    store.set(waitingReminderAtom, reminder);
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
    store.set(waitingReminderAtom, null);
    notifier.cancel();
  }

  function withdrawIfExpired(now: number) {
    const waiting = store.get(waitingReminderAtom);
    if (waiting && now >= waiting.expires) {
      withdraw();
    }
  }

  return {
    raise,
    answer,
    withdraw,
    withdrawIfExpired,
    settled: () => delivering,
  };
}
