import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../../atoms/servicesAtom";
import { waitingReminderAtom } from "../atoms";
import { ReminderOverlay } from "./ReminderOverlay";

/** Lays a waiting reminder over whichever screen is open. */
export function ReminderLayer({ children }: PropsWithChildren) {
  const { reminders } = useServices();
  const reminder = useAtomValue(waitingReminderAtom);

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
          onAnswer={(answer) => reminders.answer(reminder.id, answer)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
