import type { AppStateStatic, Linking } from "react-native";

import { type Answer, ANSWERS } from "../../../models/ReminderEvent";

const ANSWER_URL = /^sidelong:\/\/reminder\/([^/]+)\/([^/]+)$/;

export interface LinkModules {
  linking: Pick<Linking, "addEventListener" | "getInitialURL">;
  appState: Pick<AppStateStatic, "addEventListener">;
}

/** Android merges intents that differ only in extras, so the URL says it all. */
export function answerUrl(reminderId: string, answer: Answer): string {
  return `sidelong://reminder/${reminderId}/${answer}`;
}

/** Hears the notification's buttons, whatever state they find the app in. */
export function onAnswerLink(
  { linking, appState }: LinkModules,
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

  const subscriptions = [
    linking.addEventListener("url", ({ url }) => open(url)),
    // A button that starts a new activity in a living process sends no URL event.
    appState.addEventListener("change", (state) => {
      if (state === "active") {
        openInitialUrl();
      }
    }),
  ];
  openInitialUrl();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
