import { createNanoEvents } from "nanoevents";

import type { Notifier, ReminderDetails } from "../src/core/platform/types";
import type { Answer } from "../src/models/ReminderEvent";
import { FakePermissionGate } from "./permission.fake";

type Notification = ReminderDetails & { title: string; body: string };

export class FakeNotifier extends FakePermissionGate implements Notifier {
  private events = createNanoEvents();
  calls: Notification[] = [];
  showing: Notification | null = null;
  behaviour: "works" | "fails" | "hangs" = "works";

  async show(title: string, body: string, reminder: ReminderDetails) {
    const notification = { title, body, ...reminder };
    this.calls.push(notification);
    if (this.behaviour === "fails") {
      throw new Error("The notification was not shown.");
    }
    if (this.behaviour === "hangs") {
      await new Promise(() => {});
    }
    this.showing = notification;
  }

  cancel() {
    this.showing = null;
  }

  /** The wearer taps one of a notification's buttons. */
  answer(reminderId: string, answer: Answer) {
    this.events.emit("answer", reminderId, answer);
  }

  onAnswer(listener: (reminderId: string, answer: Answer) => void) {
    return this.events.on("answer", listener);
  }
}
