import { atom } from "jotai";

import {
  shownHasLiveSessionAtom,
  shownPastSessionsAtom,
} from "../atoms/historyAtoms";
import { settingsAtom } from "../atoms/settingsAtoms";
import { loadStatusAtom } from "../atoms/storageStatusAtoms";
import { trainingAtom } from "../features/postures/atoms";
import { lastAnsweredAtom } from "../features/session/atoms";
import type { Routes } from "./types";

/** With a fixed key, a screen that is already on the stack stays mounted. */
function route<Name extends keyof Routes>(name: Name, params?: Routes[Name]) {
  return { key: name, name, params };
}

const acceptedAtom = atom((get) => get(settingsAtom).disclaimerAccepted);

const unseenSummaryAtom = atom((get) => {
  const last = get(shownPastSessionsAtom).at(-1);
  return last && !last.summarySeen ? last.id : null;
});

/** The stack that the app's state calls for. The navigator follows each change. */
export const landingAtom = atom((get) => {
  if (get(loadStatusAtom) === "failed") {
    return [route("LoadFailed")];
  }
  if (!get(acceptedAtom)) {
    return [route("Notice")];
  }
  // Answering a reminder returns the wearer to the session, wherever they were.
  get(lastAnsweredAtom);
  if (get(shownHasLiveSessionAtom)) {
    return [route("Home"), route("Session")];
  }
  const sessionId = get(unseenSummaryAtom);
  return sessionId
    ? [route("Home"), route("Summary", { sessionId })]
    : [route("Home")];
});

/** A new activity also finds the capture that an earlier one began. */
export const firstStackAtom = atom((get) => {
  const training = get(trainingAtom);
  return training
    ? [
        route("Home"),
        route("Postures"),
        route("Training", { slot: training.slot }),
      ]
    : get(landingAtom);
});
