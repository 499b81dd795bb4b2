import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { SessionDial } from "../components/SessionDial";

export function SessionScreen({ navigation }: ScreenProps<"Session">) {
  const { session } = useServices();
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
