import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { shownReminderAtom } from "../atoms";
import { SessionDial } from "../components/SessionDial";

export function SessionScreen({ navigation }: ScreenProps<"Session">) {
  const { session } = useServices();
  const isFocused = useIsFocused();
  const reminder = useAtomValue(shownReminderAtom);

  // The dial redraws every second, so it goes while anything covers it.
  if (!isFocused || reminder) {
    return null;
  }
  return (
    <SessionDial
      onPause={session.pause}
      onResume={() =>
        session.resume().catch(() => navigation.navigate("SensorsFailed"))
      }
      onEnd={() => navigation.navigate("EndSession")}
    />
  );
}
