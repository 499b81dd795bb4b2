import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accessAtoms } from "../../../atoms/accessAtoms";
import { settingsAtom } from "../../../atoms/settingsAtoms";
import { AccessOff } from "../../../ui/AccessOff";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";

interface Props {
  isTrained: boolean;
  onStart: () => void;
}

/** The Start button, with the plan beneath it or the reason that it is off. */
export function StartSession({ isTrained, onStart }: Props) {
  const { t } = useTranslation();
  const { thresholdSec, rounds } = useAtomValue(settingsAtom);
  const hasMotion = useAtomValue(accessAtoms.motion) === "granted";
  const plan = [
    t("common.seconds", { value: thresholdSec }),
    t("common.rounds", { count: rounds }),
  ];

  return (
    <>
      <Button
        icon="play"
        label={t("home.start")}
        disabled={!isTrained || !hasMotion}
        onPress={onStart}
      />
      {!isTrained && <Caption color="tertiary">{t("home.trainFirst")}</Caption>}
      {/* Training asked for motion access, so by now its absence is a refusal. */}
      {isTrained && !hasMotion && <AccessOff kind="motion" />}
      {isTrained && hasMotion && <Caption>{plan.join(" · ")}</Caption>}
    </>
  );
}
