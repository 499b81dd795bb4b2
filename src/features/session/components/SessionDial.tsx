import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { accessAtoms } from "../../../atoms/accessAtoms";
import { perPlannedRound } from "../../../models/sessionStats";
import { AccessOff } from "../../../ui/AccessOff";
import { Button } from "../../../ui/Button";
import { ButtonRow } from "../../../ui/ButtonRow";
import { FixedScreen } from "../../../ui/FixedScreen";
import { ListScreen } from "../../../ui/ListScreen";
import { ProgressRing } from "../../../ui/ProgressRing";
import { Segments } from "../../../ui/Segments";
import { spacing } from "../../../ui/spacing";
import { useScreenShape } from "../../../ui/useScreenShape";
import { liveSessionAtom } from "../atoms";
import { MatchMeter } from "./MatchMeter";
import { RoundClock } from "./RoundClock";

interface Props {
  onPause: () => void;
  onResume: () => void;
  onEnd: () => void;
}

export function SessionDial({ onPause, onResume, onEnd }: Props) {
  const { t } = useTranslation();
  const { isRound } = useScreenShape();
  const live = useAtomValue(liveSessionAtom);
  const hasMotion = useAtomValue(accessAtoms.motion) === "granted";
  if (!live) {
    return null;
  }

  const { state, roundTargetSec } = live.record;
  const plan = perPlannedRound(live.record, "elapsedSec").map(
    (seconds) => seconds / roundTargetSec,
  );
  const controls = (
    <ButtonRow>
      {state === "paused" ? (
        <Button
          shape="compact"
          icon="play"
          label={t("session.resume")}
          disabled={!hasMotion}
          onPress={onResume}
        />
      ) : (
        <Button
          shape="compact"
          tone="neutral"
          icon="pause"
          label={t("session.pause")}
          onPress={onPause}
        />
      )}
      <Button
        shape="compact"
        tone="neutral"
        icon="stop"
        label={t("session.end")}
        onPress={onEnd}
      />
    </ButtonRow>
  );

  if (!hasMotion) {
    return (
      <ListScreen title={t("appName")}>
        <AccessOff kind="motion" />
        {controls}
      </ListScreen>
    );
  }
  return (
    <>
      {isRound && <ProgressRing arcs={plan} thickness={3} />}
      <FixedScreen>
        {isRound ? (
          <View style={styles.belowRing} />
        ) : (
          <Segments fills={plan} color="primary" />
        )}
        <RoundClock session={live.record} />
        <MatchMeter live={live} />
        <View style={[styles.controls, isRound && styles.insideRing]}>
          {controls}
        </View>
      </FixedScreen>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { width: "100%", paddingTop: spacing.sm },
  insideRing: { width: "74%", paddingBottom: spacing.md },
  belowRing: { height: spacing.sm },
});
