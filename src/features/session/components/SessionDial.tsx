import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { perPlannedRound } from "../../../models/sessionStats";
import { FixedScreen } from "../../../ui/FixedScreen";
import { ProgressRing } from "../../../ui/ProgressRing";
import { Segments } from "../../../ui/Segments";
import { TimeOfDay } from "../../../ui/TimeOfDay";
import { useScreenShape } from "../../../ui/useScreenShape";
import { acknowledgementAtom } from "../atoms";
import type { LiveSession } from "../logic/liveSession";
import { AcknowledgementLines } from "./AcknowledgementLines";
import { MatchMeter } from "./MatchMeter";
import { MissedPoseOffer } from "./MissedPoseOffer";
import { RoundClock } from "./RoundClock";

interface Props {
  live: LiveSession;
  controls: ReactNode;
}

export function SessionDial({ live, controls }: Props) {
  const { isRound } = useScreenShape();
  const acknowledgement = useAtomValue(acknowledgementAtom);
  const { record, missed } = live;
  const plan = perPlannedRound(record, "elapsedSec").map(
    (seconds) => (seconds ?? 0) / record.roundTargetSec,
  );
  const news = acknowledgement ? (
    <AcknowledgementLines {...acknowledgement} />
  ) : (
    missed.offer && <MissedPoseOffer offer={missed.offer} />
  );

  return (
    <>
      {isRound && <ProgressRing arcs={plan} thickness={3} />}
      <FixedScreen
        actions={
          <>
            {controls}
            {!isRound && <Segments fills={plan} />}
          </>
        }
      >
        <TimeOfDay />
        <RoundClock session={record} />
        <MatchMeter live={live} slim={news !== null} />
        {news && <View style={styles.news}>{news}</View>}
      </FixedScreen>
    </>
  );
}

const styles = StyleSheet.create({
  news: { flexGrow: 1, alignSelf: "stretch", justifyContent: "center" },
});
