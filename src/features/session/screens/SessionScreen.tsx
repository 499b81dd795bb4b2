import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accessAtoms } from "../../../atoms/accessAtoms";
import { AccessOff, OpenSystemSettings } from "../../../ui/AccessOff";
import { ListScreen } from "../../../ui/ListScreen";
import { liveSessionAtom } from "../atoms";
import { SessionControls } from "../components/SessionControls";
import { SessionDial } from "../components/SessionDial";

export function SessionScreen() {
  const { t } = useTranslation();
  const live = useAtomValue(liveSessionAtom);
  const hasMotion = useAtomValue(accessAtoms.motion) === "granted";
  if (!live) {
    return null;
  }

  const controls = (
    <SessionControls
      isPaused={live.record.state === "paused"}
      canResume={hasMotion}
    />
  );
  return hasMotion ? (
    <SessionDial live={live} controls={controls} />
  ) : (
    <ListScreen title={t("appName")}>
      <AccessOff kind="motion" />
      <OpenSystemSettings />
      {controls}
    </ListScreen>
  );
}
