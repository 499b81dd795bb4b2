import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { clockAtom } from "../../../atoms/clockAtom";
import { overlayAtom } from "../../../atoms/reminderAtoms";
import { useServices } from "../../../atoms/servicesAtom";
import { ReminderOverlay } from "./ReminderOverlay";

/** From this age on, a reminder says when it came. */
const OLD_MS = 60_000;

/** Lays a waiting reminder over whichever screen is open. */
export function ReminderLayer({ children }: PropsWithChildren) {
  const { reminders } = useServices();
  const reminder = useAtomValue(overlayAtom);
  const clock = useAtomValue(clockAtom);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={reminder !== null}
        style={styles.screens}
      >
        {children}
      </View>
      {reminder && (
        <ReminderOverlay
          at={new Date(reminder.at)}
          isOld={clock - Date.parse(reminder.at) >= OLD_MS}
          onAnswer={(answer) => reminders.answer(reminder.id, answer)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
