import { useTranslation } from "react-i18next";

import type { Session } from "../../../models/Session";
import { roundsCompleted, totalOf } from "../../../models/sessionStats";
import { roughly, useDurationFormat } from "../../../ui/durations";
import { Text } from "../../../ui/Text";
import { TextLine } from "../../../ui/TextLine";
import type { TextVariant } from "../../../ui/theme";
import { blindnessOf } from "../logic/summary";

interface Props {
  session: Session;
  /** Smaller, where there is more to say. */
  compact: boolean;
}

/** The matched time, unless so little was sensed that it would mislead. */
export function SummaryLead({ session, compact }: Props) {
  const { t } = useTranslation();
  const duration = useDurationFormat();
  const blindness = blindnessOf(session);
  const matched = duration(totalOf(session, "matchedSec"));
  const rounds = {
    completed: roundsCompleted(session),
    planned: session.plannedRounds,
  };

  return (
    <>
      {blindness ? (
        <Text variant="titleMedium" color="error" centered fixedSize>
          {t(`gaps.${blindness.gap}`)}
          {"\n"}
          {t("summary.partOf", {
            part: duration(roughly(blindness.seconds)),
            whole: duration(roughly(totalOf(session, "elapsedSec"))),
          })}
        </Text>
      ) : (
        <TextLine
          accessible
          aria-label={`${t("stats.matched")} ${matched}`}
          gap={3}
        >
          {matched.split(/\s/).map((word, index) => (
            <Text
              key={index}
              variant={sizeOf(word, compact)}
              color="tertiary"
              fixedSize
            >
              {word}
            </Text>
          ))}
        </TextLine>
      )}
      <TextLine gap={3}>
        <Text variant="bodySmall" fixedSize={compact} color="onSurfaceVariant">
          {blindness
            ? t("summary.matchedFor", { time: matched })
            : t("summary.matched")}
          {" ·"}
        </Text>
        <Text
          variant="bodySmall"
          fixedSize={compact}
          color="onSurfaceVariant"
          aria-label={t("summary.roundsLabel", rounds)}
        >
          {t("summary.roundsOf", rounds)}
        </Text>
      </TextLine>
    </>
  );
}

/** Figures are large, and their units small. */
function sizeOf(word: string, compact: boolean): TextVariant {
  if (!/\d/.test(word)) {
    return "bodyMedium";
  }
  return compact ? "displaySmall" : "displayMedium";
}
