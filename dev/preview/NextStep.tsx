import { atom, useAtomValue } from "jotai";

import { settingsAtom } from "../../src/atoms/settingsAtoms";
import { loadStatusAtom } from "../../src/atoms/storageStatusAtoms";
import type { Store } from "../../src/atoms/store";
import { templatesAtom } from "../../src/atoms/templateAtoms";
import {
  liveSessionAtom,
  waitingReminderAtom,
} from "../../src/features/session/atoms";

const nextStepAtom = atom((get) => {
  if (get(loadStatusAtom) === "failed") {
    return "Stop reads failing in the panel, then try again.";
  }
  if (!get(settingsAtom).disclaimerAccepted) {
    return "Scroll down on the watch and accept the notice.";
  }
  if (get(waitingReminderAtom)) {
    return "Answer the reminder. That tunes the template.";
  }
  if (get(liveSessionAtom)) {
    return "A running session reminds a wrist that stays in a trained pose. Raise the speed to get there sooner.";
  }
  return get(templatesAtom).length === 0
    ? "Teach it a pose: open Postures, pick a slot, add a template and save it."
    : "Start a session from the first screen.";
});

export function NextStep({ store }: { store: Store }) {
  return <p className="next-step">{useAtomValue(nextStepAtom, { store })}</p>;
}
