import { atom, useAtomValue } from "jotai";

import { waitingReminderAtom } from "../../src/atoms/reminderAtoms";
import { settingsAtom } from "../../src/atoms/settingsAtoms";
import { loadStatusAtom } from "../../src/atoms/storageStatusAtoms";
import type { Store } from "../../src/atoms/store";
import { templatesAtom } from "../../src/atoms/templateAtoms";
import { liveSessionAtom } from "../../src/features/session/atoms";
import { totalOf } from "../../src/models/sessionStats";

const nextStepAtom = atom((get) => {
  if (get(loadStatusAtom) === "failed") {
    return "Stop reads failing in the panel, then try again.";
  }
  if (!get(settingsAtom).disclaimerAccepted) {
    return "Scroll down on the watch and accept the notice.";
  }
  if (get(waitingReminderAtom)) {
    return "Answer the reminder. “False alarm” also hushes a wrist that is only Near Pose 1.";
  }
  const live = get(liveSessionAtom);
  if (live?.missed.offer) {
    return "Tap “Missed a pose?” and say how you lay. That pose then reminds too.";
  }
  if (live) {
    return totalOf(live.record, "reminders") === 0
      ? "A running session reminds a wrist that stays in a trained pose. Raise the speed to get there sooner."
      : "Now try a pose that it misses: choose Another pose, and wait 30 s.";
  }
  return get(templatesAtom).length === 0
    ? "Teach it a pose: tap “Train at least one posture”, pick one, then Start and Save."
    : "Start a session from the first screen.";
});

export function NextStep({ store }: { store: Store }) {
  return <p className="next-step">{useAtomValue(nextStepAtom, { store })}</p>;
}
