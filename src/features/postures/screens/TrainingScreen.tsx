import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { MessageScreen } from "../../../ui/MessageScreen";
import { trainingAtom } from "../atoms";
import { CaptureProgress } from "../components/CaptureProgress";
import { TrainingIntro } from "../components/TrainingIntro";

export function TrainingScreen({ navigation, route }: ScreenProps<"Training">) {
  const { t } = useTranslation();
  const { training } = useServices();
  const capture = useAtomValue(trainingAtom)?.capture;
  const { slot } = route.params;

  // Not on unmount: Android may destroy the activity while the capture runs.
  useEffect(
    () => navigation.addListener("beforeRemove", training.discard),
    [navigation, training],
  );

  function start() {
    training.start(slot).catch(() => navigation.navigate("SensorsFailed"));
  }

  function save() {
    const saved = training.save();
    if (saved) {
      navigation.popTo("Postures", {
        nearDuplicateId: saved.nearDuplicate ? saved.id : undefined,
      });
    }
  }

  switch (capture?.phase) {
    case undefined:
      return <TrainingIntro slot={slot} onStart={start} />;
    case "running":
      return <CaptureProgress slot={slot} elapsedSec={capture.elapsedSec} />;
    case "captured":
      return (
        <MessageScreen
          icon="check"
          iconColor="success"
          title={t("training.captured")}
        >
          <Button label={t("training.save")} onPress={save} />
          <Button
            label={t("common.retry")}
            tone="neutral"
            shape="edge"
            onPress={start}
          />
        </MessageScreen>
      );
    case "rejected":
      return (
        <MessageScreen
          icon={capture.reason === "tooMuchMovement" ? "waves" : "sensorOff"}
          iconColor="error"
          title={t(`training.${capture.reason}`)}
        >
          <Button label={t("common.retry")} shape="edge" onPress={start} />
        </MessageScreen>
      );
  }
}
