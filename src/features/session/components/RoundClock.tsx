import { useTranslation } from "react-i18next";

import type { Session } from "../../../models/Session";
import { currentRound } from "../../../models/sessionStats";
import { Text } from "../../../ui/Text";

interface Props {
  session: Session;
}

const twoDigits = (value: number) => String(value).padStart(2, "0");

export function RoundClock({ session }: Props) {
  const { t } = useTranslation();
  const { index, elapsedSec } = currentRound(session);
  const round = index + 1;
  const rounds = session.plannedRounds;
  const elapsed = `${Math.floor(elapsedSec / 60)}:${twoDigits(elapsedSec % 60)}`;

  return (
    <Text
      variant="bodySmall"
      color="onSurfaceVariant"
      aria-label={t("session.roundLabel", { round, rounds, elapsed })}
    >
      <Text variant="labelMedium">{`${round} / ${rounds}`}</Text>
      {` · ${t("session.elapsed", { elapsed })}`}
    </Text>
  );
}
