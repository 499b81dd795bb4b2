import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import {
  roundsInEffectAtom,
  settingsAtom,
  thresholdInEffectAtom,
} from "../../../atoms/settingsAtoms";
import { ROUND_TARGET_SEC } from "../../../models/Session";
import { styleInEffect } from "../../../models/Settings";
import type { ScreenProps } from "../../../navigation/types";
import { AccessOff } from "../../../ui/AccessOff";
import { Caption } from "../../../ui/Caption";
import { useDurationFormat } from "../../../ui/durations";
import { InView } from "../../../ui/listLayout";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";
import { useAskForAccess } from "../../../ui/useAskForAccess";
import { useIsStored } from "../../../ui/useIsStored";
import { useShownOnce } from "../../../ui/useShownOnce";
import { QuietWhenAsleep } from "../components/QuietWhenAsleep";

export function SettingsScreen({ navigation, route }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { thresholdSec, rounds, alertStyle, locale } =
    useAtomValue(settingsAtom);
  const canNotify = useAskForAccess("notifications") !== "denied";
  const duration = useDurationFormat();
  const thresholdInEffect = useAtomValue(thresholdInEffectAtom);
  const roundsInEffect = useAtomValue(roundsInEffectAtom);
  const isReset = useIsStored(route.params?.outcome);
  useShownOnce(navigation);
  const [wasAlertTested, setAlertTested] = useState(false);
  const appliesNextTime = t("settings.nextSession");

  /** Makers differ in what Bedtime mode lets through, so the wearer can try it. */
  function testAlert() {
    haptics.pulse();
    setAlertTested(true);
  }

  return (
    <ListScreen title={t("settings.title")}>
      <Row
        icon="timer"
        title={t("settings.threshold")}
        detail={duration(thresholdSec)}
        footnote={
          thresholdSec === thresholdInEffect ? undefined : appliesNextTime
        }
        onPress={() => navigation.navigate("Threshold")}
      />
      <Row
        icon="repeat"
        title={t("settings.rounds")}
        detail={`${t("common.rounds", { count: rounds })} · ${duration(rounds * ROUND_TARGET_SEC)}`}
        footnote={rounds === roundsInEffect ? undefined : appliesNextTime}
        onPress={() => navigation.navigate("Rounds")}
      />
      <Row
        icon="vibrate"
        title={t("settings.alertStyle")}
        detail={t(
          `settings.alertStyles.${styleInEffect(alertStyle, canNotify)}`,
        )}
        onPress={() => navigation.navigate("AlertStyle")}
      />
      {!canNotify && <AccessOff kind="notifications" />}
      <Row
        icon="bellRing"
        title={t("settings.testAlert")}
        detail={t("settings.testAlertHint")}
        onPress={testAlert}
      />
      {wasAlertTested && <Note>{t("settings.testAlertHelp")}</Note>}
      <QuietWhenAsleep />
      <Caption>{t("settings.quietHelp")}</Caption>
      <Row
        icon="language"
        title={t("settings.language")}
        detail={t(`settings.locales.${locale}`)}
        onPress={() => navigation.navigate("Language")}
      />
      <Row
        icon="reset"
        title={t("settings.reset")}
        onPress={() => navigation.navigate("ResetModel")}
      />
      {isReset && (
        <InView>
          <Note icon="check" color="success">
            {t("settings.resetDone")}
          </Note>
        </InView>
      )}
      <Row
        destructive
        icon="delete"
        title={t("data.deleteAll")}
        onPress={() => navigation.navigate("DeleteAll")}
      />
    </ListScreen>
  );
}
