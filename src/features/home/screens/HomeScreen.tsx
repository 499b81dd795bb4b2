import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { hasLiveSessionAtom } from "../../../atoms/historyAtoms";
import { useServices } from "../../../atoms/servicesAtom";
import { templatesAtom } from "../../../atoms/templateAtoms";
import { inSlot, SLOTS } from "../../../models/Slot";
import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";
import { ListScreen } from "../../../ui/ListScreen";
import { Row } from "../../../ui/Row";
import { Segments } from "../../../ui/Segments";
import { UnsavedNote } from "../../../ui/UnsavedNote";
import { StartSession } from "../components/StartSession";

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation();
  const { access, session } = useServices();
  const hasLiveSession = useAtomValue(hasLiveSessionAtom);
  const templates = useAtomValue(templatesAtom);
  const trained = SLOTS.filter(
    (slot) => inSlot(templates, slot).length > 0,
  ).length;

  return (
    <ListScreen title={t("appName")}>
      <Segments
        color="success"
        fills={SLOTS.map((_, index) => (index < trained ? 1 : 0))}
      />
      <Caption>{t("home.trained", { trained, total: SLOTS.length })}</Caption>
      {hasLiveSession ? (
        <Button
          icon="target"
          tone="reminder"
          label={t("home.backToSession")}
          onPress={() => navigation.navigate("Session")}
        />
      ) : (
        <StartSession
          isTrained={trained > 0}
          onStart={() =>
            access
              .ask("notifications")
              .then(session.start)
              .catch(() => navigation.navigate("SensorsFailed"))
          }
        />
      )}
      <UnsavedNote />
      <Row
        icon="bed"
        title={t("postures.title")}
        highlighted={trained === 0}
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
