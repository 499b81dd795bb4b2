import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accessAtoms } from "../../../atoms/accessAtoms";
import { hasLiveSessionAtom } from "../../../atoms/historyAtoms";
import { useServices } from "../../../atoms/servicesAtom";
import {
  roundsInEffectAtom,
  thresholdInEffectAtom,
} from "../../../atoms/settingsAtoms";
import { templatesAtom } from "../../../atoms/templateAtoms";
import { Button } from "../../../ui/Button";
import { useDurationFormat } from "../../../ui/durations";

/** The way into a session, with its threshold and plan. */
export function StartSession() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access, session } = useServices();
  const duration = useDurationFormat();
  const isTrained = useAtomValue(templatesAtom).length > 0;
  const hasMotion = useAtomValue(accessAtoms.motion) === "granted";
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const thresholdSec = useAtomValue(thresholdInEffectAtom);
  const rounds = useAtomValue(roundsInEffectAtom);
  const plan = `${duration(thresholdSec)} · ${t("common.rounds", { count: rounds })}`;

  async function start() {
    await access.ask("notifications");
    await session.start().catch(() => navigation.navigate("SensorsFailed"));
  }

  if (hasLiveSession) {
    return (
      <Button
        tone="reminder"
        label={t("home.backToSession")}
        detail={plan}
        onPress={() => navigation.navigate("Session")}
      />
    );
  }
  return (
    <Button
      label={t("home.start")}
      detail={plan}
      disabled={!isTrained || !hasMotion}
      onPress={start}
    />
  );
}
