import { atom, useAtomValue } from "jotai";

import { hasLiveSessionAtom } from "../../src/atoms/historyAtoms";
import { settingsAtom } from "../../src/atoms/settingsAtoms";
import type { Store } from "../../src/atoms/store";
import { templatesAtom } from "../../src/atoms/templateAtoms";

const nextStepAtom = atom((get) => {
  if (!get(settingsAtom).disclaimerAccepted) {
    return "Scroll down on the watch and accept the notice.";
  }
  if (get(hasLiveSessionAtom)) {
    return "Keep the wrist in a trained pose and a reminder comes. Choose ×10 to get there sooner.";
  }
  return get(templatesAtom).length === 0
    ? "Teach it a pose: open the first slot under the highlighted row, add a template and save it."
    : "Go back to the first screen and start a session.";
});

export function NextStep({ store }: { store: Store }) {
  return <p className="next-step">{useAtomValue(nextStepAtom, { store })}</p>;
}
