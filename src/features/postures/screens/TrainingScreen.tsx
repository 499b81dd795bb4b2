import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import { slotKey } from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { AccessOff, OpenSystemSettings } from "../../../ui/AccessOff";
import { Button } from "../../../ui/Button";
import { ListScreen } from "../../../ui/ListScreen";
import { MessageScreen } from "../../../ui/MessageScreen";
import { useAskForAccess } from "../../../ui/useAskForAccess";
import { trainingAtom } from "../atoms";
import { CaptureProgress } from "../components/CaptureProgress";
import { TrainingIntro } from "../components/TrainingIntro";

const REJECTION_ICONS = {
  tooMuchMovement: "waves",
  tooLittleData: "sensorOff",
  offWrist: "watch",
} as const;

export function TrainingScreen({ navigation, route }: ScreenProps<"Training">) {
  const { t } = useTranslation();
  const { training } = useServices();
  const capture = useAtomValue(trainingAtom)?.capture;
  const motion = useAskForAccess("motion");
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
        savedIn: slot,
        outcome: saved.nearDuplicate ? "nearDuplicate" : undefined,
      });
    }
  }

  if (motion === "denied") {
    return (
      <ListScreen title={t(`slots.${slotKey(slot)}`)}>
        {capture?.phase === "captured" && (
          <Button label={t("training.save")} onPress={save} />
        )}
        <AccessOff kind="motion" />
        <OpenSystemSettings />
        <Button
          disabled
          label={capture ? t("common.retry") : t("training.start")}
          onPress={start}
        />
      </ListScreen>
    );
  }
  switch (capture?.phase) {
    case undefined:
      return (
        <TrainingIntro
          slot={slot}
          canStart={motion === "granted"}
          onStart={start}
        />
      );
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
          icon={REJECTION_ICONS[capture.reason]}
          iconColor="error"
          title={t(`training.${capture.reason}`)}
        >
          <Button label={t("common.retry")} shape="edge" onPress={start} />
        </MessageScreen>
      );
  }
}
