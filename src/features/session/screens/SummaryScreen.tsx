import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { clockAtom } from "../../../atoms/clockAtom";
import {
  markSummarySeenAtom,
  pastSessionsAtom,
} from "../../../atoms/historyAtoms";
import { useServices } from "../../../atoms/servicesAtom";
import { gapsOf } from "../../../models/sessionStats";
import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { useDayAndTimeFormat } from "../../../ui/dateFormats";
import { useGapFormat } from "../../../ui/durations";
import { FixedScreen } from "../../../ui/FixedScreen";
import { Text } from "../../../ui/Text";
import { acknowledgementAtom } from "../atoms";
import { SummaryCounts } from "../components/SummaryCounts";
import { SummaryLead } from "../components/SummaryLead";
import { blindnessOf, remarksOn } from "../logic/summary";

/** An older Summary is headed by its date. */
const RECENT_MS = 3_600_000;

export function SummaryScreen({ navigation, route }: ScreenProps<"Summary">) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const describeGap = useGapFormat();
  const acknowledgement = useAtomValue(acknowledgementAtom);
  const clock = useAtomValue(clockAtom);
  const { sessionId } = route.params;
  const session = useAtomValue(pastSessionsAtom).find(
    ({ id }) => id === sessionId,
  );
  const markSeen = useSetAtom(markSummarySeenAtom);
  const { reminders } = useServices();

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        markSeen(sessionId);
        // A notification can outlive its process; it ends with its session's Summary.
        reminders.withdraw();
      }),
    [markSeen, navigation, reminders, sessionId],
  );

  if (!session) {
    return null;
  }
  const isRecent = clock - Date.parse(session.lastActiveAt) <= RECENT_MS;
  const heading = isRecent
    ? t(`summary.title.${session.state}`)
    : dayAndTime(session.startedAt);
  const blindness = blindnessOf(session);
  const gaps = gapsOf(session).filter((gap) => gap !== blindness?.gap);
  const notes = [
    ...gaps.map((gap) => describeGap(session, gap)),
    ...(gaps.includes("restedSec") ? [t("gaps.whyRested")] : []),
    ...remarksOn(session).map((remark) => t(`summary.${remark}`)),
  ];
  const done = (
    <Button
      shape="edge"
      label={t("summary.done")}
      onPress={() => navigation.popTo("Home")}
    />
  );

  return (
    <FixedScreen actions={done}>
      <Text
        role="heading"
        variant="labelMedium"
        centered
        fixedSize
        style={styles.title}
      >
        {acknowledgement ? t(`acknowledge.${acknowledgement.title}`) : heading}
      </Text>
      <SummaryLead
        session={session}
        compact={notes.length > 0 || blindness !== null}
      />
      {notes.map((note) => (
        <Text key={note} variant="bodySmall" color="primary" centered>
          {note}
        </Text>
      ))}
      <SummaryCounts session={session} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: "58%", paddingTop: 5, marginVertical: "auto" },
});
