import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../ui/Icon";
import { ProgressBar } from "../../../ui/ProgressBar";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { useScreenShape } from "../../../ui/useScreenShape";
import type { LiveSession } from "../logic/liveSession";
import { statusOf } from "../logic/status";

const LOOKS = {
  matching: { icon: "target", color: "tertiary" },
  moving: { icon: "waves", color: "primary" },
  noMatch: { icon: "circle", color: "onSurfaceVariant" },
  offWrist: { icon: "watch", color: "error" },
  reminded: { icon: "bellCheck", color: "success" },
  resting: { icon: "night", color: "primary" },
  paused: { icon: "pause", color: "onSurfaceVariant" },
} as const;

interface Props {
  live: LiveSession;
}

/** What the timer is doing, and how near the next reminder is. */
export function MatchMeter({ live }: Props) {
  const { record, timer } = live;
  const { t } = useTranslation();
  const { width, titleInset } = useScreenShape();
  const status = statusOf(live);
  const { icon, color } = LOOKS[status];
  const matched = timer.accumulatedSec;
  const threshold = record.thresholdSec;

  return (
    <>
      <View style={[styles.status, { paddingHorizontal: titleInset }]}>
        <Icon name={icon} color={color} size={16} />
        <Text variant="titleSmall" color={color} centered>
          {t(`session.status.${status}`)}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t("session.matchedTime")}
        aria-valuetext={t("session.matchedOf", { matched, threshold })}
      >
        <View style={styles.count}>
          {/* Already large; any larger would push Pause and End off the screen. */}
          <Text variant="displayMedium" allowFontScaling={false}>
            {matched}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {`/ ${t("common.seconds", { value: threshold })}`}
          </Text>
        </View>
        <ProgressBar
          fill={matched / threshold}
          color={color}
          width={width * 0.69}
          height={8}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
  count: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
