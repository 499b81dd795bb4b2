import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accessAtoms } from "../../../atoms/accessAtoms";
import { templatesAtom } from "../../../atoms/templateAtoms";
import { inSlot, SLOTS } from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { AccessOff, OpenSystemSettings } from "../../../ui/AccessOff";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";
import { Figure } from "../../../ui/Figure";
import { ListScreen } from "../../../ui/ListScreen";
import { Row } from "../../../ui/Row";
import { StartSession } from "../../session/components/StartSession";

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation();
  const templates = useAtomValue(templatesAtom);
  const trained = SLOTS.filter(
    (slot) => inSlot(templates, slot).length > 0,
  ).length;
  // Training asked for motion access, so by then its absence is a refusal.
  const isMotionOff =
    useAtomValue(accessAtoms.motion) !== "granted" && trained > 0;

  return (
    <ListScreen title={t("appName")}>
      <Caption>{t("home.trained", { trained, total: SLOTS.length })}</Caption>
      {trained === 0 && (
        <Button
          label={t("home.trainFirst")}
          onPress={() => navigation.navigate("Postures")}
        />
      )}
      <StartSession />
      {isMotionOff && <AccessOff kind="motion" />}
      {isMotionOff && <OpenSystemSettings />}
      <Row
        leading={<Figure size={24} />}
        title={t("postures.title")}
        detail={t("home.templates", { count: templates.length })}
        onPress={() => navigation.navigate("Postures")}
      />
      <Row
        icon="chart"
        title={t("history.title")}
        onPress={() => navigation.navigate("History")}
      />
      <Row
        icon="settings"
        title={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
      <Row
        icon="info"
        title={t("about.title")}
        onPress={() => navigation.navigate("About")}
      />
    </ListScreen>
  );
}
