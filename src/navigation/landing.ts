import type { NavigationContainerRef } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";

import { hasLiveSessionAtom, pastSessionsAtom } from "../atoms/historyAtoms";
import { lastAnsweredAtom } from "../atoms/reminderAtoms";
import { settingsAtom } from "../atoms/settingsAtoms";
import type { Store } from "../atoms/store";
import { trainingAtom } from "../features/postures/atoms";
import type { Slot } from "../models/Slot";
import type { Routes } from "./types";

/** With a fixed key, a screen that is already on the stack stays mounted. */
function route<Name extends keyof Routes>(name: Name, params?: Routes[Name]) {
  return { key: name, name, params };
}

const sessionStack = () => ({ routes: [route("Home"), route("Session")] });

const summaryStack = (sessionId: string) => ({
  routes: [route("Home"), route("Summary", { sessionId })],
});

const trainingStack = (slot: Slot) => ({
  routes: [route("Home"), route("Postures"), route("Training", { slot })],
});

/** A pose stays put while the wearer chooses, even if the plan ends meanwhile. */
const isAddingPose = ({ name }: { name: string }) =>
  name === "MissedPose" || name === "ReplaceTemplate";

const unseenSummaryIdAtom = atom((get) => {
  const last = get(pastSessionsAtom).at(-1);
  const canShow =
    get(settingsAtom).disclaimerAccepted && !get(hasLiveSessionAtom);
  return canShow && last && !last.summarySeen ? last.id : null;
});

/** Where a new activity opens: on whatever an earlier one left unfinished. */
export function firstStack({ get }: Store) {
  const training = get(trainingAtom);
  const summaryId = get(unseenSummaryIdAtom);
  if (get(hasLiveSessionAtom)) {
    return sessionStack();
  }
  if (training) {
    return trainingStack(training.slot);
  }
  return summaryId ? summaryStack(summaryId) : undefined;
}

/** The three steps that a session takes by itself. Each waits until the wearer looks. */
export function useFollowSession(navigation: NavigationContainerRef<Routes>) {
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const summaryId = useAtomValue(unseenSummaryIdAtom);
  const answeredId = useAtomValue(lastAnsweredAtom);

  useEffect(
    function sessionBegan() {
      if (hasLiveSession) {
        navigation.reset(sessionStack());
      }
    },
    [hasLiveSession, navigation],
  );

  useEffect(
    function sessionEnded() {
      if (summaryId) {
        const open =
          navigation.getRootState()?.routes.filter(isAddingPose) ?? [];
        navigation.reset({
          routes: [
            ...summaryStack(summaryId).routes,
            ...open.map(({ key, name, params }) => ({ key, name, params })),
          ],
        });
      }
    },
    [summaryId, navigation],
  );

  useEffect(
    function reminderAnswered() {
      if (answeredId && hasLiveSession) {
        navigation.reset(sessionStack());
      }
    },
    [answeredId, hasLiveSession, navigation],
  );
}
