import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import { Button } from "../../../ui/Button";
import { ButtonRow } from "../../../ui/ButtonRow";

interface Props {
  isPaused: boolean;
  canResume: boolean;
}

export function SessionControls({ isPaused, canResume }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const resume = () =>
    session.resume().catch(() => navigation.navigate("SensorsFailed"));

  return (
    <ButtonRow atFoot>
      {isPaused ? (
        <Button
          shape="compact"
          icon="play"
          label={t("session.resume")}
          disabled={!canResume}
          onPress={resume}
        />
      ) : (
        <Button
          shape="compact"
          tone="neutral"
          icon="pause"
          label={t("session.pause")}
          onPress={session.pause}
        />
      )}
      <Button
        shape="compact"
        tone="neutral"
        icon="stop"
        label={t("session.end")}
        onPress={() => navigation.navigate("EndSession")}
      />
    </ButtonRow>
  );
}
