import type { NavigationContainerRef } from "@react-navigation/native";
import { useStore } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { usePanGesture } from "react-native-gesture-handler";

import { overlayAtom } from "../atoms/reminderAtoms";
import { useServices } from "../atoms/servicesAtom";
import type { Routes } from "./types";

/** Android's touch slop. Any later, and a list would claim a slanted swipe first. */
const SWIPE_BEGINS_DP = 8;
const SWIPE_COUNTS_DP = 40;

/** On Wear OS 6, one swipe may arrive both as our gesture and as the system's Back. */
const ECHO_MS = 500;

type Source = "swipe" | "button";

/** Sends the back button, and the swipe that it returns, to one action. */
export function useBackGesture(navigation: NavigationContainerRef<Routes>) {
  const { device, reminders } = useServices();
  const store = useStore();
  const last = useRef({ source: "button", now: -Infinity });

  const goBack = useCallback(
    (source: Source) => {
      const now = device.now();
      if (source !== last.current.source && now - last.current.now < ECHO_MS) {
        return;
      }
      last.current = { source, now };

      const reminder = store.get(overlayAtom);
      if (reminder) {
        reminders.answer(reminder.id, "dismiss");
      } else if (navigation.canGoBack()) {
        navigation.goBack();
      } else {
        device.leaveApp();
      }
    },
    [device, navigation, reminders, store],
  );

  useEffect(
    () => device.onBackButton(() => goBack("button")),
    [device, goBack],
  );

  return usePanGesture({
    testID: "swipe-back",
    activeOffsetX: SWIPE_BEGINS_DP,
    failOffsetY: [-SWIPE_BEGINS_DP, SWIPE_BEGINS_DP],
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && translationX >= SWIPE_COUNTS_DP) {
        goBack("swipe");
      }
    },
  });
}
