import type { NavigationContainerRef } from "@react-navigation/native";
import { atom, useAtomValue, useStore } from "jotai";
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

/** Replaces the stack, beneath any question about a missed pose: that pose stays put. */
function landOn(
  navigation: NavigationContainerRef<Routes>,
  { routes }: { routes: { name: string }[] },
) {
  const questions = (navigation.getRootState()?.routes ?? [])
    .filter(({ name }) => name === "MissedPose" || name === "ReplaceTemplate")
    .map(({ key, name, params }) => ({ key, name, params }));
  navigation.reset({ routes: [...routes, ...questions] });
}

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
  const store = useStore();
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const summaryId = useAtomValue(unseenSummaryIdAtom);
  const answeredId = useAtomValue(lastAnsweredAtom);

  useEffect(
    function sessionBegan() {
      if (hasLiveSession) {
        landOn(navigation, sessionStack());
      }
    },
    [hasLiveSession, navigation],
  );

  useEffect(
    function sessionEnded() {
      if (summaryId) {
        landOn(navigation, summaryStack(summaryId));
      }
    },
    [summaryId, navigation],
  );

  useEffect(
    function reminderAnswered() {
      if (answeredId && store.get(hasLiveSessionAtom)) {
        landOn(navigation, sessionStack());
      }
    },
    [answeredId, navigation, store],
  );
}
