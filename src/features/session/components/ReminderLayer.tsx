import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../../atoms/servicesAtom";
import { useTimeout } from "../../../ui/useTimeout";
import { waitingReminderAtom } from "../atoms";
import { ReminderOverlay } from "./ReminderOverlay";

/** Lays a waiting reminder over whichever screen is open. */
export function ReminderLayer({ children }: PropsWithChildren) {
  const { device } = useServices();
  const { reminders } = useServices();
  const reminder = useAtomValue(waitingReminderAtom);

  // Ticks withdraw an old reminder, but none come once the session is over.
  const firesAt = reminder?.expires ?? 0;
  useTimeout(
    () => reminders.withdrawIfExpired(firesAt),
    reminder && firesAt - device.now(),
  );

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
