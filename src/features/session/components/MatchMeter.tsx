import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDurationFormat } from "../../../ui/durations";
import { Icon } from "../../../ui/Icon";
import { ProgressBar } from "../../../ui/ProgressBar";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { TextLine } from "../../../ui/TextLine";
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
  /** Leaves out the count, to make room for something else. */
  slim: boolean;
}

/** What the timer is doing, and how near the next reminder is. */
export function MatchMeter({ live, slim }: Props) {
  const { t } = useTranslation();
  const duration = useDurationFormat();
  const { width } = useScreenShape();
  const status = statusOf(live);
  const { icon, color } = LOOKS[status];
  const matched = live.timer.accumulatedSec;
  const threshold = live.record.thresholdSec;

  return (
    <>
      <View style={styles.status}>
        <Icon name={icon} color={color} size={14} />
        <Text variant="labelLarge" color={color}>
          {t(`session.status.${status}`)}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t("session.matchedTime")}
        aria-valuetext={t("session.matchedOf", { matched, threshold })}
        style={slim ? styles.slim : styles.roomy}
      >
        {!slim && (
          <TextLine>
            <Text variant="displayMedium" fixedSize>
              {matched}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t("session.ofThreshold", { threshold: duration(threshold) })}
            </Text>
          </TextLine>
        )}
        <ProgressBar
          fill={matched / threshold}
          color={color}
          width={width * (slim ? 0.5 : 0.69)}
          height={slim ? 4 : 8}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 3 },
  slim: { flexGrow: 1, maxHeight: spacing.md, justifyContent: "center" },
  roomy: { flexGrow: 1, justifyContent: "center", paddingBottom: spacing.xs },
});
