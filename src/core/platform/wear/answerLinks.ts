import type { Linking } from "react-native";

import { type Answer, ANSWERS } from "../../../models/ReminderEvent";
import type { Device } from "../types";

const ANSWER_URL = /^sidelong:\/\/reminder\/([^/]+)\/([^/]+)$/;

export type Links = Pick<Linking, "addEventListener" | "getInitialURL">;

/** Android merges intents that differ only in extras, so the URL says it all. */
export function answerUrl(reminderId: string, answer: Answer): string {
  return `sidelong://reminder/${reminderId}/${answer}`;
}

/** Hears the notification's buttons, whatever state they find the app in. */
export function onAnswerLink(
  linking: Links,
  device: Device,
  listener: (reminderId: string, answer: Answer) => void,
) {
  let lastInitialUrl: string | null = null;

  function open(url: string) {
    const [, reminderId, name] = ANSWER_URL.exec(url) ?? [];
    const answer = ANSWERS.find((known) => known === name);
    if (reminderId && answer) {
      listener(reminderId, answer);
    }
  }

  async function openInitialUrl() {
    const url = await linking.getInitialURL();
    if (url && url !== lastInitialUrl) {
      lastInitialUrl = url;
      open(url);
    }
  }

  const urlEvents = linking.addEventListener("url", ({ url }) => open(url));
  // A button that starts a new activity in a living process sends no URL event.
  const stopRereading = device.onReturn(openInitialUrl);
  openInitialUrl();
  return () => {
    urlEvents.remove();
    stopRereading();
  };
}
